import { useKitchen } from "../../context/ServicesContext.js";
import { dateAndTime } from "../../domain/dates.js";
import { useRefusedWrites } from "../../hooks/useOutbox.js";
import { useWords } from "../../hooks/useWords.js";
import Button from "../controls/Button.js";
import Card from "../layout/Card.js";
import Stack from "../layout/Stack.js";
import Sheet from "../overlays/Sheet.js";
import Text from "../Text.js";

export default function RefusedWritesDialog({ onClose }) {
  const { t, error } = useWords();
  const { outbox, sync } = useKitchen();
  const refused = useRefusedWrites();

  async function settle(change) {
    if (refused.length === 1) onClose();
    await change;
    sync.run([]);
  }

  return (
    <Sheet title={t("sync.refused", { count: refused.length })} onClose={onClose}>
      {refused.map((entry) => (
        <Card key={entry.id}>
          <Text bold>{t(`writes.${entry.kind}`, { subject: entry.subject })}</Text>
          <Text tone="muted">{`${dateAndTime(entry.at)} · ${error({ code: entry.refusal })}`}</Text>
          <Stack wrap>
            <Button
              grow
              kind="outlined"
              title={t("common.retry")}
              onPress={() => settle(outbox.retry(entry.id))}
            />
            <Button
              grow
              kind="tonal"
              title={t("form.discard")}
              onPress={() => settle(outbox.remove([entry]))}
            />
          </Stack>
        </Card>
      ))}
    </Sheet>
  );
}
