import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { connectionOptions } from "./connection.js";

/** Brings a database up to date. Processes that start together wait for each other's lock. */
export async function migrate(databaseUrl, log) {
  const applied = await runner({
    databaseUrl: connectionOptions(databaseUrl),
    dir: fileURLToPath(new URL("../migrations", import.meta.url)),
    migrationsTable: "migrations",
    direction: "up",
    singleTransaction: true,
    advisoryLockMode: "wait",
    log: (message) => log.debug(message),
  });
  for (const { name } of applied) log.info({ migration: name }, "Migrated");
}
