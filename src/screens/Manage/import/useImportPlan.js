import { useState } from "react";

const suggestedIn = ({ recipes }) =>
  new Set(recipes.filter(({ action }) => action !== "skip").map(({ index }) => index));

/** An import's preview, with the admin's ticks and the values that they set for many recipes at once. */
export function useImportPlan(first) {
  const [preview, setPreview] = useState(first);
  const [ticked, setTicked] = useState(() => suggestedIn(first));
  const [overrides, setOverrides] = useState({});

  return {
    preview,
    ticked,
    overrides,

    /** A new reading numbers its recipes anew. */
    replace(next) {
      setPreview(next);
      setTicked(suggestedIn(next));
      setOverrides({});
    },

    tick(indexes, isOn) {
      const next = new Set(ticked);
      indexes.forEach((index) => (isOn ? next.add(index) : next.delete(index)));
      setTicked(next);
    },

    override(indexes, values) {
      const changed = indexes.map((index) => [index, { ...overrides[index], ...values }]);
      setOverrides({ ...overrides, ...Object.fromEntries(changed) });
    },

    choices: preview.recipes
      .filter(({ index }) => ticked.has(index))
      .map(({ index, match }) => ({
        index,
        action: match ? "update" : "create",
        version: match?.version,
        ...overrides[index],
      })),
  };
}
