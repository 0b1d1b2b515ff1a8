const fromTo = (subject, from, to) => `${subject} ${from || "—"} → ${to || "—"}`;

function measureOf(ingredient, words) {
  const remarks = [ingredient.note, ingredient.group].filter(Boolean).join(", ");
  return [words.amount(ingredient), remarks && `(${remarks})`].filter(Boolean).join(" ");
}

const WORDINGS = {
  created: (change, { t }) => ({ kind: "good", text: t("changes.created") }),

  allergens: ({ added, removed, unchecked }, { t, allergenList }) => [
    added.length > 0 && {
      kind: "danger",
      text: t("changes.nowContains", { list: allergenList(added) }),
    },
    removed.length > 0 && {
      kind: "warning",
      text: t("changes.noLongerContains", { list: allergenList(removed) }),
    },
    unchecked && { kind: "warning", text: t("recipe.allergensNotChecked") },
  ],

  shelfLife: ({ from, to }, { t, shelfLife }) => ({
    kind: "warning",
    text: fromTo(`${t("fields.shelfLifeDays")}:`, shelfLife(from), shelfLife(to)),
  }),

  active: ({ to }, { t }) => ({
    kind: "warning",
    text: t(to ? "changes.activated" : "changes.deactivated"),
  }),

  ingredient({ from, to }, words) {
    const item = words.itemName(to ?? from);
    if (from && to) return { text: fromTo(item, measureOf(from, words), measureOf(to, words)) };
    const line = words.line(to ?? from);
    return { text: words.t(to ? "changes.added" : "changes.removed", { line }) };
  },

  step({ number, from, to }, { t }) {
    if (from && to) return { text: t("changes.stepChanged", { number, from, to }) };
    return {
      text: t(to ? "changes.stepAdded" : "changes.stepRemoved", { number, text: to ?? from }),
    };
  },

  text: ({ field, from, to }, { t }) => ({ text: fromTo(`${t(`fields.${field}`)}:`, from, to) }),

  other: ({ field }, { t }) => ({ text: t("changes.changed", { field: t(`fields.${field}`) }) }),
};

/** One change of `describeChanges` in words, as `{text, kind?}` lines. */
export function changeLines(change, words) {
  return [WORDINGS[change.kind](change, words)].flat().filter(Boolean);
}
