import Row from "../../../components/layout/Row.js";
import Tag from "../../../components/Tag.js";
import { useWords } from "../../../hooks/useWords.js";
import { dotted } from "../../../utils/text.js";

export default function TemplateRow({ template: { name, items, weekdays }, isUsual, onPress }) {
  const { t } = useWords();
  const days = [...weekdays].sort().map((day) => t(`weekdays.${day}`).slice(0, 3));
  return (
    <Row
      icon="playlist-add-check"
      title={name}
      detail={dotted(t("templates.items", { count: items.length }), days.join(", "))}
      onPress={onPress}
    >
      {isUsual && <Tag kind="good">{t("templates.usual")}</Tag>}
    </Row>
  );
}
