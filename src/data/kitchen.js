import { SECOND } from "../constants/time.js";
import { reportFailure } from "../utils/reportFailure.js";
import { createApi } from "./api.js";
import { createLocalCopy } from "./copy/localCopy.js";
import { createCrew } from "./crew/crew.js";
import { activeLocationOf, languageOf } from "./crew/selectors.js";
import { createDrafts } from "./drafts.js";
import { createFiles } from "./files.js";
import { createCookActions } from "./outbox/cookActions.js";
import { createOutbox } from "./outbox/outbox.js";
import { createRecords } from "./records.js";
import { createScreen } from "./screen.js";
import { createSettings } from "./settings.js";
import { createSync } from "./sync.js";
import { keepInSync } from "./syncTriggers.js";
import { runTimers } from "./timerAlarm.js";
import { createTimers } from "./timers.js";

const LOCK_CHECK_INTERVAL = 5 * SECOND;

/** Builds the data layer on a set of services, and loads what the device has stored. */
export async function openKitchen(services, { isTablet }) {
  const { http, storage, device } = services;
  const records = createRecords(storage);
  const kitchen = { records, device, screen: createScreen(device), drafts: createDrafts(records) };
  kitchen.settings = createSettings(records, device);
  kitchen.api = createApi(http, {
    token: () => kitchen.crew.currentToken(),
    onEnded: (token) => kitchen.crew.onSessionEnded(token),
  });
  kitchen.crew = createCrew(kitchen, services);
  kitchen.files = createFiles(kitchen, services);
  kitchen.timers = createTimers(kitchen, services);
  kitchen.localCopy = createLocalCopy(records);
  kitchen.outbox = createOutbox(kitchen);
  kitchen.sync = createSync(kitchen);
  kitchen.actions = createCookActions(kitchen);

  const { settings, crew, outbox, timers, sync } = kitchen;
  await Promise.all([settings.load({ isTablet }), crew.load(), outbox.load(), timers.load()]);
  await sync.moveTo(activeLocationOf(crew.store.getState(), settings.get())?.id ?? null);
  return kitchen;
}

/**
 * A copy or a draft goes with the last person who may see it. Files are shared between locations,
 * so they stay until the last sign-out: whoever remains may need them offline.
 */
function wipeOnDeparture({ crew, localCopy, files, drafts }) {
  async function wipe({ people }) {
    await Promise.all([
      localCopy.keepOnly(people.flatMap(({ locationIds }) => locationIds)),
      drafts.keepOnly(people.map(({ id }) => id)),
      people.length === 0 && files.wipe(),
    ]);
  }
  const tidy = (state) => wipe(state).catch(reportFailure("wipe the local copy"));
  tidy(crew.store.getState());
  return crew.store.subscribe((state, before) => state.people !== before.people && tidy(state));
}

function followLanguage({ crew, settings, device }, i18n) {
  function apply() {
    const language = languageOf(crew.store.getState(), settings.get(), device.language());
    if (language !== i18n.language) i18n.changeLanguage(language);
  }
  apply();
  const stops = [crew.store.subscribe(apply), settings.store.subscribe(apply)];
  return () => stops.forEach((stop) => stop());
}

function prefetchOnSync({ localCopy, files }) {
  const recipesOf = (state) => state.lists.recipes.items;
  return localCopy.store.subscribe((state, before) => {
    if (recipesOf(state) === recipesOf(before) && state.syncedAt === before.syncedAt) return;
    files.prefetchPdfs(() => recipesOf(localCopy.store.getState()));
  });
}

function keepLocked({ crew, device }) {
  const interval = setInterval(crew.latchLock, LOCK_CHECK_INTERVAL);
  const stopListening = device.onSleep(crew.latchLock);
  return () => {
    clearInterval(interval);
    stopListening();
  };
}

/** Starts the background work of an open kitchen, and gives a function that stops it. */
export function runKitchen(kitchen, services, i18n) {
  const { settings, crew, timers, outbox } = kitchen;
  const stops = [
    followLanguage(kitchen, i18n),
    runTimers({ ...kitchen, t: i18n.t }, services),
    keepInSync(kitchen, services),
    wipeOnDeparture(kitchen),
    prefetchOnSync(kitchen),
    keepLocked(kitchen),
    ...[settings, crew, timers, outbox].map((part) => part.followOtherTabs()),
  ];
  return () => stops.forEach((stop) => stop?.());
}
