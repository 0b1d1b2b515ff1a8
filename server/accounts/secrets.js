import { createHash, randomBytes, randomInt } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import { dictionary } from "@zxcvbn-ts/language-common";
import pLimit from "p-limit";
import { LIMITS } from "../../src/constants/limits.js";
import { invalid } from "../errors.js";

// OWASP's argon2id setting. Each hash holds 46 MiB, so only a few run at once.
const ARGON2 = { memoryCost: 47104, timeCost: 1, parallelism: 1 };
const hashing = pLimit(2);

const COMMON_PASSWORDS = new Set([...dictionary["passwords-common"], "ninthpan"]);
// Leaves out the characters that are mistaken for each other on a slip of paper.
const CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";

export async function hashNewPassword(password, field = "password") {
  if (password.length < LIMITS.passwordMin) {
    throw invalid(field, `Must have at least ${LIMITS.passwordMin} characters`, "password_short");
  }
  if (COMMON_PASSWORDS.has(password.toLowerCase())) {
    throw invalid(field, "Is too common to be safe", "password_common");
  }
  return hashing(() => hash(password, ARGON2));
}

/** Takes as long for an account that does not exist as for one that does. */
export function passwordMatches(passwordHash, password) {
  return hashing(() =>
    passwordHash ? verify(passwordHash, password) : hash(password, ARGON2).then(() => false),
  );
}

export const newToken = () => randomBytes(32).toString("base64url");

export const digest = (text) => createHash("sha256").update(text).digest("base64url");

export function newCode() {
  const letters = Array.from({ length: 12 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]);
  return letters.join("").match(/.{4}/g).join("-");
}

export const digestCode = (code) => digest(code.toUpperCase().replace(/[^A-Z\d]/g, ""));
