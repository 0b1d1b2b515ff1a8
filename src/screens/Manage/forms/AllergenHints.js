import Note from "../../../components/status/Note.js";
import { suggestAllergens } from "../../../domain/suggestions.js";
import { useWords } from "../../../hooks/useWords.js";
import { groupBy } from "../../../utils/collections.js";

/** Allergens that the ingredients' words point to, other than those already `covered`. */
export default function AllergenHints({ ingredients, covered = [] }) {
  const { t, allergen } = useWords();
  const hints = suggestAllergens(ingredients).filter((hint) => !covered.includes(hint.allergen));
  const lines = [...groupBy(hints, (hint) => hint.allergen)].map(
    ([name, found]) => `${allergen(name)}: ${found.map(({ item }) => item).join(", ")}`,
  );
  return (
    lines.length > 0 && (
      <Note icon="lightbulb-outline" title={t("editor.suggested")} text={lines.join("\n")} />
    )
  );
}
