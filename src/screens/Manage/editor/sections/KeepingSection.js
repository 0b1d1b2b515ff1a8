import { useController } from "react-hook-form";
import Section from "../../../../components/layout/Section.js";
import { useWords } from "../../../../hooks/useWords.js";
import FormText from "../../forms/FormText.js";
import ShelfLifeField from "../../forms/ShelfLifeField.js";

export default function KeepingSection({ form, base }) {
  const { t } = useWords();
  const { control } = form;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "shelfLifeDays" });

  function dropOldSpanish() {
    if (form.getValues("storageEs") === base.storageEs) form.setValue("storageEs", "");
  }

  return (
    <Section title={t("editor.keeping")}>
      <ShelfLifeField
        ref={ref}
        value={value}
        onChange={onChange}
        error={fieldState.error?.message}
      />
      <FormText
        control={control}
        name="storage"
        label={t("fields.storage")}
        onEdit={dropOldSpanish}
      />
      <FormText control={control} name="storageEs" label={t("fields.storageEs")} />
    </Section>
  );
}
