import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { ready } from "zpl-renderer-js";
import { AIOLI, differingDots } from "../../src/domain/__tests__/labelDots.js";
import { REPLIES } from "../../src/domain/__tests__/printerReplies.js";
import { drawLabel } from "../../src/domain/labels/drawLabel.js";
import { startLoopbackPrinter } from "./loopbackPrinter.js";

const SCRIPT = fileURLToPath(new URL("../../scripts/label.js", import.meta.url));
const isReady = (socket) => socket.write(REPLIES.zpl.ready);

async function runAgainst(t, status, changes = {}) {
  const { settings, jobs, stop } = await startLoopbackPrinter("zpl", { status });
  t.after(stop);
  const { item, chef, location, prepDate } = AIOLI;
  const { host, port } = settings;
  const options = { host, port, item, chef, location, "prep-date": prepDate, days: 3, ...changes };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  return new Promise((resolve) => {
    execFile(process.execPath, [SCRIPT, ...flags], (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, stdout, stderr, jobs }),
    );
  });
}

test("a confirmed print exits 0, and its bytes render as the label", async (t) => {
  const { code, stdout, jobs } = await runAgainst(t, isReady, { size: "60x40" });
  assert.equal(code, 0);
  assert.match(stdout, /WEDNESDAY 01\/13\/27/);
  const png = await (await ready).api.zplToBase64Async(jobs[0], 60, 40, 8);
  const expected = drawLabel(AIOLI, { size: "60x40", dpi: 203 });
  assert.equal(await differingDots(Buffer.from(png, "base64"), expected), 0);
});

test("a refusal exits 1 and names its cause", async (t) => {
  const { code, stderr } = await runAgainst(t, (socket) => socket.write(REPLIES.zpl.paperOut));
  assert.equal(code, 1);
  assert.match(stderr, /out of labels/);
});

test("a job that was sent but not confirmed exits 1", async (t) => {
  const { code, stderr } = await runAgainst(t, (socket, job) =>
    job ? socket.end() : isReady(socket),
  );
  assert.equal(code, 1);
  assert.match(stderr, /may have printed/);
});

test("bad options exit 2, are each named, and reach no printer", async (t) => {
  const bad = { "prep-date": "2027-02-30", days: "", copies: 51, dpi: 600, size: "4x6", item: " " };
  const { code, stderr, jobs } = await runAgainst(t, isReady, bad);
  assert.equal(code, 2);
  for (const name of Object.keys(bad)) assert.ok(stderr.includes(`--${name}: `), name);
  assert.deepEqual(jobs, []);
});
