const PREFIX = "draft/";
const keyOf = (userId, name) => `${PREFIX}${userId}/${name}`;

/** Unsaved recipes, which outlive a reload or somebody else taking the tablet over. */
export function createDrafts(records) {
  return {
    read: (userId, name) => records.readKept(keyOf(userId, name)),

    /** Null discards the draft. */
    keep: (userId, name, draft) => records.keep(keyOf(userId, name), draft),

    async keepOnly(userIds) {
      const isKept = (key) => userIds.some((id) => key.startsWith(keyOf(id, "")));
      await records.discard((await records.keysUnder(PREFIX)).filter((key) => !isKept(key)));
    },
  };
}
