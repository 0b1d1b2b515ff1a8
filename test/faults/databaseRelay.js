import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

/** A loopback line to a test's own database, which can be cut, stalled and mended. */
export async function openRelay(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isStalled = false;

  const relay = createServer((near) => {
    const far = connect(target);
    sockets.add(near).add(far);
    pipeline(near, far, near, () => [near, far].forEach((socket) => sockets.delete(socket)));
    if (isStalled) far.cork();
  });
  const listen = (port) => once(relay.listen(port, "127.0.0.1"), "listening");
  function cut() {
    relay.close();
    sockets.forEach((socket) => socket.destroy());
  }
  await listen(0);
  t.after(cut);
  const { port } = relay.address();

  return {
    url: Object.assign(url, { host: `127.0.0.1:${port}` }).href,
    cut,
    mend: () => listen(port),
    setStalled(stalled) {
      isStalled = stalled;
      sockets.forEach((socket) => (stalled ? socket.cork() : socket.uncork()));
    },
  };
}
