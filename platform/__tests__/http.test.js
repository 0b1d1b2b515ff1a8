import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { listenOnLoopback } from "../../test/support/loopback.js";
import { downloadBlob } from "../download/downloadBlob.js";
import { createHttp } from "../http.js";

const GET = { method: "GET", path: "/recipes", token: "secret" };
const OFFLINE = { code: "offline", isTemporary: true };

const answer = (status, body, headers) => (request, reply) =>
  reply.writeHead(status, headers).end(body);

async function connect(t, onRequest) {
  const { server, url } = await listenOnLoopback(t, onRequest);
  return { server, url, ...createHttp(url) };
}

async function echo(request, reply) {
  const { url, headers } = request;
  reply.end(JSON.stringify({ url, bearer: headers.authorization, body: await text(request) }));
}

test("a request carries its token, parameters and body", async (t) => {
  const { request } = await connect(t, echo);
  const params = { item: "a&b", before: undefined };
  assert.deepEqual(await request({ ...GET, method: "PUT", params, body: { chef: "González" } }), {
    url: "/recipes?item=a%26b",
    bearer: "Bearer secret",
    body: '{"chef":"González"}',
  });
});

test("pasted text is uploaded as a named file", async (t) => {
  const { request } = await connect(t, echo);
  const files = [{ name: "pasted.txt", text: "¼ c crème" }];
  const { body } = await request({ method: "POST", path: "/imports", files });
  assert.match(body, /name="file"; filename="pasted.txt"[^]+¼ c crème/);
});

test("a refusal keeps its code and fields, and says whether to try again", async (t) => {
  const refusal = { code: "invalid", message: "No", fields: { qty: "Too many" } };
  for (const status of [400, 409, 408, 429, 503]) {
    const { request } = await connect(t, answer(status, JSON.stringify(refusal)));
    const isTemporary = ![400, 409].includes(status);
    await assert.rejects(request(GET), { ...refusal, status, isTemporary });
  }
});

const NOT_OUR_SERVER = {
  "a Wi-Fi login page": answer(200, "<html>Accept the terms</html>"),
  "a proxy that wants a password": answer(401, "Unauthorized"),
  "a gateway's own JSON": answer(403, '{"code":403}'),
  "a reply cut short": answer(200, '{"items":[{"id"'),
  "a dropped connection": (request) => request.socket.destroy(),
};
for (const [name, onRequest] of Object.entries(NOT_OUR_SERVER)) {
  test(`${name} counts as offline`, async (t) => {
    await assert.rejects((await connect(t, onRequest)).request(GET), OFFLINE);
  });
}

for (const [patient, limit] of [
  [false, 15_000],
  [true, 600_000],
]) {
  test(`a silent server gets ${limit / 1000} s for ${patient ? "an import" : "a request"}`, async (t) => {
    const { server, request } = await connect(t);
    t.mock.timers.enable({ apis: ["setTimeout"] });
    const outcome = request({ ...GET, patient }).catch(({ code }) => code);
    await once(server, "request");
    t.mock.timers.tick(limit - 1);
    assert.equal(await Promise.race([outcome, setImmediate("waiting")]), "waiting");
    t.mock.timers.tick(1);
    assert.equal(await outcome, "offline");
  });
}

test("cancelling is not mistaken for being offline", async (t) => {
  const cancel = new AbortController();
  const { request } = await connect(t, () => cancel.abort());
  await assert.rejects(request({ ...GET, signal: cancel.signal }), { code: "cancelled" });
});

test("neither a redirect nor a whole address takes the token to another server", async (t) => {
  const overheard = t.mock.fn(answer(200, "{}"));
  const other = await connect(t, overheard);
  const { request, urlOf, url } = await connect(t, answer(302, "", { location: other.url }));
  await assert.rejects(request(GET), OFFLINE);
  await assert.rejects(request({ ...GET, path: other.url }), OFFLINE);
  assert.equal(new URL(urlOf(other.url)).origin, url);
  assert.equal(overheard.mock.callCount(), 0);
});

test("a browser's download takes a file, but not a Wi-Fi login page", async (t) => {
  const serve = (type) => connect(t, answer(200, "bytes", { "content-type": type }));
  assert.equal(await (await downloadBlob(await serve("application/pdf"))).text(), "bytes");
  await assert.rejects(downloadBlob(await serve("text/html; charset=utf-8")), /web page/);
});
