import DateField from "../../../components/controls/DateField.js";
import FormDialog from "../../../components/overlays/FormDialog.js";
import { useKitchen, useOverlays } from "../../../context/ServicesContext.js";
import { prepItemSchema } from "../../../domain/schemas/kitchen.js";
import { useLocation } from "../../../hooks/useCrew.js";
import { useWords } from "../../../hooks/useWords.js";
import FormControl from "../forms/FormControl.js";
import RemoveButton from "../forms/RemoveButton.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";
import { useStableId } from "../forms/useStableId.js";
import TaskFields, { BLANK_TASK } from "./TaskFields.js";

/** Edits a prep item, or adds one from whatever `item` already says. */
export default function PrepItemDialog({ item, onClose }) {
  const { t } = useWords();
  const { api, sync } = useKitchen();
  const { toast } = useOverlays();
  const id = useStableId(item.id);

  async function finish(request) {
    await request;
    await sync.run(["prep"]);
    if (!item.id) toast(t("prep.added", { count: 1 }));
    onClose();
  }

  const { form, control, task } = useSchemaForm({
    defaultValues: { ...BLANK_TASK, locationId: useLocation()?.id, ...item },
    check: (values) => prepItemSchema.safeParse(values),
    save: (data) => finish(api.savePrepItem(id, data)),
  });

  return (
    <FormDialog
      title={t(item.id ? "prep.edit" : "prep.add")}
      extra={
        item.id && (
          <RemoveButton name={item.recipeName} onRemove={() => finish(api.removePrepItem(id))} />
        )
      }
      isDirty={form.formState.isDirty}
      {...{ task, onClose }}
    >
      <TaskFields control={control} />
      <FormControl as={DateField} control={control} name="date" label={t("prep.date")} />
    </FormDialog>
  );
}
