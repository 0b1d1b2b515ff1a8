import Card from "../../../components/layout/Card.js";
import Screen from "../../../components/layout/Screen.js";
import ChangeList from "../../../components/recipes/ChangeList.js";
import EmptyState from "../../../components/status/EmptyState.js";
import Note from "../../../components/status/Note.js";
import Text from "../../../components/Text.js";
import { dateAndTime } from "../../../domain/dates.js";
import { useServerPages } from "../../../hooks/useServerData.js";
import { useWords } from "../../../hooks/useWords.js";
import { dotted } from "../../../utils/text.js";
import { useLocationName } from "../forms/useOptions.js";
import CardList from "./CardList.js";

function LocationProgress({ locationId, acknowledged, waiting }) {
  const { t } = useWords();
  const name = useLocationName()(locationId);
  const deviceOf = ({ deviceName }) => deviceName || t("devices.unnamed");
  const lines = [
    ...acknowledged.map((entry) =>
      dotted(deviceOf(entry), entry.userName, dateAndTime(entry.ackAt)),
    ),
    ...waiting.map((entry) =>
      t("acknowledgements.waiting", { device: deviceOf(entry), people: entry.people.join(", ") }),
    ),
  ];
  const isSeen = acknowledged.length > 0;
  return (
    <Note
      kind={isSeen && waiting.length === 0 ? "good" : "warning"}
      title={dotted(name, !isSeen && t("acknowledgements.nobody"))}
      text={lines.join("\n")}
    />
  );
}

const renderCard = (update) => (
  <Card>
    <Text size="heading">{update.recipeName}</Text>
    <Text size="caption" tone="muted">
      {dotted(dateAndTime(update.createdAt), update.note)}
    </Text>
    <ChangeList changes={update.changes} />
    {update.locations.map((progress) => (
      <LocationProgress key={progress.locationId} {...progress} />
    ))}
  </Card>
);

export default function AcknowledgementsScreen() {
  const { t } = useWords();
  const empty = (
    <EmptyState
      icon="fact-check"
      title={t("acknowledgements.empty")}
      text={t("acknowledgements.emptyText")}
    />
  );
  return (
    <Screen title={t("acknowledgements.title")}>
      <CardList pages={useServerPages("updateReport")} renderCard={renderCard} empty={empty} />
    </Screen>
  );
}
