import { useIsOffline } from "../../hooks/useIsOffline.js";
import { useWords } from "../../hooks/useWords.js";
import Button from "../controls/Button.js";
import ErrorNote from "../status/ErrorNote.js";
import { useAsk } from "./QuestionDialog.js";
import Sheet from "./Sheet.js";

/** Gives a function that asks before typed text is thrown away. */
export function useConfirmDiscard() {
  const { t } = useWords();
  const ask = useAsk();
  return () =>
    ask({
      title: t("form.discardTitle"),
      message: t("form.discardMessage"),
      cancel: t("form.keepEditing"),
      confirm: t("form.discard"),
      danger: true,
    });
}

/** A dialog around a small form. `task` is the `useTask` that submits it. */
export default function FormDialog({
  title,
  task,
  submit,
  isDirty,
  worksOffline,
  extra,
  onClose,
  children,
}) {
  const { t } = useWords();
  const confirmDiscard = useConfirmDiscard();

  const cannotSave = useIsOffline() && !worksOffline;

  async function leave() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      <ErrorNote error={task.error ?? (cannotSave && { code: "offline" })} />
      {extra}
      <Button grow title={submit ?? t("common.save")} busy={task.isBusy} onPress={task.run} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={leave}>
      {children}
    </Sheet>
  );
}
