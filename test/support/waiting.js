import { setTimeout as sleep } from "node:timers/promises";
import { runSql } from "./database.js";

const PATIENCE_MS = 30_000;

/** Gives `check`'s result as soon as it has one. */
export async function until(check) {
  const deadline = performance.now() + PATIENCE_MS;
  while (performance.now() < deadline) {
    const result = await check();
    if (result) return result;
    await sleep(20);
  }
  throw new Error(`Never came true: ${check}`);
}

/** Waits until statements in this database are waiting for locks. */
export function untilBlocked(databaseUrl, count = 1) {
  const blocked = `SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return until(async () => (await runSql(databaseUrl, blocked)).length >= count);
}
