import { useStore } from "zustand";
import { useKitchen, useOverlays } from "../../context/ServicesContext.js";
import { useIsOffline } from "../../hooks/useIsOffline.js";
import { useRefusedWrites } from "../../hooks/useOutbox.js";
import { useSyncSummary } from "../../hooks/useSyncSummary.js";
import { useWords } from "../../hooks/useWords.js";
import Note from "./Note.js";
import RefusedWritesDialog from "./RefusedWritesDialog.js";

function OfflineMarker() {
  const { t } = useWords();
  return <Note strip kind="neutral" text={`${t("sync.offline")} · ${useSyncSummary()}`} />;
}

export default function SyncStrip() {
  const { t } = useWords();
  const overlays = useOverlays();
  const isOffline = useIsOffline();
  const hasUnsaved = useStore(useKitchen().records.store, (records) => records.hasUnsaved);
  const refused = useRefusedWrites();
  return (
    <>
      {isOffline && <OfflineMarker />}
      {hasUnsaved && <Note strip kind="danger" text={t("sync.storageFull")} />}
      {refused.length > 0 && (
        <Note
          strip
          kind="danger"
          title={t("sync.refused", { count: refused.length })}
          action={t("common.review")}
          onAction={() => overlays.open(RefusedWritesDialog)}
        />
      )}
    </>
  );
}
