import assert from "node:assert/strict";
import { connect, Socket } from "node:net";
import { describe, test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import { AIOLI } from "../../src/domain/__tests__/labelDots.js";
import { REPLIES, ZPL_IDENTITY, zplErrors } from "../../src/domain/__tests__/printerReplies.js";
import { drawLabel } from "../../src/domain/labels/drawLabel.js";
import { LANGUAGES } from "../../src/domain/labels/languages.js";
import { DEFAULT_PRINTER, PRINTER_LANGUAGES } from "../../src/domain/labels/stock.js";
import { createTcpPrinter } from "../printer/tcpPrinter.js";
import { startLoopbackPrinter } from "./loopbackPrinter.js";

const ACCEPTED = { outcome: "accepted" };
const bitmap = drawLabel(AIOLI, DEFAULT_PRINTER);
const failed = (cause, mayHavePrinted) => ({ outcome: "failed", cause, mayHavePrinted });
const saying = (reply) => (socket) => socket.write(reply);

async function setUp(t, language, answers) {
  const loopback = await startLoopbackPrinter(language, answers);
  t.after(loopback.stop);
  const printer = createTcpPrinter({ connect });
  const job = { bitmap, copies: 3, settings: loopback.settings };
  const encoded = Buffer.concat(LANGUAGES[language].encode(job)).toString("latin1");
  return { loopback, printer, job, encoded, send: () => printer.send(job) };
}

// Side by side, since several of these wait out the real 5 s.
describe("printing over TCP", { concurrency: true }, () => {
  for (const language of PRINTER_LANGUAGES) {
    const { ready, paperOut } = REPLIES[language];

    test(`${language}: a ready printer gets the whole job once, and is hung up on`, async (t) => {
      const { loopback, send, encoded } = await setUp(t, language, { status: saying(ready) });
      assert.deepEqual(await send(), ACCEPTED);
      await loopback.allClosed();
      assert.deepEqual(loopback.jobs, [encoded]);
    });

    test(`${language}: paper out is named and nothing is sent`, async (t) => {
      const { loopback, send } = await setUp(t, language, { status: saying(paperOut) });
      assert.deepEqual(await send(), failed("paperOut", false));
      await loopback.allClosed();
      assert.deepEqual(loopback.jobs, [""]);
    });

    test(`${language}: paper running out during the job may have printed`, async (t) => {
      const status = (socket, job) => socket.write(job ? paperOut : ready);
      const { send } = await setUp(t, language, { status });
      assert.deepEqual(await send(), failed("paperOut", true));
    });

    test(`${language}: a silent printer fails after 5 s and is sent nothing`, async (t) => {
      const { loopback, send } = await setUp(t, language, {});
      const start = performance.now();
      assert.deepEqual(await send(), failed("silent", false));
      assert.ok(performance.now() - start > 4500);
      assert.deepEqual(loopback.jobs, [""]);
    });

    test(`${language}: silence after the job is no confirmation`, async (t) => {
      const { send } = await setUp(t, language, {
        status: (socket, job) => job || socket.write(ready),
      });
      assert.deepEqual(await send(), failed("silent", true));
    });

    test(`${language}: a reply that arrives byte by byte is put together`, async (t) => {
      let dripping = Promise.resolve();
      function status(socket) {
        for (const byte of ready) {
          dripping = dripping.then(() => pause(1)).then(() => socket.write(Buffer.of(byte)));
        }
      }
      const { send } = await setUp(t, language, { status });
      assert.deepEqual(await send(), ACCEPTED);
    });

    test(`${language}: a connection dropped mid-job may have printed, and is not retried`, async (t) => {
      const status = (socket) =>
        socket.prependOnceListener("data", () => socket.resetAndDestroy()).write(ready);
      const { loopback, send } = await setUp(t, language, { status });
      assert.deepEqual(await send(), failed("unreachable", true));
      assert.equal(loopback.jobs.length, 1);
    });

    test(`${language}: a printer that is off is unreachable`, async (t) => {
      const { loopback, printer, send } = await setUp(t, language, {});
      await loopback.stop();
      assert.deepEqual(await send(), failed("unreachable", false));
      assert.deepEqual(await printer.check(loopback.settings), failed("unreachable", false));
    });

    test(`${language}: a status check prints nothing`, async (t) => {
      const { loopback, printer } = await setUp(t, language, { status: saying(ready) });
      assert.deepEqual(await printer.check(loopback.settings), { outcome: "ready" });
      assert.deepEqual(loopback.jobs, [""]);
    });
  }

  test("a Zebra that ignores ~HS has its fault named through ~HQES", async (t) => {
    const { send } = await setUp(t, "zpl", { "~HQES": saying(zplErrors(4)) });
    assert.deepEqual(await send(), failed("lidOpen", false));
  });

  test("a slow Zebra's late answers to the first query do not confirm the job", async (t) => {
    async function answerLate(socket, job) {
      if (job) return;
      socket.write(REPLIES.zpl.ready);
      await pause(50);
      socket.write(zplErrors(0));
    }
    const { send } = await setUp(t, "zpl", { "~HQES": answerLate });
    assert.deepEqual(await send(), failed("silent", true));
  });

  test("a status check gives a Zebra's model and resolution", async (t) => {
    const answers = { status: saying(REPLIES.zpl.ready), "~HI": saying(ZPL_IDENTITY) };
    const { loopback, printer } = await setUp(t, "zpl", answers);
    assert.deepEqual(await printer.check(loopback.settings), {
      outcome: "ready",
      model: "ZD421-300dpi",
      dpi: 300,
    });
  });

  test("ESC/POS has 5 s for each label, not for the whole job", async (t) => {
    const status = (socket, job) =>
      setTimeout(saying(REPLIES.escpos.ready), job ? 1750 : 0, socket);
    const { send } = await setUp(t, "escpos", { status });
    assert.deepEqual(await send(), ACCEPTED);
  });

  test("a second job connects only when the first has hung up", async (t) => {
    const { job } = await setUp(t, "zpl", { status: saying(REPLIES.zpl.ready) });
    const sockets = [];
    const openAtConnect = [];
    const printer = createTcpPrinter({
      connect(options) {
        openAtConnect.push(sockets.filter((socket) => !socket.destroyed).length);
        sockets.push(connect(options));
        return sockets.at(-1);
      },
    });
    assert.deepEqual(await Promise.all([printer.send(job), printer.send(job)]), [
      ACCEPTED,
      ACCEPTED,
    ]);
    assert.deepEqual(openAtConnect, [0, 0]);
  });

  test("a connection that never opens is given up and closed", async () => {
    const socket = new Socket();
    const printer = createTcpPrinter({ connect: () => socket });
    const settings = { ...DEFAULT_PRINTER, host: "127.0.0.1" };
    assert.deepEqual(
      await printer.send({ bitmap, copies: 1, settings }),
      failed("unreachable", false),
    );
    assert.ok(socket.destroyed);
  });

  test("without a host, nothing is dialled", async (t) => {
    const dial = t.mock.fn();
    assert.deepEqual(
      await createTcpPrinter({ connect: dial }).check(DEFAULT_PRINTER),
      failed("unreachable", false),
    );
    assert.equal(dial.mock.callCount(), 0);
  });
});
