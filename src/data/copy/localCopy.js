import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import { finishAll } from "../../utils/finishAll.js";
import { reportFailure } from "../../utils/reportFailure.js";
import { COPY_PREFIX } from "../records.js";
import { openListFile } from "./listFile.js";
import { LIST_NAMES, LISTS } from "./lists.js";

const byList = (valueOf) =>
  Object.fromEntries(LIST_NAMES.map((name, at) => [name, valueOf(name, at)]));

const EMPTY_LIST = { items: new Map(), cursor: null };
const CLOSED = {
  locationId: null,
  isLoaded: false,
  syncedAt: null,
  lists: byList(() => EMPTY_LIST),
};

/** What a cook at the active location may see. Screens read it, and only sync writes it. */
export function createLocalCopy(records) {
  const store = createStore(() => CLOSED);
  const disk = new Mutex();
  const onDisk = (task) => disk.runExclusive(task).catch(reportFailure("store the local copy"));
  let openings = 0;

  /** Gives the handle through which sync changes the copy. It goes dead when another is opened. */
  async function open(locationId) {
    const opening = ++openings;
    const isOpen = () => opening === openings;
    store.setState({ ...CLOSED, locationId });
    if (!locationId) return null;

    const prefix = `${COPY_PREFIX}${locationId}/`;
    const syncedAtKey = `${prefix}syncedAt`;
    const files = byList((name) => openListFile(records, `${prefix}${name}/`, LISTS[name].buckets));
    const unreadable = reportFailure("read the local copy");
    const [times, ...loaded] = await disk.runExclusive(() =>
      Promise.all([
        records.read([syncedAtKey]).catch(unreadable),
        ...LIST_NAMES.map((name) => files[name].load().catch(unreadable)),
      ]),
    );
    if (!isOpen()) return null;
    const lists = byList((name, at) => loaded[at] ?? EMPTY_LIST);
    store.setState({ isLoaded: true, syncedAt: times?.[0] ?? null, lists });

    return {
      locationId,
      isOpen,
      list: (name) => store.getState().lists[name],

      update(changed, syncedAt) {
        if (!isOpen()) return undefined;
        const next = { ...store.getState().lists, ...changed };
        store.setState({ lists: next, ...(syncedAt && { syncedAt }) });
        return onDisk(async () => {
          // A whole sync also mends a list that could not be stored earlier.
          const names = syncedAt ? LIST_NAMES : Object.keys(changed);
          await finishAll(names.map((name) => files[name].save(next[name])));
          if (syncedAt) await records.write(syncedAtKey, syncedAt);
        });
      },
    };
  }

  /** Removes the stored copies of all other locations. */
  function keepOnly(locationIds) {
    const isKept = (key) => locationIds.some((id) => key.startsWith(COPY_PREFIX + id));
    return onDisk(async () => {
      await records.remove((await records.keysUnder(COPY_PREFIX)).filter((key) => !isKept(key)));
    });
  }

  return { store, open, keepOnly, stored: () => disk.waitForUnlock() };
}
