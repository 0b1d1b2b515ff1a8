import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { LANGUAGES } from "../labels/languages.js";
import { REPLIES, ZPL_IDENTITY, zplErrors, zplStatus } from "./printerReplies.js";

const CAUSES = [null, "paperOut", "lidOpen", "ribbonOut", "paused", "jammed", "fault"];
const FUZZ = { seed: 9100, numRuns: 3000 };
const { zpl, tspl, escpos } = LANGUAGES;

for (const [name, language] of Object.entries(LANGUAGES)) {
  test(`${name}: each state is named, and only once its reply is whole`, () => {
    for (const [state, reply] of Object.entries(REPLIES[name])) {
      assert.deepEqual(language.readStatus(reply), { cause: state === "ready" ? null : state });
      const lineEnd = name === "zpl" ? 2 : 0;
      for (let length = 0; length < reply.length - lineEnd; length++) {
        assert.equal(language.readStatus(reply.subarray(0, length)), null);
      }
    }
  });

  test(`${name}: noise and other protocols are never read as healthy`, () => {
    const greetings = ["HTTP/1.1 400 Bad Request\r\n\r\n", "SSH-2.0-x\r\n", "\x02\x03".repeat(3)];
    const noise = fc.oneof(
      fc.uint8Array({ minLength: 4, maxLength: 200, size: "max" }),
      fc.constantFrom(language.statusQuery, ...greetings.map((text) => Buffer.from(text))),
    );
    fc.assert(
      fc.property(noise, (bytes) => language.readStatus(bytes)?.cause !== null),
      FUZZ,
    );
  });

  test(`${name}: a damaged reply gives no answer or a known one, and never throws`, () => {
    const reply = fc.constantFrom(...Object.values(REPLIES[name]), zplErrors(5), ZPL_IDENTITY);
    const damage = fc.array(fc.tuple(fc.nat(120), fc.nat(2), fc.uint8Array({ maxLength: 2 })));
    const isUnderstood = (original, edits) => {
      const bytes = [...original];
      for (const [at, removed, added] of edits)
        bytes.splice(at % original.length, removed, ...added);
      language.readIdentity?.(Uint8Array.from(bytes));
      const status = language.readStatus(Uint8Array.from(bytes));
      return status === null || CAUSES.includes(status.cause);
    };
    fc.assert(fc.property(reply, damage, isUnderstood), FUZZ);
  });
}

test("a printer that is busy, low on paper or needs no ribbon is healthy", () => {
  assert.equal(tspl.readStatus(Buffer.of(0x20)).cause, null);
  assert.equal(escpos.readStatus(Buffer.of(0x12, 0x12, 0x1e)).cause, null);
  assert.equal(zpl.readStatus(zplStatus({ ribbon: 1, transfer: 0 })).cause, null);
});

test("a ZPL error report names a fault but never confirms", () => {
  const causes = [0x1, 0x2, 0x5, 0x1000, 0x10000, 0x20, 0].map(
    (bits) => zpl.readStatus(zplErrors(bits))?.cause,
  );
  assert.deepEqual(causes, [
    "paperOut",
    "ribbonOut",
    "lidOpen",
    "jammed",
    "paused",
    "fault",
    undefined,
  ]);
});
