import { useTranslation } from "react-i18next";
import Screen from "../../components/layout/Screen.js";
import Waiting from "../../components/status/Waiting.js";

export default function WaitingScreen({ title, error, onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen title={title ?? t("tabs.Manage")}>
      <Waiting error={error} onRetry={onRetry} />
    </Screen>
  );
}
