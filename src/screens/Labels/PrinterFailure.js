import Note from "../../components/status/Note.js";
import { useWords } from "../../hooks/useWords.js";

export default function PrinterFailure({ failure: { cause, mayHavePrinted } }) {
  const { t } = useWords();
  const text = [t(`printerCauses.${cause}`), mayHavePrinted && t("printer.mayHavePrinted")];
  return (
    <Note
      kind="danger"
      icon="print-disabled"
      title={t("printer.unreachable")}
      text={text.filter(Boolean).join(" ")}
    />
  );
}
