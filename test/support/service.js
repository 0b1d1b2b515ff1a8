import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createMemoryStore } from "../../dev/memoryStore.js";
import { buildApp } from "../../server/app.js";
import { createLogger } from "../../server/logger.js";
import { openPostgresStore } from "../../server/store/postgresStore.js";
import { createDatabase } from "./database.js";

/** The server's app in this process, on an empty store and FILES_DIR of its own. */
export async function openService({ storeKind = "postgres", ...options } = {}) {
  const log = createLogger("error");
  const database = storeKind === "postgres" ? await createDatabase() : null;
  const store = database ? await openPostgresStore(database.url, log) : createMemoryStore();
  const filesDir = await mkdtemp(join(tmpdir(), "ninthpan-test-"));
  const app = buildApp({ store, filesDir, log, ...options });
  await app.ready();

  return {
    app,
    filesDir,
    databaseUrl: database?.url,
    /** Gives the address of a free loopback port. */
    listen: () => app.listen({ host: "127.0.0.1", port: 0 }),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await store.close();
      await Promise.all([database?.drop(), rm(filesDir, { recursive: true, force: true })]);
    },
  };
}
