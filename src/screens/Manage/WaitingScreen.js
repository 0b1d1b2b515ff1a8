import Screen from "../../components/layout/Screen.js";
import Waiting from "../../components/status/Waiting.js";
import { useWords } from "../../hooks/useWords.js";

export default function WaitingScreen({ title, error, onRetry }) {
  const { t } = useWords();
  return (
    <Screen title={title ?? t("tabs.Manage")}>
      <Waiting error={error} onRetry={onRetry} />
    </Screen>
  );
}
