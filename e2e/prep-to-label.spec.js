import { randomUUID } from "node:crypto";
import { DAY } from "../src/constants/time.js";
import { addDays, shortDate } from "../src/domain/dates.js";
import { assignPrep, printLogOf, today } from "./support/samples.js";
import { expect, test } from "./support/test.js";

const AIOLI = {
  yieldText: "4 qt",
  allergens: ["egg"],
  ingredients: [
    { qty: 3, unit: "qt", item: "Oil" },
    { qty: 20, unit: "g", item: "Salt" },
  ],
  procedureEn: "Blend for 4 minutes at 70°F.",
};

test("a day: template, offline prep, timer, label, and Use By on the kill day", async ({
  group,
  open,
}) => {
  await group.addRecipe("Aioli", AIOLI);
  const cook = await group.addPerson("Cora Cook");
  const phone = await open(await group.addPerson("Max Manager", "manager"), { size: "phone" });
  await phone.tap("Prep List", "tab");
  await phone.tap("Fill day");
  await phone.tap(/^New template/);
  await phone.fill({ Name: "Opening", Quantity: "12 qt" });
  await phone.pick("Recipe", "Aioli");
  await phone.pick("Assignee", "Cora Cook");
  await phone.tap("Save");
  await phone.tap(/^Opening/);
  await phone.sees("Added 1 item");
  await phone.tap("Fill day");
  await phone.tap(/^Opening/);
  await phone.sees("Nothing new to add");

  const tablet = await open(cook, { time: Date.now() });
  await tablet.sees("1 of yours left");
  await tablet.setOffline(true);
  await tablet.tap("Prep List", "tab");
  await tablet.tap(/^Aioli/);
  await tablet.sees("Scaled to 3×", "Amounts inside steps and notes are for one batch.");
  await tablet.sees("9 qt", "60 g", "Blend for 4 minutes at 70°F.");
  await tablet.tap("9 qt Oil", "checkbox");
  await tablet.tap("4 minutes");
  await tablet.tap("Timers 04:00");
  await tablet.sees("Aioli, step 1");
  await tablet.tap("Back");
  await expect(tablet.role("checkbox", "9 qt Oil")).toBeChecked();
  await tablet.tap("Print Label");
  await tablet.tap("Print 1 label");
  await tablet
    .role("dialog", "Mark Aioli done on the prep list?")
    .getByRole("button", { name: "Mark done" })
    .click();
  await tablet.sees(/^Offline · .* · 2 changes waiting$/);
  expect(await printLogOf(group)).toEqual([]);

  await tablet.launch();
  await tablet.sees("1 of 1 done", /2 changes waiting$/);
  await tablet.setOffline(false);
  await phone.sees(/^Done .* · Cora Cook$/);
  expect(await printLogOf(group)).toMatchObject([
    { itemText: "Aioli", qty: 1, printedBy: cook.id, allergens: ["egg"], recipeVersion: 1 },
  ]);

  await tablet.pass(3 * DAY);
  await tablet.tap("Use By 1 ends today");
  await tablet.tapIn("Aioli", "Reprint label");
  await tablet.sees(shortDate(addDays(today(), 3)));
  await tablet.tap("Print 1 label");
  await expect.poll(() => printLogOf(group)).toHaveLength(2);
  expect((await printLogOf(group)).map(({ prepDate }) => prepDate)).toEqual([today(), today()]);
  await tablet.sees("Ends today · 1");
  await tablet.tapIn("Aioli", "Used");
  await tablet.tap("Undo");
  await tablet.tapIn("Aioli", "Discarded");
  await tablet.sees("Nothing on the shelf");
  await expect
    .poll(() => group.admin.get("/discards", { locationId: group.locations[0].id, from: 0 }))
    .toMatchObject({ total: 1 });
  await phone.launch("/app/manage/discards");
  await expect(phone.role("img", "Aioli: 1")).toBeVisible();
});

