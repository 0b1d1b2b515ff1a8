// AsyncStorage with Android's two limits, and the multiSet of iOS, which can stop halfway.
const READ_WINDOW_BYTES = 2 * 1024 * 1024;

export const disk = { rows: new Map(), capacity: Infinity };

async function getItem(key) {
  const value = disk.rows.get(key) ?? null;
  if (Buffer.byteLength(value ?? "") > READ_WINDOW_BYTES) throw new Error("Row too big to fit");
  return value;
}

async function setItem(key, value) {
  const used = [...disk.rows.values(), value].reduce((sum, row) => sum + row.length, 0);
  if (used > disk.capacity) throw new Error("database or disk is full");
  disk.rows.set(key, value);
}

const removeItem = async (key) => disk.rows.delete(key);

async function inTurn(items, act) {
  if (items.length === 0) throw new Error("Expected a non-empty array");
  for (const item of items) await act(item);
}

export default {
  getItem,
  setItem,
  removeItem,
  getAllKeys: async () => [...disk.rows.keys()],
  multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
  multiSet: (entries) => inTurn(entries, (entry) => setItem(...entry)),
  multiRemove: (keys) => inTurn(keys, removeItem),
};
