import { useTranslation } from "react-i18next";
import Stack from "../../components/layout/Stack.js";
import Progress from "../../components/status/Progress.js";
import Text from "../../components/Text.js";
import { completionOf } from "../../domain/prep.js";
import { dotted } from "../../utils/text.js";

export default function CompletionBar({ name, items, style }) {
  const { t } = useTranslation();
  const { done, total } = completionOf(items);
  const label = dotted(name, t("prep.count", { done, total }));
  return (
    <Stack gap="tight" style={style}>
      <Text bold size="caption">
        {label}
      </Text>
      <Progress label={label} value={done / total} />
    </Stack>
  );
}
