import pg from "pg";

export const CHANNEL = "ninthpan_changes";
const RETRY_MS = 500;

/** Holds one LISTEN connection open, and opens another whenever it is cut. */
export async function listen(options, { onMessage, onGap, log }) {
  let client;
  let retry;
  let stopped = false;

  async function open() {
    client = new pg.Client(options);
    client.on("notification", ({ payload }) => onMessage(JSON.parse(payload)));
    client.on("error", (error) => log.warn({ err: error }, "Lost the LISTEN connection"));
    client.once("end", () => {
      if (!stopped) retry = setTimeout(open, RETRY_MS);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      onGap();
    } catch (error) {
      log.warn({ err: error }, "Could not LISTEN");
      await client.end();
    }
  }

  await open();
  return function stop() {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}
