import { useStore } from "zustand";
import { useKitchen } from "../../context/ServicesContext.js";
import { useWords } from "../../hooks/useWords.js";
import Note from "./Note.js";
import Waiting from "./Waiting.js";

/** Shown in place of a list that this device has never fetched. */
export default function FirstSync() {
  const { t } = useWords();
  const { sync } = useKitchen();
  const { isOffline, recipesReceived } = useStore(sync.store);
  return (
    <>
      {recipesReceived > 0 && (
        <Note strip kind="info" icon="sync" text={t("sync.received", { total: recipesReceived })} />
      )}
      <Waiting error={isOffline && { code: "never_synced" }} onRetry={sync.run} />
    </>
  );
}
