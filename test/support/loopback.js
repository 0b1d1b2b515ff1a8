import { once } from "node:events";
import { createServer } from "node:http";

/** A bare HTTP server on a free loopback port, for the length of a test. */
export async function listenOnLoopback(t, onRequest) {
  const server = createServer(onRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  t.after(() => server.close().closeAllConnections());
  return { server, url: `http://127.0.0.1:${server.address().port}` };
}
