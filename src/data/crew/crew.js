import { Mutex } from "async-mutex";
import isEqual from "fast-deep-equal";
import { SECOND } from "../../constants/time.js";
import { worksAt } from "../../domain/access.js";
import { finishAll } from "../../utils/finishAll.js";
import { reportFailure } from "../../utils/reportFailure.js";
import { createKeptStore } from "../keptStore.js";
import { ApiError } from "../services.js";
import { createPins } from "./pins.js";
import { activeLocationOf, canUsePin, currentPersonOf, timeUntilLock } from "./selectors.js";

const ACTIVITY_STEP = 5 * SECOND;
// `provenAt` is when the current person last proved who they are, or used a manager's screen.
const NOBODY = { people: [], currentId: null, provenAt: 0, wasEjected: false };
const tokenKey = (userId) => `token.${userId}`;

/** The people signed in on this device, each with a server session of their own. */
export function createCrew({ records, api, settings }, { secrets, device }) {
  const tokens = new Map();
  const { store, load, followOtherTabs } = createKeptStore(records, "crew", NOBODY, (state) =>
    Promise.all(
      state.people.map(async ({ id }) => tokens.set(id, await secrets.get(tokenKey(id)))),
    ),
  );
  const pins = createPins({ secrets, device });
  // One arrival or departure at a time, so that the end of an old session cannot undo a new one.
  const door = new Mutex();

  const people = () => store.getState().people;
  const personOf = (id) => people().find((person) => person.id === id);
  const become = (currentId) => ({ currentId, provenAt: Date.now(), wasEjected: false });
  const endSession = (token) => api.signOut(token).catch(reportFailure("end the session"));

  function amend(id, values) {
    const amended = people().map((person) =>
      person.id === id ? { ...person, ...values } : person,
    );
    return isEqual(amended, people()) ? undefined : store.setState({ people: amended });
  }

  /** Whoever takes over next finds the location that was last on the screen. */
  function stayWithCurrentPerson() {
    const location = activeLocationOf(store.getState(), settings.get());
    if (location) settings.set({ locationId: location.id });
  }

  async function forget(id, { ejected = false } = {}) {
    const wasCurrent = store.getState().currentId === id;
    // The sign-in screen goes on in the language of the person who now faces it.
    if (wasCurrent && personOf(id)?.language) settings.set({ language: personOf(id).language });
    tokens.delete(id);
    await store.setState({
      people: people().filter((person) => person.id !== id),
      ...(wasCurrent && { currentId: null, wasEjected: ejected }),
    });
    await Promise.all([secrets.remove(tokenKey(id)), pins.remove(id)]).catch(
      reportFailure("remove a secret"),
    );
  }

  async function admit(token, { user, locations, deviceName }, chosenLanguage) {
    if (people().some(({ orgId }) => orgId !== user.orgId)) {
      endSession(token);
      throw new ApiError({ code: "other_organization" }, 409);
    }
    const replacedToken = tokens.get(user.id);
    await records.withRoom(() => secrets.set(tokenKey(user.id), token));
    tokens.set(user.id, token);

    // The first person picks the device's location. Those who join them stay there.
    settings.set({ deviceName, ...(people().length === 0 && { locationId: null }) });
    const known = personOf(user.id);
    const language = chosenLanguage ?? known?.language ?? user.language;
    const person = { hasPin: false, ...known, ...user, locations, language, wrongPins: 0 };
    const others = people().filter(({ id }) => id !== user.id);
    await store.setState({ people: [...others, person], ...become(user.id) });
    stayWithCurrentPerson();
    if (replacedToken) endSession(replacedToken);
    if (language !== user.language)
      api.saveLanguage(language).catch(reportFailure("save the language"));
    return { isNew: !known };
  }

  async function refreshPerson({ id }) {
    const token = tokens.get(id);
    try {
      const { user, locations } = await api.account(token);
      if (tokens.get(id) !== token) return;
      await amend(id, { ...user, locations, language: personOf(id)?.language ?? user.language });
    } catch (error) {
      if (error.code !== "signed_out") throw error;
    }
  }

  return {
    store,
    followOtherTabs,
    currentToken: () => tokens.get(store.getState().currentId) ?? null,

    /** Of someone who works at the location: the current person, if they do. */
    tokenFor(locationId) {
      const everyone = [currentPersonOf(store.getState()), ...people()];
      return (
        tokens.get(everyone.find((person) => person && worksAt(person, locationId))?.id) ?? null
      );
    },

    async load() {
      await load();
      for (const { id } of people()) if (!tokens.get(id)) await forget(id);
    },

    /** With a `code`, the password is a new one. */
    async signIn(credentials, chosenLanguage) {
      const enter = credentials.code ? api.redeemCode : api.signIn;
      const { token } = await enter({ ...credentials, deviceId: settings.get().deviceId });
      const account = await api.account(token);
      return door.runExclusive(() => admit(token, account, chosenLanguage));
    },

    async signOut() {
      const { currentId } = store.getState();
      const token = tokens.get(currentId);
      await door.runExclusive(() => forget(currentId));
      if (token) await endSession(token);
    },

    onSessionEnded: (token) =>
      door.runExclusive(async () => {
        const person = people().find(({ id }) => tokens.get(id) === token);
        if (!person) return;
        const stored = await secrets.get(tokenKey(person.id));
        const wasRenewedInAnotherTab = stored && stored !== token;
        await (wasRenewedInAnotherTab
          ? store.persist.rehydrate()
          : forget(person.id, { ejected: true }));
      }),

    /** Learns of changed roles and locations, and drops anyone whose session has ended. */
    refresh: () => finishAll(people().map(refreshPerson)),

    async switchWithPin(id, pin) {
      if (!personOf(id) || !canUsePin(personOf(id))) return false;
      // Counted before it is checked, so that killing the app gains no tries.
      await amend(id, { wrongPins: personOf(id).wrongPins + 1 });
      if (!(await pins.matches(id, pin)) || !personOf(id)) return false;
      amend(id, { wrongPins: 0 });
      store.setState(become(id));
      stayWithCurrentPerson();
      return true;
    },

    async setPin(pin) {
      const { currentId } = store.getState();
      await (pin ? records.withRoom(() => pins.save(currentId, pin)) : pins.remove(currentId));
      await amend(currentId, { hasPin: Boolean(pin), wrongPins: 0 });
    },

    setLanguage(language) {
      amend(store.getState().currentId, { language });
      api.saveLanguage(language).catch(reportFailure("save the language"));
    },

    /** Once locked, setting the clock back to when the manager was here must not unlock. */
    latchLock() {
      const state = store.getState();
      const isLocked = timeUntilLock(state, settings.get(), Date.now()) === 0;
      if (isLocked && state.provenAt !== 0) store.setState({ provenAt: 0 });
    },

    noteActivity() {
      const [state, now] = [store.getState(), Date.now()];
      const isUnlocked = timeUntilLock(state, settings.get(), now) > 0;
      if (isUnlocked && now - state.provenAt > ACTIVITY_STEP) store.setState({ provenAt: now });
    },
  };
}
