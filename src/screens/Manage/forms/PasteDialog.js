import { useState } from "react";
import TextField from "../../../components/controls/TextField.js";
import FormDialog from "../../../components/overlays/FormDialog.js";
import { useWords } from "../../../hooks/useWords.js";

/** Closes with the pasted text. */
export default function PasteDialog({ title, hint, onClose }) {
  const { t } = useWords();
  const [text, setText] = useState("");
  return (
    <FormDialog
      worksOffline
      title={title}
      submit={t("common.continue")}
      task={{ run: () => onClose(text) }}
      isDirty={text !== ""}
      onClose={onClose}
    >
      <TextField
        autoFocus
        multiline
        autoCorrect={false}
        label={t("form.pasteHere")}
        hint={hint}
        value={text}
        onChangeText={setText}
      />
    </FormDialog>
  );
}
