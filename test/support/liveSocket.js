import { on, once } from "node:events";

/** Says hello on an open /live socket. `next()` gives its next message, `closed` its close code. */
export function greet(socket, { token }, location) {
  const messages = on(socket, "message");
  const closed = once(socket, "close").then(([code]) => code);
  socket.send(JSON.stringify({ token, locationId: location.id }));
  const message = async () => JSON.parse((await messages.next()).value[0]);
  return {
    closed,
    next: () => Promise.race([message(), closed.then((code) => ({ type: "closed", code }))]),
  };
}
