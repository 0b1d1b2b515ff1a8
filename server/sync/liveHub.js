import { worksAt } from "../../src/domain/access.js";
import { unique } from "../../src/utils/collections.js";
import { findCaller } from "../accounts/sessions.js";

export const CLOSE_SIGNED_OUT = 4401;
export const CLOSE_TRY_AGAIN = 1013;

/** Tells this process's open tablets that something changed, whichever process changed it. */
export async function openLiveHub(store, log) {
  const byOrganization = new Map();

  const tell = (socket, lists) => socket.send(JSON.stringify({ type: "changed", lists }));

  async function verify({ socket, tokenHash, locationId }) {
    try {
      const caller = await findCaller(store.db, { tokenHash });
      if (caller && worksAt(caller.user, locationId)) return true;
      socket.close(CLOSE_SIGNED_OUT);
    } catch (error) {
      log.warn({ err: error }, "Could not check a socket's session");
      socket.close(CLOSE_TRY_AGAIN);
    }
    return false;
  }

  function hear({ orgId, changes }) {
    const touchesAccess = changes.some(({ list }) => list === "staff");
    byOrganization.get(orgId)?.forEach(async (tablet) => {
      const near = changes.filter(({ locationId }) =>
        [null, tablet.locationId].includes(locationId),
      );
      if (near.length === 0 || (touchesAccess && !(await verify(tablet)))) return;
      tell(tablet.socket, unique(near.map(({ list }) => list)));
    });
  }

  // Messages may have been missed. A tablet that connects again is checked again, and pulls.
  function closeAll() {
    for (const tablets of byOrganization.values()) {
      tablets.forEach(({ socket }) => socket.close(CLOSE_TRY_AGAIN));
    }
  }

  return {
    close: await store.subscribe(hear, closeAll),

    async join(orgId, tablet) {
      if (tablet.socket.readyState !== tablet.socket.OPEN) return;
      if (!byOrganization.has(orgId)) byOrganization.set(orgId, new Set());
      // Joining before the check leaves no moment in which a deactivation goes unheard.
      byOrganization.get(orgId).add(tablet);
      tablet.socket.once("close", () => byOrganization.get(orgId).delete(tablet));
      if (await verify(tablet)) tablet.socket.send(JSON.stringify({ type: "ready" }));
    },
  };
}
