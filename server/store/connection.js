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
    // The system's own default would leave a dead LISTEN connection unnoticed for two hours.
    keepAliveInitialDelayMillis: 10_000,
    types,
  };
}

/** Whether an error says that the database is away, rather than that a query was wrong. */
export function isOutage(error) {
  return (
    /^(08|25P03|53|57|55000|3D000|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/.test(
      error.code ?? "",
    ) ||
    /Connection terminated|not queryable|timeout exceeded when trying|read timeout/.test(
      error.message,
    )
  );
}

/** The field that broke a unique rule. Only writes of two organizations can race to that. */
export function duplicateField({ code, constraint }) {
  if (code !== "23505") return null;
  return constraint === "users_email_key" ? "email" : "id";
}
