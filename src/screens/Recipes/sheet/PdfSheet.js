import { Suspense, useMemo, useState } from "react";
import IconButton from "../../../components/controls/IconButton.js";
import Sheet from "../../../components/overlays/Sheet.js";
import EmptyState from "../../../components/status/EmptyState.js";
import Note from "../../../components/status/Note.js";
import Waiting from "../../../components/status/Waiting.js";
import { useKitchen, useServices } from "../../../context/ServicesContext.js";
import { useBook } from "../../../hooks/useCopy.js";
import { useLoaded } from "../../../hooks/useLoaded.js";
import { useWords } from "../../../hooks/useWords.js";

const ZOOMS = [1, 1.5, 2, 3, 4];

export default function PdfSheet({ recipeId, onClose }) {
  const { t } = useWords();
  const { files } = useKitchen();
  const { PdfPages } = useServices().views;
  const recipe = useBook().recipes.get(recipeId);
  const [level, setLevel] = useState(0);
  const [unreadable, setUnreadable] = useState(null);
  const load = useMemo(
    () => (recipe?.pdfFileId ? () => files.pdfOf(recipe) : null),
    [files, recipe],
  );
  const { value: pdf, error, retry } = useLoaded(load);
  const title = t("fields.pdfFileId");

  const actions = (
    <>
      <IconButton
        icon="zoom-out"
        label={t("pdf.zoomOut")}
        disabled={level === 0}
        onPress={() => setLevel(level - 1)}
      />
      <IconButton
        icon="zoom-in"
        label={t("pdf.zoomIn")}
        disabled={level === ZOOMS.length - 1}
        onPress={() => setLevel(level + 1)}
      />
    </>
  );
  return (
    <Sheet kind="full" body="fixed" {...{ title, actions, onClose }}>
      {pdf?.isOutdated && (
        <Note strip title={t("pdf.outdated")} action={t("common.retry")} onAction={retry} />
      )}
      {load && !pdf && <Waiting error={error && { code: "offline" }} onRetry={retry} />}
      {(!load || pdf === unreadable) && (
        <EmptyState icon="picture-as-pdf" title={t("pdf.unreadable")} />
      )}
      {pdf && pdf !== unreadable && (
        <Suspense fallback={<Waiting />}>
          <PdfPages
            base64={pdf.base64}
            zoom={ZOOMS[level]}
            label={title}
            onError={() => setUnreadable(pdf)}
          />
        </Suspense>
      )}
    </Sheet>
  );
}
