import { MINUTE } from "../src/constants/time.js";
import { assignPrep, printLogOf, today } from "./support/samples.js";
import { expect, test } from "./support/test.js";

const SWITCHER = /: (switch person|cambiar de persona)$/;

/** A tablet that the first person shares with the second, with the PINs 1111 and 2222. */
async function shareTablet(open, first, second, options) {
  const tablet = await open(first, options);
  await tablet.tap("Choose a PIN");
  await tablet.enterPin("11111111");
  await tablet.tap(SWITCHER);
  await tablet.tap("Someone else");
  await tablet.signIn(second);
  await tablet.enterPin("22222222");
  await tablet.sees("PIN saved");
  return tablet;
}

async function switchTo(tablet, { displayName }, pin) {
  await tablet.tap(SWITCHER);
  await tablet.tap(`${displayName} PIN`);
  await tablet.enterPin(pin);
}

test("two cooks switch offline, and each is credited after reconnecting", async ({
  group,
  open,
}) => {
  const [ana, ben] = [await group.addPerson("Ana Ruiz"), await group.addPerson("Ben Ito")];
  await assignPrep(group, await group.addRecipe("Aioli"), { assigneeId: ana.id });
  await assignPrep(group, await group.addRecipe("Pesto"), { assigneeId: ben.id });
  const tablet = await shareTablet(open, ana, ben);
  await tablet.tap("Prep List", "tab");
  await tablet.tap("Mine", "tab");
  await tablet.setOffline(true);
  await tablet.tap("Pesto", "checkbox");

  await switchTo(tablet, ana, "1111");
  await expect(tablet.part("prep-row")).toHaveText([/Aioli/]);
  await tablet.tap("Aioli", "checkbox");
  await tablet.tap(/^Aioli/);
  await tablet.tap("Print Label");
  await tablet.tap("Print 1 label");
  await switchTo(tablet, ben, "2222");
  await tablet.sees(/3 changes waiting$/);
  await tablet.setOffline(false);

  await expect
    .poll(() => printLogOf(group))
    .toMatchObject([{ chefId: ana.id, printedBy: ana.id, uploadedBy: ben.id }]);
  const { items } = await group.admin.get("/prep-days", {
    locationId: group.locations[0].id,
    date: today(),
  });
  expect(Object.fromEntries(items.map((item) => [item.recipeName, item.doneBy]))).toEqual({
    Aioli: ana.id,
    Pesto: ben.id,
  });
});

test("a cook cannot reach a manager's screens by back button, address or reload", async ({
  group,
  open,
}) => {
  const cook = await group.addPerson("Ana Ruiz");
  const recipe = await group.addRecipe("Secret Sauce", { active: false });
  const tablet = await shareTablet(open, cook, group.admin);
  await tablet.editRecipe("Secret Sauce");
  await tablet.fill({ Storage: "The safe" });
  await switchTo(tablet, cook, "1111");
  await tablet.sees("This is for administrators");

  const visits = [
    () => tablet.page.goBack(),
    () => tablet.page.goForward(),
    () => tablet.page.reload(),
    ...["manage", `manage/recipes/${recipe.id}`, `recipes/${recipe.id}`, "print-log"].map(
      (path) => () => tablet.launch(`/app/${path}`),
    ),
  ];
  for (const visit of visits) {
    await visit();
    await expect(tablet.role("button", "Ana Ruiz: switch person")).toBeVisible();
    expect(await tablet.page.content()).not.toMatch(/Secret Sauce|The safe/);
  }
  await tablet.sees("This is for managers");

  await tablet.tap("Home");
  await switchTo(tablet, group.admin, "2222");
  await tablet.editRecipe("Secret Sauce");
  await expect(tablet.role("textbox", "Storage")).toHaveValue("The safe");
});

