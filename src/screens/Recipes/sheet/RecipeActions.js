import { useTheme } from "react-native-paper";
import Button from "../../../components/controls/Button.js";
import Footer from "../../../components/layout/Footer.js";
import { useAsk } from "../../../components/overlays/QuestionDialog.js";
import { useKitchen, useOverlays } from "../../../context/ServicesContext.js";
import { useWords } from "../../../hooks/useWords.js";
import LabelSheet from "../../Labels/LabelSheet.js";
import DurationDialog from "../../Timers/DurationDialog.js";
import { useStartTimer } from "../../Timers/useStartTimer.js";
import { LinkedReviewer } from "../gestureParts.js";
import PdfSheet from "./PdfSheet.js";

export default function RecipeActions({ recipe, prepItem, onSpanish }) {
  const { t, recipeName } = useWords();
  const { isTablet } = useTheme();
  const { actions, settings, timers } = useKitchen();
  const overlays = useOverlays();
  const ask = useAsk();
  const start = useStartTimer();
  const [recipeId, name] = [recipe.id, recipeName(recipe)];

  async function startTimer() {
    const lastSeconds = settings.get().lastTimerSeconds[recipeId];
    const chosen = await overlays.open(DurationDialog, {
      title: name,
      action: t("timers.start"),
      lastSeconds,
    });
    if (!chosen) return;
    timers.rememberDuration(recipeId, chosen.seconds);
    start({ name, recipeId, durationSec: chosen.seconds });
  }

  async function printLabel() {
    const wasPrinted = await overlays.open(LabelSheet, { recipeId });
    if (!wasPrinted || prepItem?.status !== "open") return;
    const question = {
      title: t("prep.askDone", { name }),
      cancel: t("common.notNow"),
      confirm: t("prep.markDone"),
    };
    if (await ask(question)) actions.tick(prepItem, true);
  }

  const secondary = (icon, title, short, onPress) => (
    <Button
      grow
      kind="outlined"
      icon={isTablet ? icon : null}
      aria-label={title}
      title={isTablet ? title : short}
      onPress={onPress}
    />
  );
  return (
    <Footer>
      {recipe.procedureEs !== "" &&
        secondary("translate", t("recipe.spanish"), t("recipe.spanish"), onSpanish)}
      {recipe.type === "plated" &&
        recipe.linkedIds.length > 0 &&
        secondary("link", t("recipe.reviewLinked"), t("recipe.linked"), () =>
          overlays.open(LinkedReviewer, { recipeId }),
        )}
      {recipe.pdfFileId &&
        secondary("picture-as-pdf", t("recipe.openPdf"), t("fields.pdfFileId"), () =>
          overlays.open(PdfSheet, { recipeId }),
        )}
      {secondary("timer", t("recipe.startTimer"), t("recipe.startTimer"), startTimer)}
      <Button grow icon="print" title={t("labels.print")} onPress={printLabel} />
    </Footer>
  );
}
