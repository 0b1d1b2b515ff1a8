import assert from "node:assert/strict";
import { test } from "node:test";
import { linkFault, subRecipeIds, usesFinder } from "../links.js";
import { bookOf, recipeOf } from "./smallBook.js";

test("a chain of any length is followed both ways, nearest first", () => {
  const ids = Array.from({ length: 10_000 }, (_, index) => `R${index}`);
  const links = ids.map((id, index) => [id, { linkedIds: ids.slice(index + 1, index + 3) }]);
  const book = bookOf(Object.fromEntries(links));
  assert.deepEqual(subRecipeIds(book.get("R0"), book), ids.slice(1));
  assert.equal(usesFinder(book)(ids.at(-1)).length, ids.length - 1);
});

test("what may be linked depends on type, scope and whether the parent is active", () => {
  for (const [parent, sub, fault] of [
    [{ locationId: "alder" }, {}, null],
    [{ active: false }, { active: false, locationId: "alder" }, null],
    [{}, { locationId: "alder" }, "link_hidden"],
    [{}, { active: false }, "link_hidden"],
    [{ active: false }, { type: "cocktail" }, "link_not_prep"],
    [{ active: false }, { linkedIds: ["A"] }, "link_loop"],
  ]) {
    assert.equal(linkFault(recipeOf("A", parent), recipeOf("B", sub), bookOf({})), fault);
  }
});
