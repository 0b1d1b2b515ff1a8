import { useState } from "react";
import { useAsk } from "../../../components/overlays/QuestionDialog.js";
import ChangeList from "../../../components/recipes/ChangeList.js";
import { useKitchen, useOverlays } from "../../../context/ServicesContext.js";
import { changesWithin } from "../../../domain/changes.js";
import { hasSameContent } from "../../../domain/recipes.js";
import { useRefresh } from "../../../hooks/useServerData.js";
import { useWords } from "../../../hooks/useWords.js";
import { rebaseValues, valuesOf } from "./recipeForm.js";
import SaveDialog from "./SaveDialog.js";

/** Gives `save(content, form)`, which ends as `{isSaved}`, as `{rebased}`, or as `{}` if called off. */
export function useRecipeSaving(base, catalog) {
  const { t } = useWords();
  const { api } = useKitchen();
  const overlays = useOverlays();
  const ask = useAsk();
  const refresh = useRefresh();
  const [earlier, setEarlier] = useState({ changeNote: "", notify: false });

  async function settleStale(current, form) {
    const choice = await ask({
      title: t("errors.stale"),
      message: t("editor.staleText"),
      content: <ChangeList changes={changesWithin(catalog.recipes, base, current)} />,
      answers: [
        { title: t("editor.useTheirs"), kind: "outlined", value: "theirs" },
        { title: t("editor.keepMine"), value: "mine" },
      ],
    });
    if (!choice) return {};
    const theirs = valuesOf(current);
    const values =
      choice === "mine" ? rebaseValues(valuesOf(base), form.getValues(), theirs) : theirs;
    return { rebased: { base: current, values } };
  }

  async function send(request, form) {
    try {
      await api.saveRecipe(base.id, request);
    } catch (error) {
      const { code, current, recipes } = error;
      if (code === "used_by_active") {
        const message = t("editor.deactivateToo", {
          names: recipes.map(({ name }) => name).join(", "),
        });
        const agreed = await ask({
          title: t("errors.used_by_active"),
          message,
          confirm: t("editor.deactivateAll"),
          danger: true,
        });
        return agreed
          ? send({ ...request, alsoDeactivate: recipes.map(({ id }) => id) }, form)
          : {};
      }
      if (code !== "stale") throw error;
      // After a lost reply, the other save is this very one.
      if (!hasSameContent(current, { ...current, ...request })) return settleStale(current, form);
    }
    refresh("catalog");
    overlays.toast(t("editor.saved"));
    return { isSaved: true };
  }

  return async function save(content, form) {
    const answers = await overlays.open(SaveDialog, { base, content, catalog, earlier });
    if (!answers) return {};
    setEarlier(answers);
    form.setValue("allergens", answers.allergens);
    return send({ ...content, ...answers, version: base.version }, form);
  };
}
