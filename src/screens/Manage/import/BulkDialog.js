import ChoiceField from "../../../components/controls/ChoiceField.js";
import FormDialog from "../../../components/overlays/FormDialog.js";
import Text from "../../../components/Text.js";
import { importOverridesSchema } from "../../../domain/schemas/recipe.js";
import { useWords } from "../../../hooks/useWords.js";
import FormControl from "../forms/FormControl.js";
import ShelfLifeField from "../forms/ShelfLifeField.js";
import SuggestingText from "../forms/SuggestingText.js";
import { useScopeOptions, useTypeOptions } from "../forms/useOptions.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";
import { useCatalog } from "../useCatalog.js";

const UNSET = { type: "", category: "", station: "", locationId: "", shelfLifeDays: "" };

function check({ shelfLifeDays, ...values }) {
  const days = shelfLifeDays.trim() && Number(shelfLifeDays);
  const chosen = Object.entries({ ...values, shelfLifeDays: days }).filter(
    ([, value]) => value !== "",
  );
  return importOverridesSchema.safeParse(Object.fromEntries(chosen));
}

/** Closes with only the fields that were filled in. */
export default function BulkDialog({ title, onClose }) {
  const { t } = useWords();
  const { book } = useCatalog();
  const types = useTypeOptions();
  const scopes = useScopeOptions();
  const { form, control, task } = useSchemaForm({ defaultValues: UNSET, check, save: onClose });
  const field = (name) => ({ control, name, label: t(`fields.${name}`) });
  return (
    <FormDialog worksOffline title={title} submit={t("import.apply")} task={task} onClose={onClose}>
      <Text tone="muted">{t("import.blankKeeps")}</Text>
      <FormControl as={ChoiceField} {...field("type")} options={types} />
      {["category", "station"].map((name) => (
        <SuggestingText
          key={name}
          {...field(name)}
          form={form}
          values={book?.valuesOf(name) ?? []}
        />
      ))}
      <FormControl as={ChoiceField} {...field("locationId")} options={scopes} />
      <FormControl as={ShelfLifeField} control={control} name="shelfLifeDays" />
    </FormDialog>
  );
}
