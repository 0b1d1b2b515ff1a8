import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { test } from "node:test";
import { formOf } from "../../dev/apiClient.js";
import { GUESS_LIMITS } from "../../server/accounts/throttle.js";
import { CLOSE_SIGNED_OUT } from "../../server/sync/liveHub.js";
import { changePerson, logPrint, outcomesOf, signIn } from "../support/requests.js";
import { PDF, recipeSheet, video } from "../support/sampleFiles.js";
import { untilBlocked } from "../support/waiting.js";
import { deploy, prepareDeployment } from "./deployment.js";
import { beginUpload, untilReceiving } from "./slowUpload.js";

test("processes that start together on an empty database migrate it once", async (t) => {
  const { start, count } = await prepareDeployment(t);
  const servers = await Promise.all([start(), start(), start()]);
  assert.deepEqual(await Promise.all(servers.map(({ health }) => health())), [200, 200, 200]);
  const migrations = await readdir(new URL("../../server/migrations", import.meta.url));
  assert.equal(await count("migrations"), migrations.length);
});

test("two processes act as one", async (t) => {
  const { start, server, admin, alder, addPerson, addRecipe } = await deploy(t);
  const other = await start();

  await t.test("pushes and lost access reach the other's sockets", async () => {
    const cook = await addPerson("Cy");
    const tablet = await other.listen(cook, alder);
    assert.deepEqual(await tablet.next(), { type: "ready" });
    await addRecipe("Aioli");
    assert.deepEqual(await tablet.next(), { type: "changed", lists: ["recipes"] });
    await changePerson(admin, cook, { active: false });
    assert.equal(await tablet.closed, CLOSE_SIGNED_OUT);
  });

  await t.test("a file, its link and an import carry on in the other", async () => {
    const { path } = await admin.post(`/files/${(await admin.upload("pdf", PDF)).id}/link`);
    assert.deepEqual((await other.inject({ url: path })).rawPayload, PDF);
    const { id } = await admin.post("/imports", formOf({ "stocks.csv": recipeSheet(1) }));
    const choices = [{ index: 0, action: "create" }];
    assert.equal((await other.as(admin).post(`/imports/${id}/commit`, { choices })).created, 1);
  });

  await t.test("guesses are counted across both", async () => {
    const guesses = Array.from({ length: 20 }, (_, index) =>
      signIn(index % 2 ? server : other, { ...admin, password: "wrong" }),
    );
    const tried = (await outcomesOf(guesses)).filter((code) => code !== "throttled");
    assert.equal(tried.length, GUESS_LIMITS.accountAtAddress);
  });
});

test("shutdown finishes the requests under way, takes no more, and exits cleanly", async (t) => {
  const { server, admin, alder, filesDir, databaseUrl, whileLocked, count } = await deploy(t);
  const tablet = await server.listen(admin, alder);
  const upload = beginUpload(admin, "video", video());
  await untilReceiving(filesDir);

  const { printing, exiting } = await whileLocked("batches", async () => {
    const underWay = { printing: logPrint(admin, alder) };
    await untilBlocked(databaseUrl);
    underWay.exiting = server.stop("SIGTERM");
    await tablet.closed;
    assert.notEqual(await server.health().catch(() => "refused"), 200);
    return underWay;
  });
  upload.finish();

  assert.equal((await printing).itemText, "Aioli");
  assert.equal((await upload.reply).statusCode, 200);
  assert.equal(await exiting, 0);
  assert.deepEqual([await count("batches"), await count("files")], [1, 1]);
});
