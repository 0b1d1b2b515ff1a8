import { useNavigation } from "@react-navigation/native";
import SwitchRow from "../../components/controls/SwitchRow.js";
import Avatar from "../../components/crew/Avatar.js";
import LanguageField from "../../components/crew/LanguageField.js";
import SetPinDialog from "../../components/crew/SetPinDialog.js";
import { useUnlocked } from "../../components/crew/useUnlocked.js";
import Row from "../../components/layout/Row.js";
import Stack from "../../components/layout/Stack.js";
import { useAsk } from "../../components/overlays/QuestionDialog.js";
import Sheet from "../../components/overlays/Sheet.js";
import { useKitchen, useOverlays } from "../../context/ServicesContext.js";
import { labelSize } from "../../domain/labels/stock.js";
import { useCrew, useHasRole, useIsShared, useLocation, usePerson } from "../../hooks/useCrew.js";
import { useIsOffline } from "../../hooks/useIsOffline.js";
import { useSetting } from "../../hooks/useSetting.js";
import { useSyncSummary } from "../../hooks/useSyncSummary.js";
import { useWords } from "../../hooks/useWords.js";
import { dotted } from "../../utils/text.js";
import PrinterDialog from "../Labels/PrinterDialog.js";
import DeviceNameDialog from "./DeviceNameDialog.js";
import PasswordDialog from "./PasswordDialog.js";

export default function SettingsPanel({ onClose }) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { crew, settings, sync, timers } = useKitchen();
  const overlays = useOverlays();
  const ask = useAsk();
  const unlocked = useUnlocked();
  const person = usePerson();
  const location = useLocation();
  const isShared = useIsShared();
  const isOffline = useIsOffline();
  const isAlone = useCrew(({ people }) => people.length === 1);
  const isManager = useHasRole("manager");
  const printer = useSetting("printer");
  const deviceName = useSetting("deviceName");
  const syncSummary = useSyncSummary();
  const opens = (Dialog) => () => overlays.open(Dialog);
  if (!person) return null;

  async function testAlarm() {
    timers.alarmState.setState({ isTesting: true });
    await ask({
      title: t("settings.testAlarm"),
      message: t("settings.testAlarmText"),
      answers: [{ title: t("settings.stopAlarm") }],
    });
    timers.alarmState.setState({ isTesting: false });
  }

  async function signOut() {
    const message = t(isOffline ? "settings.signOutOffline" : "settings.signOutText");
    if (
      await ask({
        title: t("settings.signOutAsk"),
        message,
        confirm: t("settings.signOut"),
        danger: true,
      })
    )
      crew.signOut();
  }

  return (
    <Sheet kind="panel" body="flush" title={t("settings.title")} onClose={onClose}>
      <Row
        start={<Avatar name={person.displayName} />}
        title={person.displayName}
        detail={t(`roles.${person.role}`)}
      />
      <Stack padded>
        <LanguageField onChange={crew.setLanguage} />
      </Stack>
      {person.locations.length > 1 && (
        <Row
          icon="storefront"
          title={t("settings.switchLocation")}
          detail={location?.name}
          onPress={() => navigate("Locations")}
        />
      )}
      <Row
        icon="print"
        title={t("printer.title")}
        detail={dotted(printer.host, labelSize(printer.size).title)}
        onPress={opens(PrinterDialog)}
      />
      <Row icon="volume-up" title={t("settings.testAlarm")} onPress={testAlarm} />
      <Row icon="sync" title={t("settings.syncNow")} detail={syncSummary} onPress={sync.run} />
      <Row
        icon="tablet-mac"
        title={t("settings.deviceName")}
        detail={deviceName || t("devices.unnamed")}
        onPress={opens(DeviceNameDialog)}
      />
      {isManager && isAlone && (
        <SwitchRow
          icon="groups"
          title={t("settings.shared")}
          detail={t("settings.sharedText")}
          value={isShared}
          onChange={unlocked((shared) => settings.set({ shared }))}
        />
      )}
      {isShared && (
        <Row
          icon="dialpad"
          title={t(person.hasPin ? "crew.changePin" : "crew.choosePin")}
          onPress={unlocked(opens(SetPinDialog))}
        />
      )}
      <Row icon="key" title={t("settings.changePassword")} onPress={opens(PasswordDialog)} />
      <Row icon="logout" title={t("settings.signOut")} onPress={signOut} />
    </Sheet>
  );
}
