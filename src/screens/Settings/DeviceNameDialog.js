import { useState } from "react";
import TextField from "../../components/controls/TextField.js";
import FormDialog from "../../components/overlays/FormDialog.js";
import { LIMITS } from "../../constants/limits.js";
import { useKitchen } from "../../context/ServicesContext.js";
import { useSetting } from "../../hooks/useSetting.js";
import { useTask } from "../../hooks/useTask.js";
import { useWords } from "../../hooks/useWords.js";

export default function DeviceNameDialog({ onClose }) {
  const { t } = useWords();
  const { api, settings } = useKitchen();
  const saved = useSetting("deviceName");
  const [name, setName] = useState(saved);
  const save = useTask(async () => {
    settings.set({ deviceName: (await api.nameDevice(name)).name });
    onClose();
  });
  return (
    <FormDialog
      title={t("settings.deviceName")}
      task={save}
      isDirty={name !== saved}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t("fields.name")}
        hint={t("settings.deviceNameHint")}
        maxLength={LIMITS.deviceName}
        value={name}
        onChangeText={setName}
      />
    </FormDialog>
  );
}
