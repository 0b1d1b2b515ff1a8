import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useStore } from "zustand";
import Note from "../../components/status/Note.js";
import { useOverlays } from "../../context/ServicesContext.js";
import { usePendingUpdates } from "../../hooks/useNews.js";
import { useWords } from "../../hooks/useWords.js";
import UpdatesDialog from "./UpdatesDialog.js";

/** Home's count of waiting updates. Their dialog opens by itself on each visit, and for each new one. */
export default function UpdatesPrompt() {
  const { t } = useWords();
  const overlays = useOverlays();
  const pending = usePendingUpdates();
  const isFocused = useIsFocused();
  const topmost = useStore(overlays.store, ({ stack }) => stack.at(-1)?.Component);
  const shownIds = useRef(new Set());

  useEffect(() => {
    const unshown = pending.flat().filter(({ id }) => !shownIds.current.has(id));
    if (!isFocused) shownIds.current.clear();
    // It waits for any other sheet to close, and never interrupts a label.
    else if (unshown.length > 0 && [undefined, UpdatesDialog].includes(topmost)) {
      unshown.forEach(({ id }) => shownIds.current.add(id));
      overlays.open(UpdatesDialog);
    }
  }, [pending, isFocused, topmost, overlays]);

  if (pending.length === 0) return null;
  return (
    <Note
      icon="notifications-active"
      lines={2}
      title={t("updates.count", { count: pending.length })}
      text={pending.map(([{ recipeName }]) => recipeName).join(", ")}
      action={t("common.review")}
      onAction={() => overlays.open(UpdatesDialog)}
    />
  );
}
