import { constants, existsSync } from "node:fs";
import { access, mkdir } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import closeWithGrace from "close-with-grace";
import { HOUR, SECOND } from "../src/constants/time.js";
import { buildApp } from "./app.js";
import { runCommand } from "./cli/command.js";
import { keepHouse } from "./housekeeping.js";
import { createLogger } from "./logger.js";
import { readSettings } from "./settings.js";
import { openPostgresStore } from "./store/postgresStore.js";

const WEB_DIR = fileURLToPath(new URL("../dist/web", import.meta.url));
const DRAIN_LIMIT = 30 * SECOND;

async function requireWritable(folder) {
  try {
    await mkdir(folder, { recursive: true });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new Error(`FILES_DIR must be a folder that the server can write to: ${error.message}`);
  }
}

await runCommand(async () => {
  const settings = readSettings(process.env);
  const log = createLogger(settings.logLevel);
  await requireWritable(settings.filesDir);
  const store = await openPostgresStore(settings.databaseUrl, log);

  const webDir = existsSync(WEB_DIR) ? WEB_DIR : undefined;
  if (!webDir) log.warn("Serving the API alone: run `npm run build` for the web app");
  const app = buildApp({ ...settings, store, log, webDir });
  await app.listen({ host: settings.host, port: settings.port });

  const tidy = () => keepHouse(app).catch((err) => log.error({ err }, "Housekeeping failed"));
  let tidying = tidy();
  const rounds = setInterval(() => (tidying = tidy()), HOUR);

  closeWithGrace({ delay: DRAIN_LIMIT, logger: log }, async ({ err, signal }) => {
    log[err ? "error" : "info"]({ err, signal }, "Draining");
    clearInterval(rounds);
    await Promise.all([app.close(), tidying]);
    await store.close();
  });
});
