import { pbkdf2 } from "@noble/hashes/pbkdf2.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";

// No cost makes four digits hard to guess. The keychain and the five tries are what guard a PIN.
const hashOf = (pin, salt) => bytesToHex(pbkdf2(sha256, pin, salt, { c: 100, dkLen: 32 }));
const keyOf = (userId) => `pin.${userId}`;

/** PINs belong to this device and never leave it. */
export function createPins({ secrets, device }) {
  return {
    save(userId, pin) {
      const salt = bytesToHex(device.randomBytes(16));
      return secrets.set(keyOf(userId), `${salt}:${hashOf(pin, salt)}`);
    },

    async matches(userId, pin) {
      const [salt, hash] = (await secrets.get(keyOf(userId)))?.split(":") ?? [];
      return Boolean(hash) && hashOf(pin, salt) === hash;
    },

    remove: (userId) => secrets.remove(keyOf(userId)),
  };
}
