import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./e2e/support/chromium.js";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  // Generous, so that a slow computer fails nothing. No test waits for these to run out.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: { launchOptions: chromiumOptions() },
});
