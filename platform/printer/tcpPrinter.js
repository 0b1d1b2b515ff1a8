import { Mutex } from "async-mutex";
import { LANGUAGES } from "../../src/domain/labels/languages.js";
import { PRINTER_TIMEOUT_MS } from "../../src/domain/labels/stock.js";
import { reportFailure } from "../../src/utils/reportFailure.js";
import { openConnection, PrinterError } from "./connection.js";

// A printer serves one connection at a time, and may refuse ours while another tablet's ends.
const CONNECT_ATTEMPTS = 3;
const CONNECT_PAUSE_MS = 150;
const IDENTITY_WAIT_MS = 1000;

function startDeadline() {
  const end = performance.now() + PRINTER_TIMEOUT_MS;
  return () => Math.max(0, end - performance.now());
}

async function reach(connect, settings, timeLeft) {
  // Both socket libraries would take a missing host to mean this device.
  if (!settings.host) throw new PrinterError("unreachable");
  for (let attempt = 1; ; attempt++) {
    const connection = openConnection(connect, settings);
    if (await connection.opened(timeLeft()).catch(() => false)) return connection;
    connection.close();
    if (attempt === CONNECT_ATTEMPTS || timeLeft() <= CONNECT_PAUSE_MS) {
      throw new PrinterError("unreachable");
    }
    await new Promise((resolve) => setTimeout(resolve, CONNECT_PAUSE_MS));
  }
}

async function requireHealthy(connection, language, timeLeft) {
  connection.ask(language.statusQuery);
  let status = await connection.reply(language.readStatus, timeLeft() / 3);
  if (!status) {
    if (language.faultQuery) connection.write(language.faultQuery);
    status = await connection.reply(language.readStatus, timeLeft());
  }
  if (!status) throw new PrinterError("silent");
  if (status.cause) throw new PrinterError(status.cause);
}

async function identify(connection, language, timeLeft) {
  if (!language.identityQuery) return null;
  connection.ask(language.identityQuery);
  return connection.reply(language.readIdentity, Math.min(IDENTITY_WAIT_MS, timeLeft()));
}

function failure(error, mayHavePrinted) {
  const isExpected = error instanceof PrinterError;
  if (!isExpected) reportFailure("talk to the printer")(error);
  return { outcome: "failed", cause: isExpected ? error.cause : "fault", mayHavePrinted };
}

/**
 * A LabelPrinter over raw TCP. A write proves nothing, so a job counts as accepted only when the
 * printer reports itself healthy before it and again after it. Job bytes are never sent twice.
 */
export function createTcpPrinter({ connect }) {
  const oneAtATime = new Mutex();

  function withHealthyPrinter(settings, work) {
    return oneAtATime.runExclusive(async () => {
      const language = LANGUAGES[settings.language];
      const timeLeft = startDeadline();
      const connection = await reach(connect, settings, timeLeft);
      try {
        await requireHealthy(connection, language, timeLeft);
        return await work(connection, language, timeLeft);
      } finally {
        connection.close();
      }
    });
  }

  async function send(job) {
    let mayHavePrinted = false;
    try {
      await withHealthyPrinter(job.settings, async (connection, language, firstTimeLeft) => {
        let timeLeft = firstTimeLeft;
        for (const batch of language.encode(job)) {
          connection.write(batch);
          mayHavePrinted = true;
          await requireHealthy(connection, language, timeLeft);
          // Fifty labels sent one by one outlast a single deadline.
          timeLeft = startDeadline();
        }
      });
      return { outcome: "accepted" };
    } catch (error) {
      return failure(error, mayHavePrinted);
    }
  }

  async function check(settings) {
    try {
      // A healthy printer that will not give its name is still ready.
      const identity = await withHealthyPrinter(settings, (...session) =>
        identify(...session).catch(() => null),
      );
      return { outcome: "ready", ...identity };
    } catch (error) {
      return failure(error, false);
    }
  }

  return { needsAddress: true, send, check };
}
