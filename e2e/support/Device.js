import { expect } from "@playwright/test";

const isApiCall = ({ pathname }) => !/^\/(app|$)/.test(pathname);

/** A tablet or phone in a test, worked the way a person works it. */
export class Device {
  problems = [];

  constructor(context, isInstalled) {
    Object.assign(this, { context, isInstalled });
  }

  /** Closes the page a human moment after the last tap: once writes already begun have ended. */
  async kill() {
    if (!this.page || this.page.isClosed()) return;
    await this.storedKeys();
    await this.page.close();
  }

  storedKeys(databaseName = "ninthpan") {
    return this.page.evaluate(async (name) => {
      const result = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      if (!(await indexedDB.databases()).some((known) => known.name === name)) return [];
      const database = await result(indexedDB.open(name));
      const [store] = database.objectStoreNames;
      return result(database.transaction(store).objectStore(store).getAllKeys());
    }, databaseName);
  }

  /** The dev entry has no service worker, so its own files still load, as an installed app's do. */
  async setOffline(isOffline) {
    if (!this.isInstalled) return this.context.setOffline(isOffline);
    if (isOffline) await this.context.route(isApiCall, (route) => route.abort());
    else await this.context.unroute(isApiCall);
    return this.page.evaluate(() => dispatchEvent(new Event("online")));
  }

  /** Opens the app, or kills and reopens it. */
  async launch(path = "/") {
    await this.kill();
    this.page = await this.context.newPage();
    this.page.on("pageerror", (error) => this.problems.push(error.stack));
    this.page.on("console", (message) => {
      // The browser itself reports each refused or unanswered request, which tests cause on purpose.
      const isNetwork = /^(Failed to load resource|WebSocket connection to)/.test(message.text());
      if (message.type() === "error" && !isNetwork) this.problems.push(message.text());
    });
    await this.page.goto(path);
  }

  role(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Whatever a person can see and reach now: nothing on a covered screen or under a sheet. */
  inFront(locator) {
    return locator.and(this.page.locator(":not([aria-hidden=true] *)")).filter({ visible: true });
  }

  text(text) {
    return this.inFront(this.page.getByText(text, { exact: true }));
  }

  part(testId) {
    return this.inFront(this.page.getByTestId(testId));
  }

  tap(name, role = "button") {
    return this.role(role, name).first().click();
  }

  /** Taps a button of one card or row. */
  tapIn(group, name) {
    return this.role("group", group).getByRole("button", { name, exact: true }).first().click();
  }

  async fill(fields) {
    for (const [label, text] of Object.entries(fields))
      await this.role("textbox", label).last().fill(text);
  }

  search(text) {
    return this.role("searchbox").fill(text);
  }

  async sees(...texts) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  async pick(field, option) {
    await this.tap(new RegExp(`^${field}: `));
    await this.tap(new RegExp(`^${option}`), "radio");
  }

  async attach(button, files) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap(button);
    await (await chooser).setFiles(files);
  }

  async signIn({ email, password }, locationName) {
    await this.fill({ Email: email, Password: password });
    await this.tap("Sign in");
    if (locationName) await this.tap(locationName);
    await expect(this.role("textbox", "Email")).toHaveCount(0);
  }

  async enterPin(pin) {
    for (const digit of pin) await this.tap(digit);
  }

  async openRecipe(name) {
    await this.tap("Recipes", "tab");
    await this.part("recipe-card")
      .filter({ has: this.page.getByText(name, { exact: true }) })
      .click();
  }

  async editRecipe(name) {
    await this.tap("Manage", "tab");
    await this.tap(new RegExp(`^${name} \\d`));
  }

  async saveRecipe() {
    await this.tap("Save");
    await this.tap(/^(Save recipe|Confirm and save)$/);
    await expect(this.role("tab", "Manage")).toBeVisible();
  }

  async startTimer(name, minutes) {
    await this.tap("New timer");
    await this.fill({ Name: name, Minutes: String(minutes) });
    await this.tap(/^Start \d/);
  }

  async setPrinter(mode) {
    await this.tap("Dev panel");
    await this.tap(mode, "radio");
    await this.page.keyboard.press("Escape");
  }

  /** Stops the page's time of day, which then moves only by `pass`. Its timeouts keep running. */
  async stopClock(moment = Date.now()) {
    this.now = new Date(moment).getTime();
    await this.context.clock.setFixedTime(this.now);
  }

  pass(ms) {
    return this.stopClock(this.now + ms);
  }

  /** A real touch, from the middle of an element. */
  async drag(locator, across, down = 0) {
    const { x, y, width, height } = await locator.boundingBox();
    const session = await this.context.newCDPSession(this.page);
    const at = (share) => [{ x: x + width / 2 + across * share, y: y + height / 2 + down * share }];
    const touch = (type, touchPoints) =>
      session.send("Input.dispatchTouchEvent", { type, touchPoints });
    await touch("touchStart", at(0));
    for (let step = 1; step <= 12; step += 1) await touch("touchMove", at(step / 12));
    await touch("touchEnd", []);
    await session.detach();
  }

  /** Reads the real audio element: a sounding alarm loops, is not paused, and moves on. */
  async expectAlarm(isSounding) {
    const audio = this.page.getByTestId("alarm-sound");
    await expect(audio).toHaveJSProperty("paused", !isSounding);
    if (!isSounding) return;
    await expect(audio).toHaveJSProperty("loop", true);
    const position = () => audio.evaluate((element) => element.currentTime);
    await expect.poll(position).not.toBe(await position());
  }
}
