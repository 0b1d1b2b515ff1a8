import { createLogger } from "../logger.js";
import { readSettings } from "../settings.js";
import { openPostgresStore } from "../store/postgresStore.js";

/** Runs a command, and ends the process with a plain message when it fails. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}

/** Hands `work` the store at DATABASE_URL, migrated. */
export async function withStore(work) {
  const { databaseUrl } = readSettings(process.env);
  const store = await openPostgresStore(databaseUrl, createLogger("warn", process.stderr));
  return work(store).finally(store.close);
}

export function describeCode(email, code) {
  return [
    `One-time code for ${email}: ${code}`,
    'It works once, within 7 days, under "I have a code" on the sign-in screen.',
  ].join("\n");
}
