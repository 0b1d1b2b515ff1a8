import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { applyTick, completionOf, missingPrepItems } from "../prep.js";

const OPEN = { status: "open", statusAt: null, doneAt: null, doneBy: null };

test("in whatever order ticks arrive, and however often, the latest stands", () => {
  const tick = fc.record({ done: fc.boolean(), at: fc.nat(), authorId: fc.uuid() });
  const anyTicks = fc.uniqueArray(tick, { selector: ({ at }) => at, minLength: 1 });
  const latestStands = fc.property(anyTicks, (ticks) => {
    const [latest] = [...ticks].sort((a, b) => b.at - a.at);
    assert.deepEqual([...ticks, ...ticks].reduce(applyTick, OPEN), applyTick(OPEN, latest));
  });
  fc.assert(latestStands, { seed: 1 });
});

test("a tick says who and when, and undoing it forgets both", () => {
  const done = applyTick(OPEN, { done: true, at: 5, authorId: "bo" });
  assert.deepEqual(done, { status: "done", statusAt: 5, doneAt: 5, doneBy: "bo" });
  assert.deepEqual(applyTick(done, { done: false, at: 6 }), { ...OPEN, statusAt: 6 });
  assert.deepEqual(completionOf([done, OPEN]), { done: 1, total: 2 });
});

test("an item on the day covers one wanted item, its own assignee's first", () => {
  const [forAl, forBo, forCy] = ["al", "bo", "cy"].map((assigneeId) => ({
    recipeId: "aioli",
    assigneeId,
  }));
  assert.deepEqual(missingPrepItems([forAl, forBo], [forBo]), [forAl]);
  assert.deepEqual(missingPrepItems([forAl, forBo], [forCy, forAl]), []);
});
