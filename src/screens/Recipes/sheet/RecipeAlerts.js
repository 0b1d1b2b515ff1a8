import Note from "../../../components/status/Note.js";
import { useKitchen, useOverlays } from "../../../context/ServicesContext.js";
import { hasRecentAllergenChange } from "../../../domain/allergens.js";
import { calendarDate, shortDate } from "../../../domain/dates.js";
import { useClock } from "../../../hooks/useClock.js";
import { useList } from "../../../hooks/useCopy.js";
import { useWords } from "../../../hooks/useWords.js";
import { dotted } from "../../../utils/text.js";
import UpdatesDialog from "../../Updates/UpdatesDialog.js";
import { factorLabel } from "./useScale.js";

/** What a cook must know before reading on. */
export default function RecipeAlerts({ recipe, prepItem, scale }) {
  const { t } = useWords();
  const { actions } = useKitchen();
  const overlays = useOverlays();
  const hasUpdate = useList("updates").some(({ recipeId }) => recipeId === recipe.id);
  const isFlagged = useClock((now) => hasRecentAllergenChange(recipe, now));
  const changedOn = isFlagged && shortDate(calendarDate(recipe.allergensChangedAt));
  const isDone = prepItem?.status === "done";

  return (
    <>
      {(hasUpdate || isFlagged) && (
        <Note
          strip
          kind={isFlagged ? "danger" : "warning"}
          icon="notifications-active"
          title={isFlagged ? dotted(t("recipe.allergensChanged"), changedOn) : t("recipe.changed")}
          action={hasUpdate && t("common.review")}
          onAction={() => overlays.open(UpdatesDialog, { recipeId: recipe.id })}
        />
      )}
      {prepItem && (
        <Note
          strip
          kind={isDone ? "good" : "info"}
          icon="checklist"
          title={dotted(t("prep.title"), prepItem.targetQty, isDone && t("common.done"))}
          text={scale.missesTarget && t("scale.missesTarget")}
          action={!isDone && t("prep.markDone")}
          onAction={() => actions.tick(prepItem, true)}
        />
      )}
      {scale.factor !== 1 && (
        <Note
          strip
          icon="scale"
          title={t("scale.scaled", { factor: factorLabel(scale.factor) })}
          text={t("scale.oneBatch")}
          action={t("scale.reset")}
          onAction={() => scale.setFactor(1)}
        />
      )}
    </>
  );
}
