import { buildApp } from "../app.js";
import { createLogger } from "../logger.js";
import { openPostgresStore } from "../store/postgresStore.js";

/** An app with its own connections to a database that is already there. */
export async function openAppOn({ databaseUrl, filesDir }) {
  const log = createLogger("error");
  const store = await openPostgresStore(databaseUrl, log);
  const app = buildApp({ store, filesDir, log });
  await app.ready();
  return { app, close: () => app.close().then(store.close) };
}
