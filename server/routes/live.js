import { z } from "zod";
import { SECOND } from "../../src/constants/time.js";
import { idField } from "../../src/domain/schemas/fields.js";
import { digest } from "../accounts/secrets.js";
import { forbidden } from "../errors.js";
import { CLOSE_SIGNED_OUT, CLOSE_TRY_AGAIN, openLiveHub } from "../sync/liveHub.js";

const HELLO_DEADLINE = 10 * SECOND;
const HEARTBEAT = 25 * SECOND;

// The token comes in the first message, since a URL ends up in logs.
const helloSchema = z.object({ token: z.string(), locationId: idField });

function keepAlive(socket) {
  let answered = true;
  socket.on("pong", () => (answered = true));
  const heartbeat = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    // A tablet's script cannot see ping frames, and it too must notice a dead line.
    socket.send(JSON.stringify({ type: "heartbeat" }));
  }, HEARTBEAT);
  socket.once("close", () => clearInterval(heartbeat));
}

export async function liveRoutes(app, { allowedOrigins }) {
  const hub = await openLiveHub(app.store, app.log);
  app.addHook("onClose", hub.close);

  async function admit(socket, message) {
    const { token, locationId } = helloSchema.parse(JSON.parse(message));
    const tokenHash = digest(token);
    const session = await app.store.db.sessions.first({ tokenHash });
    if (session) await hub.join(session.orgId, { socket, tokenHash, locationId });
    else socket.close(CLOSE_SIGNED_OUT);
  }

  app.get("/live", {
    websocket: true,
    config: { access: "public" },
    schema: { summary: "A WebSocket that names changed lists. First send {token, locationId}" },
    async onRequest({ headers: { origin }, host }) {
      const isOwn = !origin || URL.parse(origin)?.host === host;
      if (!isOwn && !allowedOrigins.includes(origin)) throw forbidden();
    },
    handler(socket) {
      const deadline = setTimeout(() => socket.close(CLOSE_TRY_AGAIN), HELLO_DEADLINE);
      socket.once("close", () => clearTimeout(deadline));
      socket.once("message", (message) => {
        clearTimeout(deadline);
        admit(socket, message).catch(() => socket.close(CLOSE_TRY_AGAIN));
      });
      keepAlive(socket);
    },
  });
}
