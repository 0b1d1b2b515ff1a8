import Progress from "../../components/status/Progress.js";
import { completionOf } from "../../domain/prep.js";
import { useWords } from "../../hooks/useWords.js";
import { dotted } from "../../utils/text.js";

export default function CompletionBar({ name, items, style }) {
  const { t } = useWords();
  const { done, total } = completionOf(items);
  return (
    <Progress
      label={dotted(name, t("prep.count", { done, total }))}
      value={done / total}
      style={style}
    />
  );
}
