import { useState } from "react";
import { groupBy } from "../../../utils/collections.js";

const originOf = ({ source, name, locationName }) =>
  JSON.stringify([source.file, source.row, name, locationName]);

/** A new reading numbers its recipes anew. Gives a function that moves choices to the new numbers. */
function renumbering(before, after) {
  const earlier = groupBy(before.recipes, originOf);
  const moves = after.recipes.map((recipe) => [
    earlier.get(originOf(recipe))?.shift()?.index,
    recipe.index,
  ]);
  return (byIndex) => Object.fromEntries(moves.map(([from, to]) => [to, byIndex[from]]));
}

/** An import's preview, with the admin's ticks and the values that they set for many recipes at once. */
export function useImportPlan(first) {
  const [preview, setPreview] = useState(first);
  const [ticks, setTicks] = useState({});
  const [overrides, setOverrides] = useState({});
  const chosen = preview.recipes.filter(({ index, action }) => ticks[index] ?? action !== "skip");

  return {
    preview,
    ticked: new Set(chosen.map(({ index }) => index)),
    overrides,

    replace(next) {
      const renumber = renumbering(preview, next);
      setPreview(next);
      setTicks(renumber);
      setOverrides(renumber);
    },

    tick(indexes, isOn) {
      setTicks({ ...ticks, ...Object.fromEntries(indexes.map((index) => [index, isOn])) });
    },

    override(indexes, values) {
      const changed = indexes.map((index) => [index, { ...overrides[index], ...values }]);
      setOverrides({ ...overrides, ...Object.fromEntries(changed) });
    },

    choices: chosen.map(({ index, match }) => ({
      index,
      action: match ? "update" : "create",
      version: match?.version,
      ...overrides[index],
    })),
  };
}
