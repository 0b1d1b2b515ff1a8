import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { groupBy, toggled } from "../collections.js";
import { isPale } from "../contrast.js";
import { finishAll } from "../finishAll.js";
import { lazyModule } from "../lazyModule.js";
import { wholeNumberIn } from "../numbers.js";
import { initialsOf, orderByText } from "../text.js";

test("names are ordered without regard to case or accents", () => {
  assert.deepEqual(orderByText(["flan", "Éclair", "Dashi"], String), ["Dashi", "Éclair", "flan"]);
});

test("initials come from the first two words that have a letter or digit", () => {
  assert.deepEqual([" salt & élan bar", "🔥 54", ""].map(initialsOf), ["SÉ", "5", ""]);
});

test("only a whole number within its bounds is read", () => {
  const read = (text) => wholeNumberIn(text, 0, 50);
  assert.deepEqual([" 0 ", "50"].map(read), [0, 50]);
  for (const text of ["", "51", "-1", "1.5", "1e1", "0x1"]) assert.equal(read(text), null, text);
});

test("text turns from white to black at the grey where black reads better", () => {
  assert.deepEqual(["#1864AB", "#757575", "#767676", "#FFD43B"].map(isPale), [
    false,
    false,
    true,
    true,
  ]);
});

test("grouping keeps the order, and toggling adds or removes", () => {
  assert.deepEqual(groupBy([1, 2, 3], (number) => number % 2).get(1), [1, 3]);
  assert.deepEqual(toggled(toggled(["egg"], "soy"), "egg"), ["soy"]);
});

test("finishAll fails only after the slowest has ended", async (t) => {
  const slow = t.mock.fn();
  await assert.rejects(
    finishAll([Promise.reject(new Error("quick")), setImmediate().then(slow)]),
    /quick/,
  );
  assert.equal(slow.mock.callCount(), 1);
});

test("a lazy module is tried again after a failure, and then loads once", async (t) => {
  const importer = t.mock.fn(async () => "editor");
  importer.mock.mockImplementationOnce(() => Promise.reject(new Error("offline")));
  const { load } = lazyModule(importer);
  await assert.rejects(load(), /offline/);
  assert.deepEqual(
    [...(await Promise.all([load(), load()])), await load()],
    Array(3).fill("editor"),
  );
  assert.equal(importer.mock.callCount(), 2);
});
