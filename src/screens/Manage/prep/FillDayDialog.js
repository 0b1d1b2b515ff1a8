import { useState } from "react";
import Button from "../../../components/controls/Button.js";
import DateField from "../../../components/controls/DateField.js";
import Row from "../../../components/layout/Row.js";
import Stack from "../../../components/layout/Stack.js";
import { useAsk } from "../../../components/overlays/QuestionDialog.js";
import Sheet from "../../../components/overlays/Sheet.js";
import ErrorNote from "../../../components/status/ErrorNote.js";
import Waiting from "../../../components/status/Waiting.js";
import { useKitchen, useOverlays } from "../../../context/ServicesContext.js";
import { addDays, weekdayOf } from "../../../domain/dates.js";
import { useList } from "../../../hooks/useCopy.js";
import { useLocation } from "../../../hooks/useCrew.js";
import { useServerData } from "../../../hooks/useServerData.js";
import { useTask } from "../../../hooks/useTask.js";
import { useWords } from "../../../hooks/useWords.js";
import { pick } from "../../../utils/collections.js";
import TemplateDialog from "./TemplateDialog.js";
import TemplateRow from "./TemplateRow.js";

export default function FillDayDialog({ date, onClose }) {
  const { t } = useWords();
  const { api, sync } = useKitchen();
  const overlays = useOverlays();
  const ask = useAsk();
  const locationId = useLocation()?.id;
  const prep = useList("prep");
  const { data, error, reload } = useServerData("prepTemplates", locationId);
  // After a closed day, the last list is older than yesterday.
  const lastListed = prep
    .map((item) => item.date)
    .filter((day) => day < date)
    .sort()
    .at(-1);
  const [sourceDate, setSourceDate] = useState(lastListed ?? addDays(date, -1));
  const suitsDay = (template) => template.weekdays.includes(weekdayOf(date));

  const fill = useTask(async (source) => {
    const { added, unavailable } = await api.fillPrepDay({ locationId, date, source });
    await sync.run(["prep"]);
    onClose();
    const title = added > 0 ? t("prep.added", { count: added }) : t("prep.nothingToAdd");
    if (unavailable.length === 0) return overlays.toast(title);
    const message = t("prep.unavailable", { names: unavailable.join(", ") });
    return ask({ title, message });
  });

  function startTemplate() {
    const items = prep
      .filter((item) => item.date === date)
      .map((item) => pick(item, ["recipeId", "targetQty", "assigneeId"]));
    overlays.open(TemplateDialog, {
      template: { weekdays: [weekdayOf(date)], ...(items.length > 0 && { items }) },
    });
  }

  return (
    <Sheet title={t("prep.fill")} body="flush" onClose={onClose}>
      <ErrorNote strip error={fill.error} />
      {!data && <Waiting rows={1} error={error} onRetry={reload} />}
      {[...(data?.items ?? [])]
        .sort((a, b) => suitsDay(b) - suitsDay(a))
        .map((template) => (
          <TemplateRow
            key={template.id}
            template={template}
            isUsual={suitsDay(template)}
            onPress={() => fill.run({ kind: "template", templateId: template.id })}
          />
        ))}
      <Row
        icon="add"
        title={t("templates.new")}
        detail={t("templates.fromDay")}
        onPress={startTemplate}
      />
      <Stack padded>
        <DateField label={t("prep.fromDay")} value={sourceDate} onChange={setSourceDate} />
        <Stack wrap>
          <Button
            grow
            kind="tonal"
            title={t("prep.carry")}
            onPress={() => fill.run({ kind: "unfinished", date: sourceDate })}
          />
          <Button
            grow
            kind="tonal"
            title={t("prep.copy")}
            onPress={() => fill.run({ kind: "day", date: sourceDate })}
          />
        </Stack>
      </Stack>
    </Sheet>
  );
}
