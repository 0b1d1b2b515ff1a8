import { useState } from "react";
import PasswordField from "../../components/controls/PasswordField.js";
import FormDialog from "../../components/overlays/FormDialog.js";
import { useKitchen, useOverlays } from "../../context/ServicesContext.js";
import { useTask } from "../../hooks/useTask.js";
import { useWords } from "../../hooks/useWords.js";

export default function PasswordDialog({ onClose }) {
  const { t } = useWords();
  const { api } = useKitchen();
  const { toast } = useOverlays();
  const [currentPassword, setCurrentPassword] = useState("");
  const [newPassword, setNewPassword] = useState("");
  const save = useTask(async () => {
    await api.changePassword({ currentPassword, newPassword });
    toast(t("settings.passwordChanged"));
    onClose();
  });
  return (
    <FormDialog title={t("settings.changePassword")} task={save} onClose={onClose}>
      <PasswordField
        autoFocus
        label={t("settings.currentPassword")}
        value={currentPassword}
        onChangeText={setCurrentPassword}
      />
      <PasswordField
        isNew
        label={t("signIn.newPassword")}
        value={newPassword}
        onChangeText={setNewPassword}
      />
    </FormDialog>
  );
}
