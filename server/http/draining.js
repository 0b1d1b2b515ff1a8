/**
 * Node closes only the connections that are idle when closing starts. One that was busy then
 * would be kept alive after its reply, and hold the process until the drain ran out.
 */
export function closeConnectionsAsTheyFinish(app) {
  let sweeping;
  app.addHook("preClose", async () => {
    sweeping = setInterval(() => app.server.closeIdleConnections(), 100).unref();
  });
  app.addHook("onClose", async () => clearInterval(sweeping));
}
