import { DAY } from "../constants/time.js";
import { BATCH_LAPSE_DAYS } from "./batches.js";

export const PREP_HISTORY_DAYS = 14;
const NOTICE_DAYS = 30;

// A spare day covers every time zone, since the server never knows a kitchen's date.
const utcDateBefore = (now, days) => new Date(now - (days + 1) * DAY).toISOString().slice(0, 10);

/** How far back each list of a tablet's copy reaches, as the least value of one field. */
export function retentionAt(now) {
  return {
    prep: { field: "date", least: utcDateBefore(now, PREP_HISTORY_DAYS) },
    batches: { field: "expiresOn", least: utcDateBefore(now, BATCH_LAPSE_DAYS) },
    notices: { field: "sentAt", least: now - NOTICE_DAYS * DAY },
  };
}
