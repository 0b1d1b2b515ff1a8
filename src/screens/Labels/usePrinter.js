import { drawings } from "../../components/drawings/drawings.js";
import { useAsk } from "../../components/overlays/QuestionDialog.js";
import { useServices } from "../../context/ServicesContext.js";
import { useWords } from "../../hooks/useWords.js";

/** Gives `print(label, copies, settings)`: the printer's result, with `confirmedBy` if it printed. */
export function usePrinter() {
  const { t } = useWords();
  const { labelPrinter } = useServices();
  const ask = useAsk();

  return async function print(label, copies, settings) {
    const { drawLabel } = await drawings.load();
    const result = await labelPrinter.send({
      bitmap: drawLabel(label, settings),
      copies,
      settings,
    });
    if (result.outcome === "accepted") return { confirmedBy: "printer" };
    if (result.outcome === "failed") return result;
    // A browser cannot tell whether its print dialog was cancelled.
    const cameOut = await ask({
      title: t("labels.cameOut", { count: copies }),
      outlivesScreen: true,
      cancel: t("common.no"),
      confirm: t("common.yes"),
    });
    return cameOut ? { confirmedBy: "person" } : result;
  };
}
