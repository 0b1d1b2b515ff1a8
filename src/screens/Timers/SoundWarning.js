import { Linking } from "react-native";
import { useStore } from "zustand";
import Note from "../../components/status/Note.js";
import { useKitchen, useServices } from "../../context/ServicesContext.js";
import { useWords } from "../../hooks/useWords.js";

export default function SoundWarning() {
  const { t } = useWords();
  const { alarm } = useServices();
  const warning = useStore(useKitchen().timers.alarmState, (state) => state.warning);
  if (!warning) return null;
  const remedy = {
    soundBlocked: { action: t("timers.soundOn"), onAction: alarm.unlock },
    notificationsDenied: { action: t("settings.title"), onAction: () => Linking.openSettings() },
  }[warning];
  return <Note strip icon="volume-off" title={t(`soundWarnings.${warning}`)} {...remedy} />;
}
