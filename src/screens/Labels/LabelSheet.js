import { useState } from "react";
import Button from "../../components/controls/Button.js";
import IconButton from "../../components/controls/IconButton.js";
import Stack from "../../components/layout/Stack.js";
import Sheet from "../../components/overlays/Sheet.js";
import EmptyState from "../../components/status/EmptyState.js";
import ErrorNote from "../../components/status/ErrorNote.js";
import Note from "../../components/status/Note.js";
import { useKitchen, useOverlays, useServices } from "../../context/ServicesContext.js";
import { calendarDate } from "../../domain/dates.js";
import { useToday } from "../../hooks/useClock.js";
import { useColumns } from "../../hooks/useColumns.js";
import { useCrew, useLocation } from "../../hooks/useCrew.js";
import { useTask } from "../../hooks/useTask.js";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";
import ClockWarning from "./ClockWarning.js";
import LabelFields from "./LabelFields.js";
import LabelPreview from "./LabelPreview.js";
import PrinterDialog from "./PrinterDialog.js";
import PrinterFailure from "./PrinterFailure.js";
import { isComplete, labelOf, useLabelDraft } from "./useLabelDraft.js";
import { usePrinter } from "./usePrinter.js";

/** Prints a recipe's label, a batch's again, or a custom one. It closes with true once printed. */
export default function LabelSheet({ recipeId, batch, onClose }) {
  const { t } = useWords();
  const styles = useStyles();
  const { actions, settings } = useKitchen();
  const { needsAddress } = useServices().labelPrinter;
  const overlays = useOverlays();
  const location = useLocation();
  const authorId = useCrew((crew) => crew.currentId);
  const today = useToday();
  const isWide = useColumns(380) >= 2;
  const send = usePrinter();
  const draft = useLabelDraft({ recipeId, batch });
  const [failure, setFailure] = useState(null);
  const [wasTried, setWasTried] = useState(false);
  const isCustom = !recipeId && !batch;
  const shown = draft.printOn(today);

  async function finish(print, confirmedBy) {
    await actions.logPrint({ locationId: location.id, authorId }, { ...print, confirmedBy });
    if (isCustom) settings.rememberLabel({ item: print.itemText, days: draft.fields.days });
    overlays.toast(t("labels.printed", { count: print.qty }));
    onClose(true);
  }

  const printing = useTask(async () => {
    const print = draft.printOn(calendarDate(Date.now()));
    const { printer } = settings.get();
    setWasTried(true);
    if (!isComplete(print)) return;
    if (needsAddress && !printer.host) return void overlays.open(PrinterDialog);
    setFailure(null);
    const result = await send(labelOf(print, location), print.qty, printer);
    if (result.confirmedBy) await finish(print, result.confirmedBy);
    else if (result.outcome === "failed") setFailure({ ...result, print });
  });
  const confirming = useTask(() => finish(failure.print, "person"));

  if (draft.isWithdrawn) {
    return (
      <Sheet title={t("labels.print")} onClose={onClose}>
        <EmptyState icon="menu-book" title={t("recipe.missing")} />
      </Sheet>
    );
  }

  const footer = (
    <>
      {failure && <PrinterFailure failure={failure} />}
      <ErrorNote error={printing.error} />
      {failure?.mayHavePrinted && (
        <Button
          grow
          kind="outlined"
          title={t("labels.itPrinted")}
          onPress={confirming.run}
          style={styles.print}
        />
      )}
      <Button
        grow
        kind="ink"
        icon="print"
        title={failure ? t("common.retry") : t("labels.printCount", { count: shown.qty ?? 1 })}
        busy={printing.isBusy}
        onPress={printing.run}
        style={styles.print}
      />
    </>
  );

  return (
    <Sheet
      kind="sheet"
      title={t((isCustom && "labels.custom") || (batch && "labels.reprint") || "labels.print")}
      actions={
        <IconButton
          icon="settings"
          label={t("printer.title")}
          onPress={() => overlays.open(PrinterDialog)}
        />
      }
      footer={footer}
      onClose={() => !printing.isBusy && onClose()}
    >
      <ClockWarning />
      {shown.expiresOn !== null && shown.expiresOn < today && (
        <Note kind="danger" title={t("labels.alreadyPast")} />
      )}
      <Stack style={isWide ? styles.columns : styles.previewFirst}>
        <Stack grow={isWide}>
          <LabelFields {...{ draft, today, isCustom, wasTried }} isReprint={Boolean(batch)} />
        </Stack>
        <Stack grow={isWide}>
          <LabelPreview {...labelOf(shown, location)} />
        </Stack>
      </Stack>
    </Sheet>
  );
}

const useStyles = themedStyles(({ sizes }) => ({
  columns: { flexDirection: "row", gap: sizes.gutter * 1.5 },
  previewFirst: { flexDirection: "column-reverse" },
  print: { minHeight: sizes.target + sizes.gutter - 6 },
}));
