import { createStore } from "zustand/vanilla";
import { unique } from "../utils/collections.js";
import { reportFailure } from "../utils/reportFailure.js";
import { LISTS } from "./copy/lists.js";
import { createPuller } from "./copy/puller.js";
import { WRITE_KINDS } from "./outbox/kinds.js";

// A change to either can change who may be here.
const touchesAccounts = (lists) => lists.includes("staff") || lists.includes("locations");

/** Pulls changes and sends the outbox, one round at a time. */
export function createSync({ api, localCopy, outbox, crew, settings }) {
  const store = createStore(() => ({ isOffline: false, recipesReceived: 0 }));
  let opening = Promise.resolve(null);
  let wanted = null;
  let running = null;

  async function open(locationId) {
    const copy = await localCopy.open(locationId);
    const get = (path, params) =>
      api.pull(path, { locationId, ...params }, crew.tokenFor(locationId));
    const onProgress = (recipesReceived) => store.setState({ recipesReceived });
    return copy && createPuller({ copy, get, deviceId: settings.get().deviceId, onProgress });
  }

  async function hearPoll({ changed, clockOffset }) {
    if (clockOffset !== settings.get().clockOffset) settings.set({ clockOffset });
    if (touchesAccounts(changed)) await crew.refresh();
  }

  async function pull(puller, { everything, lists }) {
    if (everything) return puller.pullAll(hearPoll);
    if (touchesAccounts(lists)) await crew.refresh();
    return puller.pullLists(lists.filter((name) => name in LISTS));
  }

  async function round({ everything, lists }) {
    const puller = await opening;
    try {
      // Pulling comes first: a changed allergen must not wait behind a month of queued writes.
      if (puller)
        await pull(puller, { lists, everything: everything || store.getState().isOffline });
      else if (everything) await crew.refresh();

      const delivered = await outbox.send();
      if (delivered.length > 0) {
        await puller?.pullLists(unique(delivered.map(({ kind }) => WRITE_KINDS[kind].list)));
        await localCopy.stored();
        await outbox.remove(delivered);
      }
      store.setState({ isOffline: false, recipesReceived: 0 });
    } catch (error) {
      const lostAccess = error.status === 401 || error.status === 403;
      if (lostAccess) await crew.refresh().catch(reportFailure("check who is signed in"));
      else store.setState({ isOffline: true });
      if (!lostAccess && !error.isTemporary) reportFailure("sync")(error);
    }
  }

  async function runRounds() {
    while (wanted) {
      const asked = wanted;
      wanted = null;
      await round(asked);
    }
    running = null;
  }

  /** Syncs the named lists, or all. Resolves once a round that began after the call has ended. */
  function run(lists) {
    wanted = {
      everything: !lists || Boolean(wanted?.everything),
      lists: unique([...(wanted?.lists ?? []), ...(lists ?? [])]),
    };
    running ??= runRounds();
    return running;
  }

  return { store, run, moveTo: (locationId) => (opening = open(locationId)) };
}
