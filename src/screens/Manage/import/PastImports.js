import Button from "../../../components/controls/Button.js";
import Row from "../../../components/layout/Row.js";
import Section from "../../../components/layout/Section.js";
import { useAsk } from "../../../components/overlays/QuestionDialog.js";
import ErrorNote from "../../../components/status/ErrorNote.js";
import Text from "../../../components/Text.js";
import { useKitchen } from "../../../context/ServicesContext.js";
import { dateAndTime } from "../../../domain/dates.js";
import { useRefresh, useServerData } from "../../../hooks/useServerData.js";
import { useTask } from "../../../hooks/useTask.js";
import { useWords } from "../../../hooks/useWords.js";
import { dotted } from "../../../utils/text.js";

export default function PastImports() {
  const { t } = useWords();
  const { api } = useKitchen();
  const ask = useAsk();
  const refresh = useRefresh();
  const imports = useServerData("imports").data?.items ?? [];

  const undo = useTask(async (id) => {
    if (
      !(await ask({
        title: t("import.undoAsk"),
        message: t("import.undoText"),
        confirm: t("common.undo"),
        danger: true,
      }))
    )
      return;
    const { skipped } = await api.undoImport(id, { changeNote: t("import.undone") });
    await refresh("imports", "catalog");
    if (skipped.length === 0) return;
    const message = skipped
      .map(({ name, reason }) => t(`undoReasons.${reason}`, { name }))
      .join("\n");
    ask({ title: t("import.leftAlone"), message });
  });

  if (imports.length === 0) return null;
  return (
    <Section title={t("import.past")}>
      <ErrorNote error={undo.error} />
      {imports.map(({ id, status, fileNames, createdAt, created, updated }) => (
        <Row
          flush
          key={id}
          title={
            fileNames.length === 1 ? fileNames[0] : t("import.files", { count: fileNames.length })
          }
          detail={dotted(dateAndTime(createdAt), t("import.outcome", { created, updated }))}
          end={
            status === "done" ? (
              <Button
                kind="outlined"
                title={t("common.undo")}
                busy={undo.isBusy}
                onPress={() => undo.run(id)}
              />
            ) : (
              <Text tone="muted">{t("import.undone")}</Text>
            )
          }
        />
      ))}
    </Section>
  );
}
