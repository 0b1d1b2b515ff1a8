import { LOGINS, PASSWORD } from "../../dev/logins.js";
import { MINUTE } from "../../src/constants/time.js";

// A guide has `tap(key)` and `fill(key, text)` by translation key, and `look(name)` at each stop.

export async function arrive({ device, tap, fill, look, t }, locationName) {
  await look("sign-in");
  await tap("signIn.haveCode");
  await tap("signIn.setPassword");
  await look("sign-in-code");
  await tap("signIn.havePassword");
  await fill("signIn.email", LOGINS.admin.email);
  await fill("signIn.password", PASSWORD);
  await tap("signIn.title");
  await device.sees(t("locations.choose"));
  await look("locations");
  await device.tap(new RegExp(`^${locationName}`));
}

async function tourHome({ device, tap, look, peek, t }) {
  await device.sees(t("updates.acknowledge"));
  await look("updates");
  await tap("common.close");
  await look("home-with-news");
  await tap("common.review");
  await tap("updates.acknowledge");
  await peek("notices.read", "notice", "notices.gotIt");
  await look("home");
  await peek("labels.custom", "custom-label");
  await peek("notices.title", "notices", "common.back");
  await tap("useBy.title");
  await look("use-by");
  await peek("labels.reprint", "reprint");
  await tap("common.back");

  await tap("settings.title");
  await peek("printer.title", "printer");
  await look("settings");
  await peek("settings.testAlarm", "test-alarm");
  await peek("settings.deviceName", "device-name");
  await peek("settings.changePassword", "password");
  await tap("common.close");
}

async function tourRecipes({ device, tap, look, peek }) {
  await tap("tabs.Recipes", "tab");
  await look("recipes");
  await peek("browser.avoid", "avoid");
  await device.search("harbor burger");
  await device.part("recipe-card").first().click();
  await device.tap(/^4 minut/);
  await peek("scale.title", "scale");
  await look("spec-sheet");
  await peek("recipe.reviewLinked", "linked");
  await peek("recipe.openPdf", "pdf");
  await peek("recipe.enlarge", "photo");
  await peek("recipe.startTimer", "start-timer", "timers.start");
  await device.setPrinter("Out of labels");
  await tap("labels.print");
  await look("label");
  await peek("labels.printCount", "label-failed");
  await peek("recipe.spanish", "spanish", "common.back");
}

async function tourWork({ device, tap, look, peek }) {
  await tap("tabs.Prep", "tab");
  await look("prep");
  await peek("prep.summary", "prep-summary");
  await peek("prep.fill", "fill-day");
  await tap("prep.add");
  await look("prep-item");
  await peek("recipe.title", "picker");
  await tap("common.close");
  await device.tap(/^Al?ioli/);
  await look("spec-sheet-scaled");
  await tap("common.back");
}

export async function tourKitchen(guide) {
  for (const part of [tourHome, tourRecipes, tourWork]) await part(guide);
}

/** Comes last, since it lets time pass and cuts the connection. */
export async function tourTrouble({ device, tap, look, peek, t }, { isShared }) {
  await tap("tabs.Timers", "tab");
  await peek("timers.new", "new-timer");
  await device.pass(4 * MINUTE);
  await device.expectAlarm(true);
  await look("timers");
  await tap("timers.clear");
  await device.setOffline(true);
  await tap("tabs.Home", "tab");
  await device.sees(new RegExp(`^${t("sync.offline")}`));
  await look("home-offline");
  await peek("printLog.title", "print-log-offline", "common.back");
  if (!isShared) return;

  await peek("crew.choosePin", "pin");
  await device.tap(/^Dana/);
  await look("crew");
  await peek("crew.someoneElse", "crew-sign-in");
  await device.pass(6 * MINUTE);
  await tap("tabs.Manage", "tab");
  await device.sees(t("crew.locked"));
  await look("locked");
}
