import { useTranslation } from "react-i18next";
import { LANGUAGE_NAMES } from "../../constants/languages.js";
import ChoiceField from "../controls/ChoiceField.js";

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, title]) => ({ value, title }));

export default function LanguageField(props) {
  const { i18n } = useTranslation();
  return <ChoiceField options={OPTIONS} value={i18n.language} {...props} />;
}