test("five wrong PINs need the password, also across a restart", async ({ group, open }) => {
  const ana = await group.addPerson("Ana Ruiz");
  const tablet = await shareTablet(open, ana, await group.addPerson("Ben Ito"));
  await switchTo(tablet, ana, "0000".repeat(3));
  await tablet.sees("Wrong PIN. 2 tries left.");
  await tablet.launch();
  await switchTo(tablet, ana, "0000".repeat(2));
  await tablet.sees("Too many wrong PINs. Enter your password.");
  await tablet.fill({ Password: ana.password });
  await tablet.tap("Sign in");
  await expect(tablet.role("button", "Ana Ruiz: switch person")).toBeVisible();
});

test("a shared tablet locks the editor when idle, and a phone does not", async ({
  group,
  open,
}) => {
  await group.addRecipe("Aioli");
  const [tablet, phone] = [
    await open(group.admin, { time: Date.now() }),
    await open(group.admin, { time: Date.now(), size: "phone" }),
  ];
  for (const device of [tablet, phone]) {
    await device.editRecipe("Aioli");
    for (const word of ["Low", "boy"]) {
      await device.pass(4 * MINUTE);
      await device.role("textbox", "Storage").pressSequentially(word);
    }
    await device.pass(5 * MINUTE);
  }
  await tablet.sees("Locked");
  await expect(tablet.role("textbox", "Storage")).toHaveCount(0);
  await phone.saveRecipe();
  await expect(phone.role("button", SWITCHER)).toHaveCount(0);

  await tablet.tap("Unlock");
  await tablet.fill({ Password: group.admin.password });
  await tablet.tap("Sign in");
  await expect(tablet.role("textbox", "Storage")).toHaveValue("Lowboy");

  await tablet.launch();
  await tablet.tap("Choose a PIN");
  await tablet.pass(5 * MINUTE);
  await expect(tablet.role("dialog")).toHaveCount(0);
  await tablet.launch();
  await tablet.openRecipe("Aioli");
  await tablet.tap("Back");
  await tablet.tap("Prep List", "tab");
  await tablet.tap("Add Item");
  await expect(tablet.role("textbox", "Password")).toBeVisible();
});

test("a deactivated person leaves the list, and an admin signs a lost tablet out", async ({
  group,
  open,
}) => {
  const ana = await group.addPerson("Ana Ruiz");
  const tablet = await shareTablet(open, ana, await group.addPerson("Ben Ito"));
  await tablet.tap("Settings");
  await tablet.tap(/^Device name/);
  await tablet.fill({ Name: "Grill" });
  await tablet.tap("Save");
  await tablet.sees("Grill");
  await tablet.tap("Close");
  await tablet.tap(SWITCHER);
  await tablet.sees("Ana Ruiz");
  await group.admin.put(`/users/${ana.id}`, { ...ana, active: false });
  await expect(tablet.text("Ana Ruiz")).toHaveCount(0);

  const phone = await open(group.admin, { size: "phone" });
  await phone.launch("/app/manage/devices");
  await phone.sees("Grill", "Ben Ito", /^Alder · Last sync/);
  await phone.tap("Sign out");
  await phone.role("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(tablet.role("button", "Sign in")).toBeVisible();
});

test("the language follows the person, and labels stay in English", async ({ group, open }) => {
  const [ana, ben] = [await group.addPerson("Ana Ruiz"), await group.addPerson("Ben Ito")];
  await group.addRecipe("Chicken Stock", { nameEs: "Caldo de pollo", allergens: ["egg"] });
  const tablet = await shareTablet(open, ana, ben, { time: "2027-01-10T09:00" });
  await tablet.tap("Settings");
  await tablet.tap("Español", "radio");
  await tablet.tap("Cerrar");
  await tablet.tap("Recetas", "tab");
  await tablet.search("chicken");
  await tablet.tap(/^Caldo de pollo/);
  await tablet.sees("Huevo", "3 días");
  await tablet.tap("Etiquetar");
  await expect(tablet.role("textbox", "Producto")).toHaveValue("Chicken Stock");
  await tablet.sees("WEDNESDAY");
  await tablet.tap("Cerrar");

  await switchTo(tablet, ana, "1111");
  await tablet.sees("Egg");
  await switchTo(tablet, ben, "2222");
  await tablet.sees("Huevo");
});
