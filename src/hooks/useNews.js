import { useMemo } from "react";
import { groupBy } from "../utils/collections.js";
import { useList } from "./useCopy.js";
import { useSetting } from "./useSetting.js";

/** The updates that wait on this device: one list for each recipe, oldest first. */
export function usePendingUpdates() {
  const updates = useList("updates");
  return useMemo(() => [...groupBy(updates, ({ recipeId }) => recipeId).values()], [updates]);
}

/** Recent notices, newest first. */
export function useNotices() {
  const notices = useList("notices");
  const readIds = useSetting("readNoticeIds");
  return useMemo(
    () =>
      notices
        .map((notice) => ({ ...notice, isUnread: !readIds.includes(notice.id) }))
        .sort((a, b) => b.sentAt - a.sentAt),
    [notices, readIds],
  );
}
