import { useCallback } from "react";
import { useKitchen } from "../../../context/ServicesContext.js";
import { BLANK_RECIPE, labelNameFrom } from "../../../domain/recipes.js";
import { useCrew } from "../../../hooks/useCrew.js";
import { useLoaded } from "../../../hooks/useLoaded.js";
import { useWords } from "../../../hooks/useWords.js";
import { useCatalog } from "../useCatalog.js";
import WaitingScreen from "../WaitingScreen.js";
import RecipeEditor from "./RecipeEditor.js";
import { valuesOf } from "./recipeForm.js";

/** `base` is the recipe as stored, at version 0 if it is not yet. A draft left earlier comes first. */
async function openDraft({ api, drafts, device }, { userId, draftName, id, copyOf }) {
  const left = await drafts.read(userId, draftName);
  if (left) return { ...left, wasLeft: true };
  if (id !== "new") {
    const base = await api.recipe(id);
    return { base, values: valuesOf(base) };
  }
  const source = copyOf ? await api.recipe(copyOf) : BLANK_RECIPE;
  const name = copyOf ? `${source.name} (2)` : "";
  const base = {
    ...source,
    name,
    labelName: labelNameFrom(name),
    nameEs: "",
    id: device.newId(),
    version: 0,
  };
  return { base, values: valuesOf(base) };
}

/** The one editor, for a stored recipe, a new one (`id` is "new") or a duplicate (`copyOf`). */
export default function RecipeEditorScreen({ route }) {
  const { id, copyOf } = route.params;
  const { t } = useWords();
  const kitchen = useKitchen();
  const userId = useCrew((crew) => crew.currentId);
  const catalog = useCatalog();
  const draftName = id + (copyOf ?? "");
  const draft = useLoaded(
    useCallback(
      () => openDraft(kitchen, { userId, draftName, id, copyOf }),
      [kitchen, userId, draftName, id, copyOf],
    ),
  );
  const keepDraft = useCallback(
    (kept) => kitchen.drafts.keep(userId, draftName, kept),
    [kitchen, userId, draftName],
  );
  const title = t(id === "new" ? "editor.new" : "editor.edit");

  if (!draft.value)
    return <WaitingScreen title={title} error={draft.error} onRetry={draft.retry} />;
  if (!catalog.book)
    return <WaitingScreen title={title} error={catalog.error} onRetry={catalog.reload} />;
  return (
    <RecipeEditor
      key={draftName}
      title={title}
      draft={draft.value}
      catalog={catalog.book}
      keepDraft={keepDraft}
    />
  );
}
