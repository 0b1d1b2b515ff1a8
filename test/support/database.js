import { randomBytes } from "node:crypto";
import pg from "pg";
import { connectionOptions } from "../../server/store/connection.js";

const SERVER_URL = process.env.TEST_DATABASE_URL || "postgres://127.0.0.1:5432/postgres";

export async function runSql(databaseUrl, text, values) {
  const client = new pg.Client(connectionOptions(databaseUrl));
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** An empty database of its own on the server at TEST_DATABASE_URL. */
export async function createDatabase() {
  const name = `ninthpan_test_${randomBytes(6).toString("hex")}`;
  await runSql(SERVER_URL, `CREATE DATABASE ${name}`).catch((cause) => {
    throw new Error("Set TEST_DATABASE_URL to a PostgreSQL user who may create databases", {
      cause,
    });
  });
  return {
    url: Object.assign(new URL(SERVER_URL), { pathname: name }).href,
    drop: () => runSql(SERVER_URL, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
