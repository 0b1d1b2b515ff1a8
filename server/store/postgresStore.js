import { CamelCasePlugin, Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { connectionOptions } from "./connection.js";
import { CHANNEL, listen } from "./listener.js";
import { migrate } from "./migrate.js";
import { PostgresTable } from "./postgresTable.js";
import { TABLE_KEYS } from "./tables.js";

const POOL_SIZE = 16;
const PING_DEADLINE_MS = 3000;

function bind(kysely) {
  const tables = Object.entries(TABLE_KEYS).map(([name, key]) => [
    name,
    new PostgresTable(kysely, name, key),
  ]);
  const firstRow = async (query) => (await query.execute(kysely)).rows[0];

  return {
    ...Object.fromEntries(tables),

    async nextRevision(orgId, tag) {
      const { revision } = await firstRow(sql`
        update organizations set revision = revision + 1, revision_tag = ${tag}
        where id = ${orgId} returning revision`);
      return revision;
    },

    tally(id, amount, expiresAt) {
      const isLive = sql`tallies.expires_at > ${new Date()}`;
      return firstRow(sql`
        insert into tallies values (${id}, ${amount}, ${new Date(expiresAt)})
        on conflict (id) do update set
          count = excluded.count + case when ${isLive} then tallies.count else 0 end,
          expires_at = case when ${isLive} then tallies.expires_at else excluded.expires_at end
        returning count, expires_at`);
    },

    publish: (message) => firstRow(sql`select pg_notify(${CHANNEL}, ${JSON.stringify(message)})`),
  };
}

/** Migrates the database, then gives the store that `tables.js` describes. */
export async function openPostgresStore(databaseUrl, log) {
  await migrate(databaseUrl, log).catch((error) => {
    throw new Error(`Could not open the database: ${error.message || error.code}`, {
      cause: error,
    });
  });
  const options = connectionOptions(databaseUrl);
  const pool = new pg.Pool({
    ...options,
    max: POOL_SIZE,
    idleTimeoutMillis: 60_000,
    // A process that hangs or loses its network must not keep an organization's lock.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A cut connection emits an error, in use or idle, and an unheard one ends the process.
  const reportCut = (error) => log.warn({ err: error }, "Lost a database connection");
  pool.on("error", reportCut).on("connect", (client) => client.on("error", reportCut));

  const kysely = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  const run = (transaction, work) => transaction.execute((trx) => work(bind(trx)));

  return {
    db: bind(kysely),
    transaction: (work) => run(kysely.transaction(), work),
    snapshot: (work) => run(kysely.transaction().setIsolationLevel("repeatable read"), work),
    subscribe: (onMessage, onGap) => listen(options, { onMessage, onGap, log }),
    ping: () => pool.query({ text: "select 1", query_timeout: PING_DEADLINE_MS }),
    close: () => pool.end(),
  };
}
