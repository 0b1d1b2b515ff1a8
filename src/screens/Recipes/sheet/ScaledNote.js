import Note from "../../../components/status/Note.js";
import { useWords } from "../../../hooks/useWords.js";
import { factorLabel } from "./useScale.js";

export default function ScaledNote({ scale }) {
  const { t } = useWords();
  if (scale.factor === 1) return null;
  return (
    <Note
      icon="scale"
      title={t("scale.scaled", { factor: factorLabel(scale.factor) })}
      text={t("scale.oneBatch")}
      action={t("scale.reset")}
      onAction={() => scale.setFactor(1)}
    />
  );
}
