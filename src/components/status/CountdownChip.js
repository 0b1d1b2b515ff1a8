import { useNavigation, useRoute } from "@react-navigation/native";
import { useNextCountdown } from "../../hooks/useTimers.js";
import { useWords } from "../../hooks/useWords.js";
import HeaderButton from "../layout/HeaderButton.js";

/** Opens the timers over the current screen, so that Back finds the recipe as it was left. */
export default function CountdownChip() {
  const { t } = useWords();
  const navigation = useNavigation();
  const countdown = useNextCountdown();
  const isOnTimers = useRoute().name === "RunningTimers";
  if (!countdown || isOnTimers) return null;
  return (
    <HeaderButton
      icon="timer"
      text={countdown}
      label={`${t("timers.title")} ${countdown}`}
      onPress={() => navigation.navigate("RunningTimers")}
    />
  );
}
