import { useNavigation } from "@react-navigation/native";
import { useNextCountdown } from "../../hooks/useTimers.js";
import { useWords } from "../../hooks/useWords.js";
import HeaderButton from "../layout/HeaderButton.js";

/** Opens the timers over the current screen, so that Back finds the recipe as it was left. */
export default function CountdownChip() {
  const { t } = useWords();
  const navigation = useNavigation();
  const countdown = useNextCountdown();
  if (!countdown) return null;
  return (
    <HeaderButton
      icon="timer"
      text={countdown}
      label={`${t("timers.title")} ${countdown}`}
      onPress={() => navigation.navigate("RunningTimers")}
    />
  );
}
