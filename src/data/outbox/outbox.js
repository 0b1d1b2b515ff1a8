import { createStore } from "zustand/vanilla";
import { reportFailure } from "../../utils/reportFailure.js";
import { WRITE_KINDS } from "./kinds.js";

const PREFIX = "outbox/";
const keyOf = ({ id }) => PREFIX + id;

export const isWaiting = (entry) => !entry.delivered && !entry.refusal;

/**
 * Writes on their way to the server, each under a key of its own. A delivered entry stays until
 * its list has been pulled, so that a tick never flickers. The server stores a repeat once.
 */
export function createOutbox({ records, api, crew }) {
  const store = createStore(() => ({ entries: [] }));
  const all = () => store.getState().entries;

  function amend(id, values) {
    const entries = all().map((entry) => (entry.id === id ? { ...entry, ...values } : entry));
    store.setState({ entries });
    const amended = entries.find((entry) => entry.id === id);
    return amended && records.keep(keyOf(amended), amended);
  }

  async function remove(unwanted) {
    const ids = new Set(unwanted.map(({ id }) => id));
    store.setState({ entries: all().filter(({ id }) => !ids.has(id)) });
    await records.remove(unwanted.map(keyOf)).catch(reportFailure("tidy the outbox"));
  }

  /** Says whether the entry is dealt with. Throws when no other would get through either. */
  async function deliver(entry) {
    const token = crew.tokenFor(entry.locationId);
    if (!token) return false;
    try {
      await api.push(...WRITE_KINDS[entry.kind].request(entry), token);
      await amend(entry.id, { delivered: true });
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

    async load() {
      const entries = (await records.read(await records.keysUnder(PREFIX))).filter(Boolean);
      store.setState({ entries: entries.sort((a, b) => a.position - b.position) });
    },

    add(fields) {
      const entry = { ...fields, position: (all().at(-1)?.position ?? 0) + 1 };
      store.setState({ entries: [...all(), entry] });
      return records.keep(keyOf(entry), entry);
    },

    /** Sends what waits, in order, and gives every entry that the server now has. */
    async send() {
      const held = new Set();
      for (const entry of all().filter(isWaiting)) {
        const mustWait = held.has(WRITE_KINDS[entry.kind].dependsOn?.(entry));
        if (mustWait || !(await deliver(entry))) held.add(entry.id);
      }
      return all().filter((entry) => entry.delivered);
    },
  };
}
