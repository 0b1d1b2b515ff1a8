import Tag from "../../../components/Tag.js";
import { holdsWrittenAmount } from "../../../domain/amounts/scale.js";
import { useWords } from "../../../hooks/useWords.js";

/** Marks an ingredient whose words hold an amount that scaling has not touched. */
export default function UnscaledTag({ ingredient, factor, language }) {
  const { t } = useWords(language);
  if (factor === 1 || !holdsWrittenAmount(ingredient)) return null;
  return (
    <Tag kind="warning" size="body">
      {t("scale.inWords")}
    </Tag>
  );
}
