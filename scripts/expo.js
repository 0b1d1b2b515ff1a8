import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";
import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

export const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Keeps Expo's command line from calling Expo's servers. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

export function expoExport(options, cwd = ROOT) {
  // Metro would leave one of two cores idle.
  const workers = String(Math.min(6, availableParallelism()));
  execFileSync(process.execPath, [EXPO_CLI, "export", "--max-workers", workers, ...options], {
    cwd,
    env: { ...EXPO_ENVIRONMENT, NODE_ENV: "production" },
    // Its report goes to standard error, so that a caller's own output stays clean.
    stdio: ["ignore", process.stderr, process.stderr],
  });
}
