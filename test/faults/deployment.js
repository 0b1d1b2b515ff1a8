import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import pg from "pg";
import WebSocket from "ws";
import { apiClient } from "../../dev/apiClient.js";
import { createLogger } from "../../server/logger.js";
import { connectionOptions } from "../../server/store/connection.js";
import { openPostgresStore } from "../../server/store/postgresStore.js";
import { createDatabase, runSql } from "../support/database.js";
import { createGroup } from "../support/group.js";
import { greet } from "../support/liveSocket.js";

const MAIN = fileURLToPath(new URL("../../server/main.js", import.meta.url));

function addressOf(child) {
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const [, address] = /listening at (http:[^"]+)/.exec(line) ?? [];
      if (address) resolve(address);
    });
    child.once("exit", (code) => reject(new Error(`The server exited with ${code}`)));
  });
}

/** A running server, with the `inject` that an API client needs, over real HTTP. */
function reach(address) {
  async function inject({ method, url, payload, headers }) {
    const isJson = payload?.constructor === Object;
    const reply = await fetch(address + url, {
      method,
      body: isJson ? JSON.stringify(payload) : payload,
      headers: { ...(isJson && { "content-type": "application/json" }), ...headers },
      duplex: "half",
    });
    const rawPayload = Buffer.from(await reply.arrayBuffer());
    const body = rawPayload.toString();
    return { statusCode: reply.status, rawPayload, body, json: () => JSON.parse(body) };
  }

  return {
    address,
    inject,
    as: (person) => ({ ...person, ...apiClient({ inject }, person.token) }),
    health: async () => (await inject({ url: "/health" })).statusCode,
    async listen(person, location) {
      const socket = new WebSocket(`${address}/live`);
      await once(socket, "open");
      return greet(socket, person, location);
    },
  };
}

/** An empty database and FILES_DIR for one test, and server processes that end with it. */
export async function prepareDeployment(t) {
  const database = await createDatabase();
  const folder = await mkdtemp(join(tmpdir(), "ninthpan-faults-"));
  const filesDir = join(folder, "files");
  const stops = [];
  t.after(async () => {
    await Promise.all(stops.map((stop) => stop("SIGKILL")));
    await Promise.all([database.drop(), rm(folder, { recursive: true })]);
  });

  return {
    databaseUrl: database.url,
    filesDir,
    count: async (table) => (await runSql(database.url, `SELECT count(*) FROM ${table}`))[0].count,

    async start(settings) {
      const own = { DATABASE_URL: database.url, FILES_DIR: filesDir, HOST: "127.0.0.1", PORT: "0" };
      const env = { ...process.env, ...own, LOG_LEVEL: "info", ...settings };
      const child = spawn(process.execPath, [MAIN], { env, stdio: ["ignore", "pipe", "pipe"] });
      const exited = once(child, "exit");
      const stop = (signal) => {
        child.kill(signal);
        return exited.then(([code]) => code);
      };
      stops.push(stop);
      const complaints = child.stderr.toArray();
      const address = await addressOf(child).catch(async ({ message }) => {
        throw new Error(`${message}: ${await complaints}`);
      });
      return { ...reach(address), pid: child.pid, stop };
    },

    /** Runs `work` while writes to a table wait, which holds a request in mid-transaction. */
    async whileLocked(table, work) {
      const client = new pg.Client(connectionOptions(database.url));
      await client.connect();
      await client.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);
      return work().finally(() => client.end());
    },
  };
}

export async function provisionOn({ inject }, { databaseUrl }) {
  const store = await openPostgresStore(databaseUrl, createLogger("error"));
  const group = await createGroup({ store, inject }).finally(store.close);
  return { ...group, alder: group.locations[0] };
}

/** One server with one organization. */
export async function deploy(t, settings) {
  const deployment = await prepareDeployment(t);
  const server = await deployment.start(settings);
  return { ...deployment, server, ...(await provisionOn(server, deployment)) };
}
