import { useTranslation } from "react-i18next";
import Progress from "../../components/status/Progress.js";
import { completionOf } from "../../domain/prep.js";
import { dotted } from "../../utils/text.js";

export default function CompletionBar({ name, items, style }) {
  const { t } = useTranslation();
  const { done, total } = completionOf(items);
  return (
    <Progress
      label={dotted(name, t("prep.count", { done, total }))}
      value={done / total}
      style={style}
    />
  );
}
