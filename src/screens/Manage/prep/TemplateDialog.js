import { useFieldArray } from "react-hook-form";
import Button from "../../../components/controls/Button.js";
import ChoiceField from "../../../components/controls/ChoiceField.js";
import Card from "../../../components/layout/Card.js";
import FormDialog from "../../../components/overlays/FormDialog.js";
import { useKitchen } from "../../../context/ServicesContext.js";
import { prepTemplateSchema } from "../../../domain/schemas/kitchen.js";
import { useLocation } from "../../../hooks/useCrew.js";
import { useRefresh } from "../../../hooks/useServerData.js";
import { useWords } from "../../../hooks/useWords.js";
import FormControl from "../forms/FormControl.js";
import FormText from "../forms/FormText.js";
import RemoveButton from "../forms/RemoveButton.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";
import { useStableId } from "../forms/useStableId.js";
import TaskFields, { BLANK_TASK } from "./TaskFields.js";

export default function TemplateDialog({ template = {}, onClose }) {
  const { t } = useWords();
  const { api } = useKitchen();
  const refresh = useRefresh();
  const id = useStableId(template.id);

  async function finish(request) {
    await request;
    await refresh("prepTemplates");
    onClose();
  }

  const { form, control, task } = useSchemaForm({
    defaultValues: {
      name: "",
      weekdays: [],
      items: [BLANK_TASK],
      locationId: useLocation()?.id,
      ...template,
    },
    check: (values) => prepTemplateSchema.safeParse(values),
    save: (data) => finish(api.savePrepTemplate(id, data)),
  });
  const { fields, append, remove } = useFieldArray({ control, name: "items" });
  const weekdays = Array.from({ length: 7 }, (_, value) => ({
    value,
    title: t(`weekdays.${value}`).slice(0, 3),
  }));

  return (
    <FormDialog
      title={template.name ?? t("templates.new")}
      extra={
        template.id && (
          <RemoveButton name={template.name} onRemove={() => finish(api.removePrepTemplate(id))} />
        )
      }
      isDirty={form.formState.isDirty}
      {...{ task, onClose }}
    >
      <FormText control={control} name="name" label={t("fields.name")} />
      <FormControl
        as={ChoiceField}
        multiple
        control={control}
        name="weekdays"
        label={t("templates.weekdays")}
        options={weekdays}
      />
      {fields.map((field, index) => (
        <Card key={field.id}>
          <TaskFields control={control} prefix={`items.${index}.`} />
          {fields.length > 1 && (
            <Button
              kind="text"
              icon="delete"
              title={t("common.remove")}
              onPress={() => remove(index)}
            />
          )}
        </Card>
      ))}
      <Button
        kind="tonal"
        icon="add"
        title={t("prep.add")}
        onPress={() => append(BLANK_TASK, { shouldFocus: false })}
      />
    </FormDialog>
  );
}
