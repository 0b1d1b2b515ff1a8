import Button from "../../../components/controls/Button.js";
import List from "../../../components/layout/List.js";
import Row from "../../../components/layout/Row.js";
import Screen from "../../../components/layout/Screen.js";
import { useAsk } from "../../../components/overlays/QuestionDialog.js";
import ErrorNote from "../../../components/status/ErrorNote.js";
import Waiting from "../../../components/status/Waiting.js";
import Tag from "../../../components/Tag.js";
import Text from "../../../components/Text.js";
import { useKitchen } from "../../../context/ServicesContext.js";
import { dateAndTime } from "../../../domain/dates.js";
import { useServerData } from "../../../hooks/useServerData.js";
import { useSetting } from "../../../hooks/useSetting.js";
import { useTask } from "../../../hooks/useTask.js";
import { useWords } from "../../../hooks/useWords.js";
import { dotted } from "../../../utils/text.js";
import { useLocationName } from "../forms/useOptions.js";

export default function DevicesScreen() {
  const { t } = useWords();
  const { api } = useKitchen();
  const ask = useAsk();
  const locationName = useLocationName();
  const ownId = useSetting("deviceId");
  const { data, error, reload } = useServerData("devices");

  const signOut = useTask(async ({ id, name }) => {
    const question = {
      title: name || t("devices.unnamed"),
      message: t("devices.signOutText"),
      confirm: t("settings.signOut"),
      danger: true,
    };
    if (!(await ask(question))) return;
    await api.signOutDevice(id);
    await reload();
  });

  const renderItem = ({ item: device }) => (
    <Row
      icon="tablet-mac"
      title={device.name || t("devices.unnamed")}
      detail={dotted(
        locationName(device.locationId),
        device.lastSyncAt
          ? t("devices.lastSync", { time: dateAndTime(device.lastSyncAt) })
          : t("sync.never"),
      )}
      end={
        device.id !== ownId && (
          <Button
            kind="outlined"
            title={t("settings.signOut")}
            onPress={() => signOut.run(device)}
          />
        )
      }
    >
      <Text size="caption">{device.people.join(", ")}</Text>
      {device.id === ownId && <Tag kind="accent">{t("devices.own")}</Tag>}
    </Row>
  );

  return (
    <Screen title={t("devices.title")}>
      <ErrorNote strip error={signOut.error} />
      {data ? (
        <List data={data.items} renderItem={renderItem} />
      ) : (
        <Waiting error={error} onRetry={reload} />
      )}
    </Screen>
  );
}
