import { HOUR, MINUTE } from "../src/constants/time.js";
import { assignPrep, dotsOf, printLogOf } from "./support/samples.js";
import { expect, test } from "./support/test.js";

test("the Spanish card resizes by touch between 300 and 900, and its text scales", async ({
  group,
  open,
}) => {
  const ingredients = [{ qty: 1, unit: "cup", item: "Oil", itemEs: "Aceite" }];
  await group.addRecipe("Aioli", { ingredients, procedureEn: "Blend.", procedureEs: "Licúa." });
  const tablet = await open(group.admin);
  await tablet.openRecipe("Aioli");
  await tablet.tap("Scale 1×");
  await tablet.tap("2×", "radio");
  await tablet.tap("Spanish");
  await tablet.sees("2 tazas Aceite");

  const [card, corner] = [tablet.part("spanish-card"), tablet.part("spanish-card-corner")];
  // Far past the limit: the move that starts a pan is not counted, and a busy browser merges moves.
  await tablet.drag(corner, 900, 40);
  await expect(card).toHaveCSS("width", "900px");
  await expect(tablet.text("Licúa.")).toHaveCSS("font-size", "38px");
  await tablet.drag(corner, -900);
  await expect(card).toHaveCSS("width", "300px");
  await expect(tablet.text("Licúa.")).toHaveCSS("font-size", "16px");
});

test("a sheet scales to a yield or to what is on hand, and switches to metric", async ({
  group,
  open,
}) => {
  await group.addRecipe("Dough", {
    yieldText: "4.5 qt",
    ingredients: [{ qty: 2, unit: "lb", item: "Flour" }],
  });
  const tablet = await open(group.admin);
  await tablet.openRecipe("Dough");
  await tablet.tap("Scale 1×");
  await tablet.tap("Yield", "tab");
  await tablet.fill({ "How much to make": "9 lb" });
  await tablet.tap("Scale");
  await tablet.sees("Type one amount in a unit that matches, such as 4.5 qt.");
  await tablet.fill({ "How much to make": "9 qt" });
  await tablet.tap("Scale to 2×");
  await tablet.sees("9 qt", "4 lb");

  await tablet.tap("Scale 2×");
  await tablet.tap("I have", "tab");
  await tablet.fill({ "How much you have": "1 lb" });
  await tablet.tap("Scale to ½×");
  await tablet.tap("Metric");
  await tablet.sees(/^45\d g$/);
});

test("a custom label prints once on a double tap, as previewed, and is offered again", async ({
  group,
  open,
}) => {
  const tablet = await open(await group.addPerson("Luis González"), { time: "2027-01-10T09:00" });
  await tablet.tap(/^Custom Label/);
  await tablet.tap("Print 1 label");
  await expect(tablet.text("This is needed.")).toHaveCount(2);
  await tablet.fill({ Item: "Limes ^XZ ~\\", "Shelf life, days": "2", Quantity: "3" });
  await expect(tablet.role("button", "Next day")).toBeDisabled();
  await tablet.tap("Previous day");
  await tablet
    .role("button", "Print 3 labels")
    .evaluate((button) => [button.click(), button.click()]);

  await expect
    .poll(() => printLogOf(group))
    .toMatchObject([{ itemText: "Limes ^XZ ~\\", qty: 3, killDay: "MONDAY" }]);
  await tablet.tap("Dev panel");
  const label = {
    item: "Limes ^XZ ~\\",
    chef: "Luis González",
    prepDate: "2027-01-09",
    expiresOn: "2027-01-11",
    location: "Alder",
  };
  await expect(tablet.part("printed-job")).toHaveText(["Copies: 3"]);
  await expect(tablet.part("printed-job").locator("path")).toHaveAttribute("d", dotsOf(label));
  await tablet.tap("Close");
  await tablet.tap(/^Custom Label/);
  await tablet.tap(label.item);
  await expect(tablet.role("textbox", "Shelf life, days")).toHaveValue("2");
});

test("a sheet left open overnight prints the new date, and a wrong clock is named", async ({
  group,
  open,
}) => {
  await group.addRecipe("Aioli", { shelfLifeDays: 1 });
  const tablet = await open(group.admin, {
    time: "2026-03-07T23:30-05:00",
    timezoneId: "America/New_York",
  });
  await tablet.openRecipe("Aioli");
  await tablet.tap("Print Label");
  await tablet.sees("03/08/26", "SUNDAY", "This device's clock is wrong");
  await tablet.pass(HOUR);
  await tablet.tap("Print 1 label");
  await expect
    .poll(() => printLogOf(group))
    .toMatchObject([{ prepDate: "2026-03-08", killDay: "MONDAY" }]);
});

test("printer settings name a fault, and a test label is not logged", async ({ group, open }) => {
  const tablet = await open(group.admin);
  await tablet.setPrinter("Out of labels");
  await tablet.tap("Settings");
  await tablet.tap(/^Printer Settings/);
  await tablet.fill({ "Printer address": "http://printer" });
  await tablet.tap("Check status");
  await tablet.sees("Type the printer's address alone, such as 192.168.1.50.");
  await tablet.fill({ "Printer address": "printer.test" });
  await tablet.tap("Check status");
  await tablet.sees("Printer not reachable", "It is out of labels.");

  await tablet.setPrinter("Accept");
  await tablet.tap("300 dpi", "radio");
  await tablet.tap("Test label");
  await tablet.sees("Printer ready");
  await tablet.tap("Save");
  await tablet.sees("printer.test · 2 × 1 in");
  await tablet.tap("Dev panel");
  await expect(tablet.part("label-dots")).toHaveAttribute("viewBox", "0 0 600 300");
  expect((await tablet.storedKeys()).filter((key) => key.includes("outbox"))).toEqual([]);
  expect(await printLogOf(group)).toEqual([]);
});

