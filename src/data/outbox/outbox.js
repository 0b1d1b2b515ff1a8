import { createStore } from "zustand/vanilla";
import { indexById } from "../../utils/collections.js";
import { reportFailure } from "../../utils/reportFailure.js";
import { clockSkew, isClockJump } from "../clock.js";
import { isUsable, WRITE_KINDS } from "./kinds.js";

const PREFIX = "outbox/";
const SENT_AT_ONCE = 100;
const keyOf = ({ id }) => PREFIX + id;

export const isWaiting = (entry) => !entry.delivered && !entry.refusal;

/**
 * Writes on their way to the server, each under a key of its own. A delivered entry stays until
 * its list has been pulled, so that a tick never flickers. The server stores a repeat once.
 */
export function createOutbox({ records, api, crew }) {
  const store = createStore(() => ({ entries: [] }));
  const all = () => store.getState().entries;

  function show(id, values) {
    const entries = all().map((entry) => (entry.id === id ? { ...entry, ...values } : entry));
    store.setState({ entries });
  }

  function amend(id, values) {
    show(id, values);
    const amended = all().find((entry) => entry.id === id);
    return amended && records.keep(keyOf(amended), amended);
  }

  async function takeIn(keys) {
    const stored = (await records.read(keys)).filter(isUsable);
    const entries = [...indexById([...stored, ...all()]).values()];
    store.setState({ entries: entries.sort((a, b) => a.position - b.position) });
  }

  async function remove(unwanted) {
    const ids = new Set(unwanted.map(({ id }) => id));
    store.setState({ entries: all().filter(({ id }) => !ids.has(id)) });
    await records.discard(unwanted.map(keyOf)).catch(reportFailure("tidy the outbox"));
  }

  /** Says whether the entry is dealt with. Throws when no other would get through either. */
  async function deliver(entry) {
    const token = crew.tokenFor(entry.locationId);
    if (!token) return false;
    try {
      await api.push(...WRITE_KINDS[entry.kind].request(entry), token);
      show(entry.id, { delivered: true });
    } catch (error) {
      if (error.code === "server_error") return false;
      if (error.isTemporary !== false) throw error;
      // If it was the uploader who lost access, somebody else may still bring the write in.
      if (error.status === 403 || error.status === 404) await crew.refresh();
      if (crew.tokenFor(entry.locationId) !== token) return deliver(entry);
      await amend(entry.id, { refusal: error.code });
    }
    return true;
  }

  return {
    store,
    remove,
    retry: (id) => amend(id, { refusal: null }),
    load: async () => takeIn(await records.keysUnder(PREFIX)),

    /** The tab that queued a write may be closed before the connection is back. */
    followOtherTabs: () =>
      records.onWrittenElsewhere(PREFIX, (keys) =>
        takeIn(keys).catch(reportFailure("read the outbox")),
      ),

    add(fields) {
      const entry = { ...fields, position: (all().at(-1)?.position ?? 0) + 1 };
      store.setState({ entries: [...all(), entry] });
      return records.keep(keyOf(entry), entry);
    },

    /** A new offset holds for each action since which the clock has run undisturbed. */
    async correctTimes(clockOffset) {
      let latest = 0;
      for (const { id, at, clock } of all().filter(isWaiting)) {
        const isCovered = clock && !isClockJump(clockSkew() - clock.skew);
        latest = Math.max(latest + 1, isCovered ? clock.time + clockOffset : at);
        if (isCovered) await amend(id, { at: latest });
      }
    },

    /** Sends some of what waits, in order, and says whether there is more to send. */
    async send() {
      const held = new Set();
      let sent = 0;
      for (const entry of all().filter(isWaiting)) {
        if (sent === SENT_AT_ONCE) return true;
        const mustWait = held.has(WRITE_KINDS[entry.kind].dependsOn?.(entry));
        if (mustWait || !(await deliver(entry))) held.add(entry.id);
        else sent += 1;
      }
      return false;
    },
  };
}
