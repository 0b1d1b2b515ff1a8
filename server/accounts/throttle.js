import { MINUTE, SECOND } from "../../src/constants/time.js";
import { Refusal } from "../errors.js";
import { digest } from "./secrets.js";

const GUESS_WINDOW = 5 * MINUTE;
// A whole kitchen shares one address, and a stranger must not lock a cook out from afar.
export const GUESS_LIMITS = { accountAtAddress: 8, address: 200, account: 50 };

const REQUESTS_PER_MINUTE = 20_000;
const REQUESTS_PER_TALLY = 100;

function slowDown(until) {
  const retryAfter = Math.max(1, Math.ceil((until - Date.now()) / SECOND));
  return new Refusal(429, "throttled", `Too many tries. Wait ${retryAfter} seconds`, {
    retryAfter,
  });
}

/**
 * Runs one guess at a password or code, and gives its result. Only wrong guesses count, but each
 * is counted before it runs, so that a burst of them cannot slip under the limit together.
 */
export async function limitGuess(db, { email, address, onKnownDevice }, guess) {
  const keys = { accountAtAddress: `${email} ${address}`, address, account: email };
  // The kitchen's own devices are counted apart, so a guest on its Wi-Fi cannot lock them out.
  const count = (name, amount) =>
    db.tally(digest(`${onKnownDevice} ${name} ${keys[name]}`), amount, Date.now() + GUESS_WINDOW);
  const counted = [];
  const uncount = () => Promise.all(counted.map((name) => count(name, -1)));

  for (const name of Object.keys(keys)) {
    const tally = await count(name, 1);
    counted.push(name);
    if (tally.count > GUESS_LIMITS[name]) {
      await uncount();
      throw slowDown(tally.expiresAt);
    }
  }
  const result = await guess();
  if (result) await uncount();
  return result;
}

/** Limits each session's requests across processes, at the cost of one query in a hundred. */
export function createRequestLimiter(db, perMinute = REQUESTS_PER_MINUTE) {
  let sessions = new Map();
  let forgetAt = 0;

  return async function countRequest(sessionId) {
    const now = Date.now();
    if (now > forgetAt) [sessions, forgetAt] = [new Map(), now + MINUTE];
    if (!sessions.has(sessionId)) sessions.set(sessionId, { count: 0, blockedUntil: 0 });
    const seen = sessions.get(sessionId);
    if (now < seen.blockedUntil) throw slowDown(seen.blockedUntil);

    seen.count += 1;
    if (seen.count % REQUESTS_PER_TALLY !== 0) return;
    const tally = await db.tally(`requests ${sessionId}`, REQUESTS_PER_TALLY, now + MINUTE);
    if (tally.count >= perMinute) seen.blockedUntil = tally.expiresAt;
  };
}
