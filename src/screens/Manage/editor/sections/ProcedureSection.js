import { useWatch } from "react-hook-form";
import Section from "../../../../components/layout/Section.js";
import Note from "../../../../components/status/Note.js";
import { isSpanishBehind } from "../../../../domain/spanish.js";
import { useWords } from "../../../../hooks/useWords.js";
import FormText from "../../forms/FormText.js";

export default function ProcedureSection({ form: { control }, base }) {
  const { t } = useWords();
  const [procedureEn, procedureEs] = useWatch({ control, name: ["procedureEn", "procedureEs"] });
  return (
    <Section title={t("fields.procedureEn")}>
      <FormText
        multiline
        control={control}
        name="procedureEn"
        label={t("editor.english")}
        hint={t("editor.stepHint")}
      />
      <FormText multiline control={control} name="procedureEs" label={t("fields.procedureEs")} />
      {isSpanishBehind(base, { procedureEn, procedureEs }) && (
        <Note icon="translate" text={t("editor.spanishBehind")} />
      )}
    </Section>
  );
}
