import { once } from "node:events";
import { createServer } from "node:net";

const STATUS_QUERIES = {
  zpl: "~HS",
  tspl: "\x1b!?",
  escpos: "\x10\x04\x01\x10\x04\x02\x10\x04\x04",
};

/**
 * A TCP server that plays a printer. `answers` maps "status", or a literal query, to a function of
 * `(socket, jobText)`; all other bytes count as the job.
 */
export async function startLoopbackPrinter(language, { status, ...others }) {
  const answers = Object.entries({
    [STATUS_QUERIES[language]]: status,
    "~HQES": null,
    "~HI": null,
    ...others,
  });
  const sockets = new Set();
  const jobs = [];

  const server = createServer({ noDelay: true }, (socket) => {
    const index = jobs.push("") - 1;
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
    socket.on("error", () => socket.destroy());
    socket.on("data", (chunk) => {
      jobs[index] += chunk.toString("latin1");
      const [query, answer] = answers.find(([text]) => jobs[index].endsWith(text)) ?? [];
      if (query) jobs[index] = jobs[index].slice(0, -query.length);
      answer?.(socket, jobs[index]);
    });
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    /** What each connection sent, apart from queries. */
    jobs,
    settings: { host: "127.0.0.1", port: server.address().port, language, dpi: 203, size: "2x1" },
    allClosed: () =>
      Promise.all([...sockets].map((socket) => new Promise((done) => socket.on("close", done)))),
    stop() {
      sockets.forEach((socket) => socket.destroy());
      return new Promise((done) => server.close(done));
    },
  };
}
