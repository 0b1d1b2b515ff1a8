import { LANGUAGE_NAMES } from "../../constants/languages.js";
import { useWords } from "../../hooks/useWords.js";
import ChoiceField from "../controls/ChoiceField.js";

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, title]) => ({ value, title }));

export default function LanguageField(props) {
  const { language } = useWords();
  return <ChoiceField options={OPTIONS} value={language} {...props} />;
}