test("fish added to a sub recipe shows on the dish, the update and the earlier batch", async ({
  group,
  open,
}) => {
  const aioli = await group.addRecipe("Aioli", AIOLI);
  await group.addRecipe("Burger", { type: "plated", linkedIds: [aioli.id] });
  await group.addRecipe("Fries", { type: "plated" });
  await group.addRecipe("Mystery Stew", { allergens: null });
  const tablet = await open(await group.addPerson("Cora Cook"));
  await tablet.openRecipe("Aioli");
  await tablet.tap("Print Label");
  await tablet.tap("Print 1 label");
  await tablet.tap("Back");
  await tablet.openRecipe("Burger");

  const ingredients = [
    AIOLI.ingredients[0],
    { qty: 15, unit: "g", item: "Salt" },
    { qty: 6, unit: "ea", item: "Anchovies" },
  ];
  await group.editRecipe(aioli, { ingredients, allergens: ["egg", "fish"] });
  await tablet.sees("Fish from Aioli", /^Allergens changed/);
  await tablet.tap("Back");
  await tablet.search("anchov");
  await expect(tablet.part("recipe-card")).toHaveText([/Aioli.*With Anchovies/]);
  await tablet.search("");
  await tablet.tap("Allergens to avoid");
  await tablet.tap("Fish", "checkbox");
  await tablet.tap("Show recipes");
  await expect(tablet.part("recipe-card")).toHaveText([/Fries/]);

  await tablet.tap("Home", "tab");
  await tablet.sees(
    "Now contains fish",
    "Salt 20 g → 15 g",
    "Burger",
    /^Aioli · Made .* by Cora Cook$/,
  );
  await tablet.tap("Acknowledge");
  await tablet.tap(/^Use By/);
  await tablet.sees("Made before its allergens changed");

  const phone = await open(group.admin, { size: "phone" });
  await phone.launch("/app/manage/acknowledgements");
  await phone.sees(/^Unnamed device · Cora Cook/, "Birch · Not acknowledged");
});

test("a refused tick is set aside in plain sight, and the rest get through", async ({
  group,
  open,
}) => {
  const removed = await assignPrep(group, await group.addRecipe("Aioli"));
  const kept = await assignPrep(group, await group.addRecipe("Pesto"));
  const tablet = await open(await group.addPerson("Cora Cook"));
  await tablet.tap("Prep List", "tab");
  await tablet.sees("0 of 2 done");
  await tablet.setOffline(true);
  await tablet.tap("Aioli", "checkbox");
  await tablet.tap("Pesto", "checkbox");
  await group.admin.delete(`/prep-items/${removed.id}`);
  await tablet.setOffline(false);

  await tablet.sees("1 change was not saved", "1 of 1 done");
  const day = () => group.admin.get("/prep-days", { locationId: kept.locationId, date: kept.date });
  await expect.poll(day).toMatchObject({ items: [{ id: kept.id, status: "done" }] });
  await tablet.tap("Review");
  await tablet.sees("Prep tick: Aioli", /A manager took this item off the prep list\.$/);
  await tablet.tap("Discard");
  await expect(tablet.text("1 change was not saved")).toHaveCount(0);
});

test("a notice reaches only the chosen location, and can be read again", async ({
  group,
  open,
}) => {
  const tablet = await open(await group.addPerson("Cora Cook"));
  const elsewhere = {
    id: randomUUID(),
    locationIds: [group.locations[1].id],
    title: "Not here",
    body: "No",
  };
  await group.admin.post("/notices", elsewhere);
  const phone = await open(group.admin, { size: "phone" });
  await phone.tap(/^Send Notice/);
  await phone.fill({ Title: "86 oysters", Message: "<b>None</b> until Friday" });
  await phone.tap("Send");

  await tablet.sees("86 oysters");
  await tablet.tap("Read");
  await tablet.tap("Got it");
  await tablet.tap("Notices 1 recent");
  await tablet.sees("<b>None</b> until Friday");
});
