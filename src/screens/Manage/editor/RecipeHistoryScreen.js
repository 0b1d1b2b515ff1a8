import Button from "../../../components/controls/Button.js";
import Card from "../../../components/layout/Card.js";
import Screen from "../../../components/layout/Screen.js";
import Stack from "../../../components/layout/Stack.js";
import OptionPicker from "../../../components/overlays/OptionPicker.js";
import { useAsk } from "../../../components/overlays/QuestionDialog.js";
import ChangeList from "../../../components/recipes/ChangeList.js";
import ErrorNote from "../../../components/status/ErrorNote.js";
import Text from "../../../components/Text.js";
import { useKitchen, useOverlays } from "../../../context/ServicesContext.js";
import { changesWithin } from "../../../domain/changes.js";
import { dateAndTime } from "../../../domain/dates.js";
import { useRefresh, useServerPages } from "../../../hooks/useServerData.js";
import { useTask } from "../../../hooks/useTask.js";
import { useWords } from "../../../hooks/useWords.js";
import { dotted } from "../../../utils/text.js";
import CardList from "../reports/CardList.js";
import { useCatalog } from "../useCatalog.js";
import WaitingScreen from "../WaitingScreen.js";

const bylineOf = ({ authorName, createdAt }) => dotted(authorName, dateAndTime(createdAt));

export default function RecipeHistoryScreen({
  route: {
    params: { id },
  },
  navigation,
}) {
  const { t } = useWords();
  const { api } = useKitchen();
  const overlays = useOverlays();
  const ask = useAsk();
  const refresh = useRefresh();
  const catalog = useCatalog();
  const pages = useServerPages("recipeVersions", { id });
  const versions = pages.data;

  function differences(from, to) {
    const changes = from
      ? changesWithin(catalog.book.recipes, from.content, to.content)
      : [{ kind: "created" }];
    return changes.length > 0 ? (
      <ChangeList changes={changes} />
    ) : (
      <Text tone="muted">{t("history.same")}</Text>
    );
  }

  async function compare(one) {
    const options = versions
      .filter((other) => other !== one)
      .map((other) => ({
        id: other.version,
        title: t("history.version", { version: other.version }),
        detail: bylineOf(other),
      }));
    const [chosen] =
      (await overlays.open(OptionPicker, { title: t("history.compareWith"), options })) ?? [];
    if (!chosen) return;
    const [newer, older] = versions.filter(
      ({ version }) => version === chosen || version === one.version,
    );
    const title = t("history.between", { from: older.version, to: newer.version });
    ask({ title, content: differences(older, newer) });
  }

  const restore = useTask(async (old) => {
    const [current] = versions;
    const question = {
      title: t("history.restoreAsk", { version: old.version }),
      content: differences(current, old),
      confirm: t("history.restore"),
    };
    if (!(await ask(question))) return;
    const changeNote = t("history.restored", { version: old.version });
    await api.restoreRecipe(id, {
      version: current.version,
      restoreVersion: old.version,
      changeNote,
    });
    refresh("catalog");
    overlays.toast(changeNote);
    navigation.popTo("Tabs", { screen: "Manage" });
  });

  const renderCard = (entry, index) => (
    <Card role="group" aria-label={t("history.version", { version: entry.version })}>
      <Text size="heading">
        {dotted(
          t("history.version", { version: entry.version }),
          index === 0 && t("history.current"),
        )}
      </Text>
      <Text size="caption" tone="muted">
        {bylineOf(entry)}
      </Text>
      {entry.note !== "" && <Text bold>{entry.note}</Text>}
      {(entry.version === 1 || versions[index + 1]) && differences(versions[index + 1], entry)}
      <Stack wrap>
        {versions.length > 1 && (
          <Button kind="outlined" title={t("history.compare")} onPress={() => compare(entry)} />
        )}
        {index > 0 && (
          <Button
            kind="tonal"
            icon="restore"
            title={t("history.restore")}
            onPress={() => restore.run(entry)}
          />
        )}
      </Stack>
    </Card>
  );

  if (!catalog.book)
    return (
      <WaitingScreen title={t("history.title")} error={catalog.error} onRetry={catalog.reload} />
    );
  return (
    <Screen title={dotted(t("history.title"), versions?.[0].content.name)}>
      <ErrorNote strip error={restore.error} />
      <CardList pages={pages} renderCard={renderCard} />
    </Screen>
  );
}
