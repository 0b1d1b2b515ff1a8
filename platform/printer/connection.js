import { PRINTER_TIMEOUT_MS } from "../../src/domain/labels/stock.js";
import { joinBytes } from "../../src/domain/labels/wire.js";

// Far more than any status reply; bounds what a device that is no printer can make us hold.
const LONGEST_REPLY = 4096;

export class PrinterError extends Error {
  constructor(cause) {
    super(`Printer failure: ${cause}`);
    this.cause = cause;
  }
}

/**
 * One socket as questions and answers. `connect` is that of node:net or react-native-tcp-socket,
 * and only what they have in common is used.
 */
export function openConnection(connect, { host, port }) {
  const socket = connect({ host, port, connectTimeout: PRINTER_TIMEOUT_MS });
  let state = "connecting";
  let received = new Uint8Array(0);
  let onProgress = null;

  function enter(next) {
    if (state !== "closed") state = next;
    onProgress?.();
  }
  socket.on("connect", () => enter("open"));
  for (const event of ["error", "end", "close"]) socket.on(event, () => enter("closed"));
  socket.on("data", (chunk) => {
    received = joinBytes(received, chunk).slice(-LONGEST_REPLY);
    onProgress?.();
  });

  /** Resolves with the first result of `read`, or with null once `waitMs` has passed. */
  function waitFor(read, waitMs) {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => resolve(null), waitMs);
      onProgress = () => {
        const result = read();
        if (!result && state !== "closed") return;
        clearTimeout(timer);
        if (result) resolve(result);
        else reject(new PrinterError("unreachable"));
      };
      onProgress();
    });
  }

  function write(bytes) {
    // On Android, writing to a closed socket crashes the app in native code.
    if (state !== "open") throw new PrinterError("unreachable");
    socket.write(bytes);
  }

  return {
    opened: (waitMs) => waitFor(() => state === "open", waitMs),
    write,
    /** Writes after dropping what was heard so far, which cannot be the answer. */
    ask(bytes) {
      received = new Uint8Array(0);
      write(bytes);
    },
    reply: (read, waitMs) => waitFor(() => read(received), waitMs),
    close() {
      state = "closed";
      socket.destroy();
    },
  };
}
