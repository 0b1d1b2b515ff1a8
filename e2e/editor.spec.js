import { readFile } from "node:fs/promises";
import { photoFile } from "./support/samples.js";
import { expect, test } from "./support/test.js";

const PHONE = { size: "phone" };
const stored = (group, { id }) => group.admin.get(`/recipes/${id}`);

test("amounts are kept exactly, lines reorder, and bad input is named", async ({ group, open }) => {
  const recipe = await group.addRecipe("Brine", {
    ingredients: [{ qty: 1, unit: "l", item: "Water" }],
  });
  const phone = await open(group.admin, { ...PHONE, time: "2027-01-10T09:00" });
  await phone.editRecipe("Brine");
  await phone.sees("Made Sunday, kill day WEDNESDAY");
  await phone.tap("Add ingredient");
  await phone.fill({
    Amount: "a few",
    Ingredient: "Cure",
    "Label name": "x".repeat(25),
    "Shelf life, days": "7",
  });
  await phone.role("textbox", "Unit").last().fill("k");
  await phone.tap("kg", "radio");
  await phone.tap("Use 6");
  await phone.tap("Save");
  await phone.sees("Try 2, 0.5, 1 1/2 or 2-3.", "Use at most 24 characters.");

  await phone.fill({ Amount: "0.005", "Label name": "Ham brine" });
  await phone.tapIn("Ingredient 2", "Move up");
  await phone.tap("Save");
  await phone.sees("The ingredients changed. Are these allergens still right?");
  await phone.tap("Confirm and save");
  await phone.editRecipe("Brine");
  await expect(phone.role("textbox", "Amount").first()).toHaveValue("0.005");
  expect(await stored(group, recipe)).toMatchObject({
    labelName: "Ham brine",
    shelfLifeDays: 6,
    ingredients: [{ qty: 0.005, unit: "kg", item: "Cure" }, { item: "Water" }],
  });
});

test("a stale save keeps the draft, shows the difference and loses neither side", async ({
  group,
  open,
}) => {
  const recipe = await group.addRecipe("Aioli", { allergens: ["egg"] });
  const phone = await open(group.admin, PHONE);
  await phone.editRecipe("Aioli");
  await phone.fill({ Storage: "Lowboy" });
  await group.editRecipe(recipe, { allergens: ["egg", "fish"] });
  await phone.tap("Save");
  await phone.tap("Save recipe");

  await phone.sees("Someone else saved this recipe", "Now contains fish");
  expect(await stored(group, recipe)).toMatchObject({ version: 2, storage: "" });
  await phone.tap("Keep my changes too");
  await expect(phone.role("textbox", "Storage")).toHaveValue("Lowboy");
  await phone.saveRecipe();
  expect(await stored(group, recipe)).toMatchObject({
    version: 3,
    storage: "Lowboy",
    allergens: ["egg", "fish"],
  });
});

