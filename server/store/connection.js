import { userInfo } from "node:os";
import pg from "pg";

// pg reads its default user from USER alone, which services and containers leave unset.
pg.defaults.user ??= userInfo().username;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, Date.parse);

export function connectionOptions(databaseUrl) {
  return {
    connectionString: databaseUrl,
    application_name: "ninthpan",
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    types,
  };
}

/** Whether an error says that the database is away, rather than that a query was wrong. */
export function isOutage(error) {
  return (
    /^(08|53|57|55000|3D000|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/.test(error.code ?? "") ||
    /Connection terminated|not queryable|timeout exceeded when trying/.test(error.message)
  );
}
