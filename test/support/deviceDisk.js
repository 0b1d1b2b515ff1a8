// Android's AsyncStorage holds 6 MB by default, and cannot read back a value of over 2 MB.
const CAPACITY_BYTES = 6 * 2 ** 20;
const READ_WINDOW_BYTES = 2 * 2 ** 20;

/**
 * A device's storage. Values are written one at a time, as on iOS, so `beforeWrite(key)` can fail
 * or hang midway through a call. Each `connect()` is one launch of the app, or one browser tab.
 */
export function createDisk() {
  const listeners = new Map();
  const disk = {
    rows: new Map(),
    capacity: CAPACITY_BYTES,
    beforeRead: null,
    beforeWrite: null,
    keysLike: (pattern) => [...disk.rows.keys()].filter((key) => pattern.test(key)),
    usedBytes: () => [...disk.rows.values()].reduce((sum, row) => sum + Buffer.byteLength(row), 0),
  };
  const bytesAt = (key) => Buffer.byteLength(disk.rows.get(key) ?? "");

  function read(key) {
    disk.beforeRead?.(key);
    if (bytesAt(key) > READ_WINDOW_BYTES) throw new Error("Row too big to fit into CursorWindow");
    return disk.rows.get(key) ?? null;
  }

  async function write(key, text) {
    await disk.beforeWrite?.(key);
    const needed = disk.usedBytes() - bytesAt(key) + Buffer.byteLength(text);
    if (needed > disk.capacity) throw new Error("database or disk is full");
    disk.rows.set(key, text);
  }

  function connect() {
    const tab = Symbol("tab");
    return {
      keys: async () => [...disk.rows.keys()],
      getMany: async (keys) => keys.map(read),
      removeMany: async (keys) => keys.forEach((key) => disk.rows.delete(key)),
      async setMany(pairs) {
        for (const pair of pairs) await write(...pair);
        listeners.forEach(
          (owner, listener) => owner !== tab && listener(pairs.map(([key]) => key)),
        );
      },
      onWrittenElsewhere(listener) {
        listeners.set(listener, tab);
        return () => listeners.delete(listener);
      },
    };
  }

  return Object.assign(disk, { connect });
}
