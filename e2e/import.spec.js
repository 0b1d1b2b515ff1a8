import { readFile } from "node:fs/promises";
import { expect, test } from "./support/test.js";

const file = (name, text) => ({ name, mimeType: "text/plain", buffer: Buffer.from(text) });

const BINDER = file(
  "binder.csv",
  `Our prep book;;;
Recipe;Qty;Unit;Ingredient
Tahini Sauce;0,5;l;tahini
Falafel Plate with Pickles and Herbs;6;ea;falafel
;2;tbsp;Tahini Sauce
Pesto;1;lb;basil`,
);

test("a binder is previewed, imported, reviewed and undone", async ({ group, open }) => {
  await group.addRecipe("Pesto");
  const laptop = await open(group.admin);
  await laptop.launch("/app/manage/import");
  await laptop.attach("Choose files", [BINDER, file("rota.csv", "Day,Who\nMonday,Ana")]);
  await laptop.sees(/^The file holds no recipes/, "rota.csv", "Existing (1)");
  await laptop.tap("New (2)", "tab");
  await laptop.sees("Label: Falafel Plate with…");
  await laptop.tap("Set fields for all 2");
  await laptop.fill({ Station: "Pantry" });
  await laptop.tap("Apply");
  await laptop.tap("Import 2 recipes");
  await laptop.sees("2 created, 0 updated", "2 recipes need their allergens checked");

  const tablet = await open(await group.addPerson("Cora Cook"));
  await tablet.openRecipe("Tahini Sauce");
  await tablet.sees("0.5 l", "Pantry", "Not set", "Allergens not checked");
  await tablet.tap("Print Label");
  await tablet.sees("Enter the shelf life to see the label.");
  await tablet.launch();
  await tablet.openRecipe("Falafel Plate with Pickles and Herbs");

  await laptop.tap("Review");
  await expect(laptop.role("checkbox", "Tahini Sauce")).toBeChecked();
  await laptop.tap("None", "checkbox");
  await laptop.tap("Confirm");
  await laptop.sees("2 of 2");
  await expect(laptop.role("checkbox", "Sesame")).toBeChecked();
  await laptop.tap("Confirm");
  await laptop.sees("Every recipe is checked");
  await tablet.sees("Sesame from Tahini Sauce");

  await laptop.tap("Back");
  await laptop.tap("Undo");
  await laptop.role("dialog").getByRole("button", { name: "Undo" }).click();
  await laptop.sees(/Tahini Sauce: edited since/);
});

test("answering a question about a column keeps the ticks and the values set", async ({
  group,
  open,
}) => {
  const laptop = await open(group.admin);
  await laptop.launch("/app/manage/import");
  const sheet = "Name,Ingredients,Description\nBrine,1 cup salt,Boil it\nRub,1 cup sugar,Mix it";
  await laptop.attach("Choose files", file("preps.csv", sheet));
  await laptop.tap("New (2)", "tab");
  await laptop.tap("Set fields for all 2");
  await laptop.fill({ Station: "Pantry" });
  await laptop.tap("Apply");
  await laptop.tap(/^Rub/, "checkbox");
  await laptop.tap("Problems (1)", "tab");
  await laptop.tap(/^Procedure/, "radio");
  await laptop.sees("Problems (0)");
  await laptop.tap("Import 1 recipe");
  await laptop.sees("1 created, 0 updated");
  await laptop.launch();
  await laptop.openRecipe("Brine");
  await laptop.sees("Pantry", "Boil it");
});

test("pasted text keeps its accents, and the export reads back as the same book", async ({
  group,
  open,
}) => {
  const phone = await open(group.admin, { size: "phone" });
  await phone.tap("Manage", "tab");
  await phone.tap("Import recipes");
  await phone.tap("Paste text");
  await phone.fill({
    "Paste here":
      "Jalapeño Oil\n\nIngredients\n2 cups oil\n\nMethod\nWarm the oil and let it stand.",
  });
  await phone.tap("Continue");
  await phone.sees("Jalapeño Oil");
  await phone.tap("Import 1 recipe");
  await phone.sees("Import finished");

  await phone.launch("/app/manage/export");
  const download = phone.page.waitForEvent("download");
  await phone.tap(/^Export the whole book/);
  const archive = file(
    (await download).suggestedFilename(),
    await readFile(await (await download).path()),
  );
  await phone.launch("/app/manage/import");
  await phone.attach("Choose files", archive);
  await phone.sees("New (0)", "Existing (1)", "Jalapeño Oil");
});

test("a printed station shows markup as text, and never calls unchecked food free", async ({
  group,
  open,
}) => {
  const sauce = await group.addRecipe("Sauce", { allergens: ["egg"] });
  const name = '<img src="x"> Burger';
  await group.addRecipe(name, {
    type: "plated",
    station: "Grill",
    allergens: null,
    linkedIds: [sauce.id],
  });
  const laptop = await open(group.admin);
  await laptop.sees("2 in the book");
  await laptop.tap("Manage", "tab");
  await laptop.tap("More", "tab");
  await laptop.tap(/^Print and export/);
  await laptop.tap(/^Print a station/);
  await laptop.tap("Grill", "radio");

  const printed = laptop.page.getByTestId("print-frame").contentFrame();
  await expect(printed.locator(".chart tbody tr > *")).toHaveText([
    name,
    "?",
    "●",
    ...Array(7).fill("?"),
  ]);
  await expect(printed.locator(".allergens")).toHaveText(
    "Allergens: Egg (from Sauce) · Allergens not checked",
  );
  await expect(printed.locator("img")).toHaveCount(0);
});
