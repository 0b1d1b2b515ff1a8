import { createHmac, timingSafeEqual } from "node:crypto";
import { HOUR } from "../../src/constants/time.js";
import { findCaller } from "../accounts/sessions.js";

// A video element cannot send a header. A link opens one file, for an hour, while its session
// lives. The session's own hash signs it, so processes need no shared secret.

const LINK = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.(\d{13})\.([\da-f]{64})$/;

function sign(session, fileId, expiresAt) {
  return createHmac("sha256", session.tokenHash).update(`${fileId} ${expiresAt}`).digest();
}

export function linkTo(fileId, session) {
  const expiresAt = Date.now() + HOUR;
  const signature = sign(session, fileId, expiresAt).toString("hex");
  return { path: `/files/${fileId}?link=${session.id}.${expiresAt}.${signature}`, expiresAt };
}

export async function findCallerByLink(db, fileId, link) {
  const [, id, expiresAt, signature] = LINK.exec(link) ?? [];
  if (!id || Number(expiresAt) < Date.now()) return null;
  const caller = await findCaller(db, { id });
  const expected = caller && sign(caller.session, fileId, expiresAt);
  return expected && timingSafeEqual(expected, Buffer.from(signature, "hex")) ? caller : null;
}