test("timers pause, extend, restart and come back from a stray Clear", async ({ group, open }) => {
  const tablet = await open(group.admin, { time: Date.now() });
  const digits = tablet.role("timer");
  await tablet.tap("Timers", "tab");
  await tablet.startTimer("Rice", 20);
  await tablet.pass(5 * MINUTE);
  await tablet.tap("Pause");
  await tablet.pass(HOUR);
  await tablet.tap("+1");
  await tablet.tap("Resume");
  await expect(digits).toHaveText("16:00");
  await tablet.tap("+ min");
  await tablet.tap("45 min", "radio");
  await tablet.tap("Add 45:00");
  await expect(digits).toHaveText("1:01:00");
  await tablet.tap("Restart");
  await tablet.tap("Clear");
  await tablet.tap("Undo");
  await expect(digits).toHaveText("20:00");
});

test("the banner stays above sheets and sign-out, and blocked sound asks for a tap", async ({
  group,
  open,
}) => {
  const tablet = await open(group.admin, { time: Date.now() });
  await tablet.tap("Timers", "tab");
  await tablet.startTimer("Eggs", 1);
  await tablet.startTimer("Rice", 8);
  await tablet.tap("Home", "tab");
  await tablet.tap("Settings");
  await tablet.tap("Test alarm");
  await tablet.expectAlarm(true);
  await tablet.tap("Stop");
  await tablet.expectAlarm(false);
  await tablet.pass(MINUTE);
  await tablet.sees("Eggs is done");
  await tablet.tap("Clear");
  await tablet.tap("Sign out");
  await tablet.role("dialog", "Sign out?").getByRole("button", { name: "Sign out" }).click();
  await tablet.sees("Next timer: 07:00");

  await tablet.kill();
  await tablet.pass(20 * MINUTE);
  // A test's own calls count as gestures, so the browser's rule is put back by hand.
  await tablet.context.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = () => Promise.reject(new DOMException("", "NotAllowedError"));
    addEventListener("pointerdown", () => (HTMLMediaElement.prototype.play = play));
  });
  await tablet.launch();
  await tablet.sees("Rice is done", "Timers can't ring until you tap the screen.");
  await tablet.tap("Turn sound on");
  await tablet.expectAlarm(true);
});

test("a double tap neither prints an unread label nor unticks an item", async ({ group, open }) => {
  await assignPrep(group, await group.addRecipe("Aioli"));
  const tablet = await open(group.admin);
  await tablet.openRecipe("Aioli");
  // With time standing still, both taps are sure to fall within a double tap.
  await tablet.context.clock.pauseAt(Date.now() + MINUTE);
  await tablet.role("button", "Print Label").dblclick();
  await tablet.tap("Close");
  await tablet.tap("Back");
  await tablet.context.clock.resume();
  await tablet.tap("Prep List", "tab");
  await tablet.role("checkbox", "Aioli").click({ trial: true });
  await tablet.context.clock.pauseAt(Date.now() + 2 * MINUTE);
  await tablet.role("checkbox", "Aioli").dblclick();
  await tablet.context.clock.resume();

  await tablet.sees("1 of 1 done");
  await tablet.tap("Dev panel");
  await tablet.sees("Printed jobs: 0");
});

test("amounts in words are marked when scaled, and a withdrawn recipe prints no label", async ({
  group,
  open,
}) => {
  const ingredients = [
    { qty: 400, unit: "g", item: "Potatoes", note: "15 oz" },
    { qty: 1, unit: "ea", item: "Onion", note: "in 4 wedges" },
  ];
  const recipe = await group.addRecipe("Hash", {
    ingredients,
    procedureEn: "Fry.\nNotes:\nTakes 20 minutes",
  });
  const tablet = await open(await group.addPerson("Cora Cook"));
  await tablet.openRecipe("Hash");
  await tablet.tap("Scale 1×");
  await tablet.tap("4×", "radio");
  await expect(tablet.page).toHaveURL(/times=4/);
  await tablet.launch(tablet.page.url());
  await tablet.sees("1.6 kg", "Takes 20 minutes");
  await expect(tablet.text("The amount in these words is for 1×")).toHaveCount(1);
  await expect(tablet.role("button", "20 minutes")).toHaveCount(0);

  await tablet.tap("Print Label");
  await group.editRecipe(recipe, { active: false });
  await expect(tablet.role("dialog")).toContainText("This recipe is not in this location's book");
});

test("a crashed screen leaves the alarm sounding, and leads back Home", async ({ group, open }) => {
  await group.addRecipe("Aioli");
  const tablet = await open(null, { time: Date.now() });
  await tablet.context.route(
    /\/recipes\?/,
    async (route) => {
      const page = await (await route.fetch()).json();
      await route.fulfill({
        json: { ...page, items: page.items.map((item) => ({ ...item, media: null })) },
      });
    },
    { times: 1 },
  );
  await tablet.signIn(group.admin, "Alder");
  await tablet.tap("Timers", "tab");
  await tablet.startTimer("Eggs", 1);
  await tablet.tap("Recipes", "tab");
  await tablet.pass(MINUTE);
  await tablet.sees("Something went wrong", "Eggs is done");
  await tablet.expectAlarm(true);
  await tablet.tap("Back to Home");
  await tablet.sees("1 in the book");
  expect(tablet.problems.splice(0)).toEqual([expect.stringContaining("TypeError")]);
});
