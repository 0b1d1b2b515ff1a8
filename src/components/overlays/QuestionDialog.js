import { useOverlays } from "../../context/ServicesContext.js";
import { useWords } from "../../hooks/useWords.js";
import Button from "../controls/Button.js";
import Text from "../Text.js";
import Sheet from "./Sheet.js";

function QuestionDialog({ title, message, content, cancel, confirm, danger, answers, onClose }) {
  const { t } = useWords();
  const yesOrNo = [
    { title: cancel ?? t("common.cancel"), kind: "outlined", value: false },
    { title: confirm, kind: danger ? "danger" : "filled", value: true },
  ];
  const choices = answers ?? (confirm ? yesOrNo : [{ title: t("common.done") }]);
  const footer = choices.map(({ value, ...button }) => (
    <Button key={button.title} grow {...button} onPress={() => onClose(value)} />
  ));
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {Boolean(message) && <Text>{message}</Text>}
      {content}
    </Sheet>
  );
}

/**
 * The one dialog for every question. `await ask({title, message, confirm})` gives true on a yes.
 * With `answers` of `{title, kind, value}`, it gives the chosen value. With neither, it only tells.
 */
export function useAsk() {
  const overlays = useOverlays();
  return (question) => overlays.open(QuestionDialog, question);
}
