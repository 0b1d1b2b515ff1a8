import { spawn } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { networkInterfaces, tmpdir } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";
import closeWithGrace from "close-with-grace";
import { EXPO_CLI, EXPO_ENVIRONMENT, ROOT } from "../scripts/expo.js";
import { buildApp } from "../server/app.js";
import { runCommand } from "../server/cli/command.js";
import { createLogger } from "../server/logger.js";
import { openPostgresStore } from "../server/store/postgresStore.js";
import { createMemoryStore } from "./memoryStore.js";
import { seedSampleKitchen } from "./sample/seed.js";

const [APP_PORT, API_PORT] = [8081, 8082];

function lanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!found) throw new Error("--lan needs a network, and this computer is on none.");
  return found.address;
}

await runCommand(async () => {
  const { lan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
  const host = lan ? lanAddress() : "localhost";
  const log = createLogger("warn");

  // Never DATABASE_URL: the test logins must not reach a real database.
  const databaseUrl = process.env.DEV_DATABASE_URL;
  const store = databaseUrl ? await openPostgresStore(databaseUrl, log) : createMemoryStore();
  const filesDir = databaseUrl
    ? join(ROOT, ".cache/dev-files")
    : await mkdtemp(join(tmpdir(), "ninthpan-"));
  const allowedOrigins = [host, "localhost", "127.0.0.1"].map(
    (name) => `http://${name}:${APP_PORT}`,
  );
  const app = buildApp({ store, filesDir, log, allowedOrigins });
  if (!(await store.db.organizations.first({}))) await seedSampleKitchen(app);
  await app.listen({ host: lan ? "0.0.0.0" : "localhost", port: API_PORT });

  const metro = spawn(
    process.execPath,
    [EXPO_CLI, "start", "dev", "--web", lan ? "--lan" : "--localhost", "--port", String(APP_PORT)],
    {
      cwd: ROOT,
      stdio: "inherit",
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: `http://${host}:${API_PORT}`,
        // Metro cannot serve a lazy part that lies outside its root.
        EXPO_NO_METRO_LAZY: "1",
        BROWSER: "none",
      },
    },
  );
  console.log(
    `Ninthpan: http://${host}:${APP_PORT}. The orange handle on its left edge has the test logins.`,
  );

  const { close } = closeWithGrace({ logger: false }, async () => {
    metro.kill();
    await app.close();
    await store.close();
    if (!databaseUrl) await rm(filesDir, { recursive: true });
  });
  metro.once("exit", () => metro.killed || close());
});
