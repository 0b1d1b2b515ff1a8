import { invalid, Refusal, signedOut } from "../errors.js";
import { endSessions } from "./endSessions.js";
import { digestCode, hashNewPassword, passwordMatches } from "./secrets.js";
import { openSession } from "./sessions.js";
import { limitGuess } from "./throttle.js";
import { setPassword } from "./users.js";

/** The usable account that a secret opens, or null. Every failure looks the same. */
async function findByGuess(db, { email, address, deviceId }, isRight) {
  const row = await db.users.first({ email });
  const device = row && deviceId && (await db.devices.first({ orgId: row.orgId, id: deviceId }));
  return limitGuess(db, { email, address, onKnownDevice: Boolean(device) }, async () => {
    if (!(await isRight(row)) || !row.active) return null;
    return (await db.organizations.get(row.orgId)).suspended ? null : row;
  });
}

export async function signIn({ store, write }, attempt) {
  const isRight = (row) => passwordMatches(row?.passwordHash, attempt.password);
  const found = await findByGuess(store.db, attempt, isRight);
  if (!found) throw signedOut();

  return write(found, async (change) => {
    // The hash ran outside the lock, and the account may have changed meanwhile.
    const { id, passwordHash } = found;
    const row = await change.db.users.first({ id, passwordHash, active: true });
    if (!row) throw signedOut();
    return openSession(change, row, attempt.deviceId);
  });
}

export async function redeemCode({ store, write }, attempt) {
  const wrongCode = new Refusal(401, "wrong_code", "That code is wrong, used or expired");
  const codeHash = digestCode(attempt.code);
  const isRight = (row) => row?.codeHash === codeHash && row.codeExpiresAt > Date.now();
  const found = await findByGuess(store.db, attempt, isRight);
  if (!found) throw wrongCode;

  const passwordHash = await hashNewPassword(attempt.password);
  return write(found, async (change) => {
    const row = await change.db.users.first({ id: found.id, codeHash, active: true });
    if (!row) throw wrongCode;
    await setPassword(change, row.id, passwordHash);
    return openSession(change, { ...row, passwordHash }, attempt.deviceId);
  });
}

/** Changes the caller's own password, and signs their other devices out. */
export async function changePassword({ store, write }, { user, session }, attempt) {
  const guess = { email: user.email, address: attempt.address, deviceId: session.deviceId };
  const isRight = (row) => passwordMatches(row?.passwordHash, attempt.currentPassword);
  if (!(await findByGuess(store.db, guess, isRight))) {
    throw invalid("currentPassword", "Is not your password", "wrong_password");
  }
  const passwordHash = await hashNewPassword(attempt.newPassword, "newPassword");
  await write(user, async (change) => {
    if (!(await change.db.sessions.get(session.id))) throw signedOut();
    await setPassword(change, user.id, passwordHash);
    await endSessions(change, { userId: user.id, id: { not: session.id } });
  });
}
