import ChoiceField from "../../../components/controls/ChoiceField.js";
import FormDialog from "../../../components/overlays/FormDialog.js";
import { LIMITS } from "../../../constants/limits.js";
import { useKitchen, useOverlays } from "../../../context/ServicesContext.js";
import { noticeSchema } from "../../../domain/schemas/kitchen.js";
import { useLocation } from "../../../hooks/useCrew.js";
import { useWords } from "../../../hooks/useWords.js";
import FormControl from "../forms/FormControl.js";
import FormText from "../forms/FormText.js";
import { useLocationOptions } from "../forms/useOptions.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";
import { useStableId } from "../forms/useStableId.js";

export default function NoticeDialog({ onClose }) {
  const { t } = useWords();
  const { api, sync } = useKitchen();
  const { toast } = useOverlays();
  const id = useStableId();
  const locations = useLocationOptions();
  const { form, control, task } = useSchemaForm({
    defaultValues: { locationIds: [useLocation()?.id], title: "", body: "" },
    check: (values) => noticeSchema.safeParse(values),
    async save(notice) {
      await api.sendNotice({ ...notice, id });
      sync.run(["notices"]);
      toast(t("notices.sent"));
      onClose();
    },
  });
  return (
    <FormDialog
      title={t("notices.send")}
      submit={t("notices.submit")}
      task={task}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormControl
        as={ChoiceField}
        multiple
        control={control}
        name="locationIds"
        label={t("notices.to")}
        options={locations}
      />
      <FormText
        control={control}
        name="title"
        label={t("notices.subject")}
        counts={LIMITS.noticeTitle}
      />
      <FormText multiline control={control} name="body" label={t("notices.body")} />
    </FormDialog>
  );
}
