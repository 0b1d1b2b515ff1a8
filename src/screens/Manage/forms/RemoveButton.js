import Button from "../../../components/controls/Button.js";
import { useAsk } from "../../../components/overlays/QuestionDialog.js";
import ErrorNote from "../../../components/status/ErrorNote.js";
import { useTask } from "../../../hooks/useTask.js";
import { useWords } from "../../../hooks/useWords.js";

export default function RemoveButton({ name, onRemove }) {
  const { t } = useWords();
  const ask = useAsk();
  const task = useTask(async () => {
    const question = {
      title: t("common.removeAsk", { name }),
      confirm: t("common.remove"),
      danger: true,
    };
    if (await ask(question)) await onRemove();
  });
  return (
    <>
      <ErrorNote error={task.error} />
      <Button
        grow
        kind="outlined"
        icon="delete"
        title={t("common.remove")}
        busy={task.isBusy}
        onPress={task.run}
      />
    </>
  );
}