test("a draft outlives a failed save and a reload, and leaving asks first", async ({
  group,
  open,
}) => {
  await group.addRecipe("Aioli");
  const phone = await open(group.admin, PHONE);
  await phone.editRecipe("Aioli");
  await phone.fill({ Storage: "Lowboy" });
  await phone.page.goBack();
  await phone.tap("Keep editing");
  await expect(phone.page).toHaveURL(/manage\/recipes\//);

  await phone.setOffline(true);
  await phone.tap("Save");
  await phone.fill({ "Change note": "Closer to hand" });
  await phone.tap("Save recipe");
  await phone.sees("This needs a connection, and the server is not answering.");
  await phone.tap("Save");
  await expect(phone.role("textbox", "Change note")).toHaveValue("Closer to hand");
  await phone.setOffline(false);
  await phone.launch(phone.page.url());
  await expect(phone.role("textbox", "Storage")).toHaveValue("Lowboy");

  await phone.tap("Back");
  await phone.tap("Discard");
  await phone.editRecipe("Aioli");
  await expect(phone.role("textbox", "Storage")).toHaveValue("");
});

test("links bring allergens, and neither end is broken without a question", async ({
  group,
  open,
}) => {
  const creme = await group.addRecipe("Crème fraîche", { allergens: ["milk"] });
  const tart = await group.addRecipe("Tart", { type: "plated" });
  const phone = await open(group.admin, PHONE);
  await phone.editRecipe("Tart");
  await phone.tap("Choose sub recipes");
  await phone.search("CREME");
  await phone.tap("Crème fraîche", "checkbox");
  await phone.tap("Done");
  await phone.sees("Milk from Crème fraîche");
  await phone.tap("Unlink Crème fraîche");
  await phone.sees(/^Cooks would no longer see milk/);
  await phone.tap("Cancel");
  await phone.saveRecipe();

  await phone.editRecipe("Crème fraîche");
  await phone.tap(/^Active/, "switch");
  await phone.tap("Save");
  await phone.tap("Save recipe");
  await phone.sees("Deactivate these too? Tart");
  await phone.tap("Deactivate all");
  await expect(phone.text("INACTIVE")).toHaveCount(2);
  expect(await stored(group, tart)).toMatchObject({ active: false, linkedIds: [creme.id] });
});

test("changed English clears or flags its Spanish", async ({ group, open }) => {
  await group.addRecipe("Aioli", {
    ingredients: [{ qty: 1, unit: "cup", item: "Canola oil", itemEs: "Aceite de canola" }],
    procedureEn: "Blend.",
    procedureEs: "Licúa.",
  });
  const tablet = await open(group.admin);
  await tablet.editRecipe("Aioli");
  await tablet.fill({ Ingredient: "Olive oil", "English procedure": "Whisk." });
  await tablet.saveRecipe();
  await tablet.tap("Spanish out of date", "radio");
  await tablet.sees("Aioli");

  await tablet.launch();
  await tablet.openRecipe("Aioli");
  await tablet.tap("Spanish");
  await expect(tablet.part("spanish-card")).toContainText(
    /El procedimiento en inglés cambió.*Licúa\..*1 taza Olive oil/,
  );
});

test("a video plays from a signed link, and a photo is deleted at full size", async ({
  group,
  open,
}) => {
  const recipe = await group.addRecipe("Aioli");
  const phone = await open(group.admin, PHONE);
  await phone.editRecipe("Aioli");
  await phone.attach("Add from library", {
    name: "fake.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("not a photo"),
  });
  await phone.sees("That kind of file can't be used here. Use JPEG, PNG, WebP.");
  const buffer = await readFile(new URL("fixtures/clip.mp4", import.meta.url));
  await phone.attach("Add from library", [
    await photoFile(),
    { name: "clip.mp4", mimeType: "video/mp4", buffer },
  ]);

  await phone.tap("Video 2");
  const video = phone.page.locator("video");
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
  await expect(video).toHaveAttribute("src", /\/files\/[\w-]+\?link=/);
  await phone.tap("Previous");
  await phone.tap("Delete");
  await phone.saveRecipe();
  expect(await stored(group, recipe)).toMatchObject({ media: [{ kind: "video" }] });
});

test("history compares and restores versions, and a recipe can be duplicated", async ({
  group,
  open,
}) => {
  const recipe = await group.addRecipe("Aioli", { yieldText: "1 qt" });
  for (const yieldText of ["2 qt", "3 qt"]) await group.editRecipe(recipe, { yieldText });
  const phone = await open(group.admin, PHONE);
  await phone.editRecipe("Aioli");
  await phone.tap("History");
  await phone.tapIn("Version 3", "Compare");
  await phone.tap(/^Version 1/, "radio");
  await phone.sees("Yield: 1 qt → 3 qt");
  await phone.tap("Done");
  await phone.tapIn("Version 1", "Restore");
  await phone.tap("Restore");
  await phone.sees("Restored version 1");
  expect(await stored(group, recipe)).toMatchObject({ version: 4, yieldText: "1 qt" });

  await phone.editRecipe("Aioli");
  await phone.tap("Duplicate");
  await expect(phone.role("textbox", "Name")).toHaveValue("Aioli (2)");
  await phone.saveRecipe();
  await phone.sees("Aioli", "Aioli (2)");
});

test("an ingredient that names a prep is linked on saving", async ({ group, open }) => {
  const aioli = await group.addRecipe("Aioli", { allergens: ["egg"] });
  const burger = await group.addRecipe("Burger", { type: "plated" });
  const phone = await open(group.admin, PHONE);
  await phone.editRecipe("Burger");
  await phone.tap("Add ingredient");
  await phone.fill({ Ingredient: "house aioli" });
  await phone.tap("Save");
  await phone.sees("Now contains egg");
  await phone.tap("Confirm and save");
  await expect
    .poll(() => stored(group, burger))
    .toMatchObject({ linkedIds: [aioli.id], ingredients: [{ recipeId: aioli.id }] });
});
