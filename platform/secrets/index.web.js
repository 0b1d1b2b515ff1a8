const storageKey = (key) => `ninthpan.${key}`;

/** A browser has no keychain. The server's content security policy keeps outside scripts away. */
export function createSecrets() {
  return {
    get: async (key) => localStorage.getItem(storageKey(key)),
    set: async (key, value) => localStorage.setItem(storageKey(key), value),
    remove: async (key) => localStorage.removeItem(storageKey(key)),
  };
}
