import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { CLOSE_TRY_AGAIN } from "../../server/sync/liveHub.js";
import { runSql } from "../support/database.js";
import { logPrint } from "../support/requests.js";
import { until, untilBlocked } from "../support/waiting.js";
import { openRelay } from "./databaseRelay.js";
import { prepareDeployment, provisionOn } from "./deployment.js";

const UNAVAILABLE = { status: 503, code: "unavailable" };

async function deployBehindRelay(t) {
  const deployment = await prepareDeployment(t);
  const relay = await openRelay(t, deployment.databaseUrl);
  const server = await deployment.start({ DATABASE_URL: relay.url });
  const group = await provisionOn(server, deployment);
  const tablet = await server.listen(group.admin, group.alder);
  assert.deepEqual(await tablet.next(), { type: "ready" });
  return { ...deployment, ...group, relay, server, tablet };
}

function interruptAPrint({ admin, alder, databaseUrl, whileLocked }, interrupt) {
  return whileLocked("batches", async () => {
    const failing = assert.rejects(logPrint(admin, alder), UNAVAILABLE);
    await untilBlocked(databaseUrl);
    await interrupt();
    await failing;
  });
}

async function assertRecovers({ server, tablet, admin, alder, count }) {
  // It may have missed a push, so it is told to connect and pull again.
  assert.equal(await tablet.closed, CLOSE_TRY_AGAIN);
  await until(async () => (await server.health()) === 200);
  const again = await server.listen(admin, alder);
  assert.deepEqual(await again.next(), { type: "ready" });
  await logPrint(admin, alder);
  assert.deepEqual(await again.next(), { type: "changed", lists: ["batches"] });
  assert.deepEqual([await count("prints"), await count("batches")], [1, 1]);
}

test("connections that the database ends in mid-write are replaced", async (t) => {
  const deployment = await deployBehindRelay(t);
  const endTheServers = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'ninthpan'
      AND pid <> pg_backend_pid() AND query NOT LIKE '%LOCK TABLE%'`;
  await interruptAPrint(deployment, () => runSql(deployment.databaseUrl, endTheServers));
  await assertRecovers(deployment);
});

test("while the database is away nobody is signed out, and then all recovers", async (t) => {
  const deployment = await deployBehindRelay(t);
  const { relay, server, admin } = deployment;
  await interruptAPrint(deployment, relay.cut);
  // Stays away through several tries to reconnect.
  for (let round = 0; round < 4; round += 1) {
    assert.equal(await server.health(), 503);
    await assert.rejects(admin.get("/auth/me"), UNAVAILABLE);
    await sleep(400);
  }
  await relay.mend();
  await assertRecovers(deployment);
});

test("/health answers when the database has gone silent", async (t) => {
  const { relay, server } = await deployBehindRelay(t);
  relay.setStalled(true);
  assert.equal(await server.health(), 503);
  relay.setStalled(false);
  assert.equal(await server.health(), 200);
});

test("a server that cannot reach its database says so and exits", async (t) => {
  const { databaseUrl, start } = await prepareDeployment(t);
  const relay = await openRelay(t, databaseUrl);
  relay.cut();
  await assert.rejects(start({ DATABASE_URL: relay.url }), /with 1: Could not open the database/);
});
