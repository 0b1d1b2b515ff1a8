import { useEffect } from "react";
import Sheet from "../../components/overlays/Sheet.js";
import { useKitchen } from "../../context/ServicesContext.js";
import { useLocation } from "../../hooks/useCrew.js";
import { usePendingUpdates } from "../../hooks/useNews.js";
import { useSettling } from "../../hooks/useSettling.js";
import { useWords } from "../../hooks/useWords.js";
import UpdateCard from "./UpdateCard.js";

// The rest move up as these are acknowledged.
const SHOWN_AT_ONCE = 20;

/** Every waiting update, or with `recipeId` only that recipe's. */
export default function UpdatesDialog({ recipeId, onClose }) {
  const { t } = useWords();
  const { actions } = useKitchen();
  const location = useLocation();
  const pending = usePendingUpdates().filter(
    ([update]) => !recipeId || update.recipeId === recipeId,
  );
  const [isSettling, acknowledge] = useSettling(
    (updates) => actions.acknowledge(location.id, updates),
    { atFirst: true },
  );

  useEffect(() => {
    if (pending.length === 0) onClose();
  }, [pending.length, onClose]);

  return (
    <Sheet title={t("updates.count", { count: pending.length })} onClose={onClose}>
      {pending.slice(0, SHOWN_AT_ONCE).map((updates) => (
        <UpdateCard
          key={updates.at(-1).id}
          updates={updates}
          resting={isSettling}
          onAcknowledge={() => acknowledge(updates)}
        />
      ))}
    </Sheet>
  );
}
