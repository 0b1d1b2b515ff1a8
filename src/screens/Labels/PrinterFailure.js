import { useTranslation } from "react-i18next";
import Note from "../../components/status/Note.js";

export default function PrinterFailure({ failure: { cause, mayHavePrinted } }) {
  const { t } = useTranslation();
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
