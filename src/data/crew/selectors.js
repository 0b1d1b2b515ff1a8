import { LANGUAGES } from "../../constants/languages.js";
import { MINUTE } from "../../constants/time.js";

// `crew` and `settings` are the states of those two stores.

const LOCK_AFTER = 5 * MINUTE;
export const PIN_LENGTH = 4;
export const PIN_TRIES = 5;

export const currentPersonOf = (crew) =>
  crew.people.find(({ id }) => id === crew.currentId) ?? null;

export const canUsePin = (person) => person.hasPin && person.wrongPins < PIN_TRIES;

/** The device's location if the person works there, or else their only one. */
export function activeLocationOf(crew, settings) {
  const locations = currentPersonOf(crew)?.locations ?? [];
  const chosen = locations.find(({ id }) => id === settings.locationId);
  return chosen ?? (locations.length === 1 ? locations[0] : null);
}

export const isSharedDevice = (crew, settings) => settings.shared || crew.people.length > 1;

/** Milliseconds until the manager's screens lock. Setting the clock back locks them too. */
export function timeUntilLock(crew, settings, now) {
  if (!isSharedDevice(crew, settings)) return Infinity;
  const idle = now - crew.provenAt;
  return idle < 0 ? 0 : Math.max(0, LOCK_AFTER - idle);
}

export function languageOf(crew, settings, deviceLanguage) {
  const choices = [currentPersonOf(crew)?.language, settings.language, deviceLanguage, "en"];
  return choices.find((language) => LANGUAGES.includes(language));
}
