import { useWords } from "../../hooks/useWords.js";
import Waiting from "../status/Waiting.js";
import Sheet from "./Sheet.js";

/** Stands in for a sheet whose code is still on its way. */
export default function WaitingSheet({ error, onRetry, onClose }) {
  const { t } = useWords();
  return (
    <Sheet title={t("common.loading")} body="flush" onClose={onClose}>
      <Waiting rows={2} error={error} onRetry={onRetry} />
    </Sheet>
  );
}
