import ChoiceField from "../../../../components/controls/ChoiceField.js";
import SwitchRow from "../../../../components/controls/SwitchRow.js";
import Grid from "../../../../components/layout/Grid.js";
import { LIMITS } from "../../../../constants/limits.js";
import { labelNameFrom } from "../../../../domain/recipes.js";
import { useColumns } from "../../../../hooks/useColumns.js";
import { useWords } from "../../../../hooks/useWords.js";
import FormControl from "../../forms/FormControl.js";
import FormText from "../../forms/FormText.js";
import SuggestingText from "../../forms/SuggestingText.js";
import { useScopeOptions, useTypeOptions } from "../../forms/useOptions.js";

export default function BasicsSection({ form, catalog }) {
  const { t } = useWords();
  const columns = Math.min(2, useColumns(380));
  const types = useTypeOptions();
  const scopes = useScopeOptions();
  const field = (name) => ({ control: form.control, name, label: t(`fields.${name}`) });

  // The label's name follows the recipe's until somebody writes another.
  function followName(name, nameBefore) {
    if (form.getValues("labelName") === labelNameFrom(nameBefore)) {
      form.setValue("labelName", labelNameFrom(name), {
        shouldValidate: form.formState.isSubmitted,
      });
    }
  }

  return (
    <Grid columns={columns}>
      <FormText {...field("name")} autoCapitalize="words" onEdit={followName} />
      <FormText {...field("labelName")} counts={LIMITS.labelName} />
      <FormText {...field("nameEs")} />
      <FormControl as={ChoiceField} {...field("type")} options={types} />
      <SuggestingText {...field("category")} form={form} values={catalog.valuesOf("category")} />
      <SuggestingText {...field("station")} form={form} values={catalog.valuesOf("station")} />
      <FormText {...field("yieldText")} hint={t("editor.yieldHint")} autoCapitalize="none" />
      <FormControl as={ChoiceField} {...field("locationId")} options={scopes} />
      <FormControl
        as={SwitchRow}
        flush
        control={form.control}
        name="active"
        title={t("fields.active")}
        detail={t("editor.activeHint")}
      />
    </Grid>
  );
}
