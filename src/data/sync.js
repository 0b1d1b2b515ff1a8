import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import { unique } from "../utils/collections.js";
import { reportFailure } from "../utils/reportFailure.js";
import { clockOffsetFrom, isClockJump } from "./clock.js";
import { LIST_NAMES } from "./copy/lists.js";
import { createPuller } from "./copy/puller.js";
import { WRITE_KINDS } from "./outbox/kinds.js";

const isLostAccess = ({ status }) => status === 401 || status === 403;

/** Pulls changes and sends the outbox, one round at a time. */
export function createSync({ api, records, localCopy, outbox, crew, settings }) {
  const store = createStore(() => ({ isOffline: false, recipesReceived: 0 }));
  const turns = new Mutex();
  let opening = Promise.resolve(null);
  let nextRound = null;

  async function open(locationId) {
    const copy = await localCopy.open(locationId);
    if (!copy) return null;
    return createPuller({
      copy,
      get: (path, params) => api.pull(path, { locationId, ...params }, crew.tokenFor(locationId)),
      refreshAccounts: crew.refresh,
      deviceId: settings.get().deviceId,
      onProgress: (recipesReceived) => store.setState({ recipesReceived }),
    });
  }

  async function askWhatChanged(puller) {
    const askedAt = performance.now();
    const poll = await puller.poll();
    const known = settings.get().clockOffset;
    const clockOffset = clockOffsetFrom(poll.serverTime, performance.now() - askedAt, known);
    if (clockOffset !== known) settings.set({ clockOffset });
    if (isClockJump(clockOffset - known)) await outbox.correctTimes(clockOffset);
    return poll;
  }

  /** Lets delivered writes go once the copy shows them. */
  async function settle({ pullsAll }) {
    const delivered = outbox.store.getState().entries.filter((entry) => entry.delivered);
    if (delivered.length === 0) return;
    const changed = unique(delivered.map(({ kind }) => WRITE_KINDS[kind].list));
    await (await opening)?.pullLists(pullsAll ? LIST_NAMES : changed);
    await localCopy.stored();
    await outbox.remove(delivered);
  }

  /** While the server answers at all, a step that fails holds no other back. */
  async function exchange({ everything, lists }, onFailure) {
    const puller = await opening;
    const pullsAll = everything || store.getState().isOffline;
    let poll = null;
    try {
      if (puller && pullsAll) {
        poll = await askWhatChanged(puller);
        await puller.catchUp(poll);
      } else if (puller) await puller.pullLists(lists);
      else if (pullsAll) await crew.refresh();
    } catch (error) {
      onFailure(error);
      if (!poll && error.code === "offline") return;
    }

    // Pulling comes first and in between: a changed allergen must not wait behind a month of writes.
    for (let more = true; more;) {
      more = await outbox.send().catch(onFailure);
      await settle({ pullsAll: more }).catch(onFailure);
    }
  }

  async function round() {
    const wanted = nextRound;
    nextRound = null;
    const failures = [];
    const onFailure = (error) => void failures.push(error);
    await exchange(wanted, onFailure);
    if (failures.some(isLostAccess)) await crew.refresh().catch(onFailure);
    await records.retryUnsaved();

    // A server that refuses leaves the copy as stale as one that is silent, so both are marked.
    const outages = failures.filter((error) => !isLostAccess(error));
    outages.filter((error) => !error.isTemporary).forEach(reportFailure("sync"));
    store.setState({
      isOffline: outages.length > 0,
      ...(!outages.length && { recipesReceived: 0 }),
    });
  }

  /** Syncs the named lists, or all. Resolves once a round that began after the call has ended. */
  function run(lists) {
    nextRound = {
      everything: !lists || Boolean(nextRound?.everything),
      lists: unique([...(nextRound?.lists ?? []), ...(lists ?? [])]),
      ended: nextRound?.ended ?? turns.runExclusive(round),
    };
    return nextRound.ended;
  }

  return { store, run, moveTo: (locationId) => (opening = open(locationId)) };
}
