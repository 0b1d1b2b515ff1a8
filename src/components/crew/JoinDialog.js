import { use, useState } from "react";
import { LanguageContext } from "../../context/LanguageContext.js";
import { useWords } from "../../hooks/useWords.js";
import Sheet from "../overlays/Sheet.js";
import LanguageField from "./LanguageField.js";
import SignInForm from "./SignInForm.js";

/** Signs somebody new in to a shared tablet, in their own language and not the last person's. */
export default function JoinDialog({ onClose }) {
  const { i18n } = use(LanguageContext);
  const [chosen, setChosen] = useState();
  const { t, language } = useWords(chosen);
  return (
    <LanguageContext value={{ i18n, language }}>
      <Sheet title={t("signIn.title")} onClose={onClose}>
        <LanguageField onChange={setChosen} />
        <SignInForm language={chosen} onDone={onClose} />
      </Sheet>
    </LanguageContext>
  );
}
