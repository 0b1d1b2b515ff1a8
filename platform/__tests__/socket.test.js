import assert from "node:assert/strict";
import { EventEmitter, on } from "node:events";
import { test } from "node:test";
import { WebSocket, WebSocketServer } from "ws";
import { listenOnLoopback } from "../../test/support/loopback.js";
import { createHttp } from "../http.js";
import { createSocketChannel } from "../socket.js";

const LISTENER = { token: "secret", locationId: "alder" };
const LONGEST_WAIT = 30_000;

function queueOf(emitter, name) {
  const events = on(emitter, name);
  return async () => (await events.next()).value;
}

async function openChannel(t) {
  const { server, url } = await listenOnLoopback(t);
  const nextConnection = queueOf(new WebSocketServer({ server }), "connection");
  t.mock.timers.enable({ apis: ["setTimeout"] });
  globalThis.WebSocket = t.mock.fn(WebSocket);

  const channel = createSocketChannel(createHttp(url));
  const notices = new EventEmitter();
  const nextNotice = queueOf(notices, "notice");
  channel.onNotice((lists) => notices.emit("notice", ...(lists ?? ["everything"])));
  const end = channel.register(LISTENER);
  t.after(() => {
    end();
    // A socket that closed during the next test would upset that test's mock timers.
    const sockets = globalThis.WebSocket.mock.calls.map(({ result }) => result);
    const closing = sockets.filter(({ readyState }) => readyState !== WebSocket.CLOSED);
    return Promise.all(closing.map((socket) => new Promise((done) => socket.on("close", done))));
  });

  async function accept() {
    const [socket, request] = await nextConnection();
    t.after(() => socket.terminate());
    const [hello] = await queueOf(socket, "message")();
    assert.deepEqual([request.url, JSON.parse(hello)], ["/live", LISTENER]);
    socket.send('{"type":"ready"}');
    assert.deepEqual(await nextNotice(), ["everything"]);
    return socket;
  }

  function dialsAfter(ms) {
    t.mock.timers.tick(ms);
    return globalThis.WebSocket.mock.callCount();
  }
  return { accept, nextConnection, nextNotice, dialsAfter, end };
}

test("changes are passed on, and heartbeats and rubbish are not", async (t) => {
  const { accept, nextNotice } = await openChannel(t);
  const socket = await accept();
  const messages = [
    '{"type":"heartbeat"}',
    "<html>",
    "null",
    '{"type":"changed","lists":["prep"]}',
  ];
  messages.forEach((message) => socket.send(message));
  assert.deepEqual(await nextNotice(), ["prep"]);
});

test("a dropped line prompts a pull, and so does its return", async (t) => {
  const { accept, nextNotice, dialsAfter } = await openChannel(t);
  (await accept()).terminate();
  assert.deepEqual(await nextNotice(), ["everything"]);
  assert.equal(dialsAfter(1000), 2);
  await accept();
});

test("a line that is silent for a minute is dialled again", async (t) => {
  const { accept, dialsAfter } = await openChannel(t);
  await accept();
  assert.deepEqual([59_000, 1000, 1000].map(dialsAfter), [1, 1, 2]);
});

test("a server that never gets ready is dialled again", async (t) => {
  const { nextConnection, dialsAfter } = await openChannel(t);
  await nextConnection();
  assert.deepEqual([15_000, 2000].map(dialsAfter), [1, 2]);
});

test("a channel that was ended dials no more", async (t) => {
  const { accept, nextNotice, dialsAfter, end } = await openChannel(t);
  (await accept()).terminate();
  await nextNotice();
  end();
  assert.equal(dialsAfter(LONGEST_WAIT), 1);
});
