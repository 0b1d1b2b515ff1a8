import { MINUTE, SECOND } from "../src/constants/time.js";
import { dotsOf, pdfFile, photoFile, printLogOf, shownPdfColor } from "./support/samples.js";
import { expect, test } from "./support/test.js";

test("1. a tablet finds the Aioli that an admin has just created", async ({ group, open }) => {
  const tablet = await open(await group.addPerson("Cora Cook"));
  await tablet.tap("Recipes", "tab");
  await tablet.sees("No recipes yet — an administrator adds them.");

  const phone = await open(group.admin, { size: "phone" });
  await phone.tap("Manage", "tab");
  await phone.tap("New recipe");
  await phone.fill({ Name: "Aioli", "Shelf life, days": "3" });
  await phone.saveRecipe();
  await phone.sees("ACTIVE");
  await group.addRecipe("Pesto");

  await tablet.sees("Pesto");
  await tablet.search("aio");
  await expect(tablet.part("recipe-card")).toHaveText([/Aioli.*Prep · 3 days/]);
});

test("2. switching location hides a scoped recipe and takes on the logo and color", async ({
  group,
  open,
}) => {
  const [alder, birch] = group.locations;
  const logo = await group.admin.upload("logo", (await photoFile()).buffer);
  await group.admin.put(`/locations/${birch.id}`, {
    name: "Birch",
    color: "#A61E4D",
    logoUrl: `/files/${logo.id}`,
  });
  await group.addRecipe("Alder Special", { locationId: alder.id });
  await group.addRecipe("Shared Stock");

  const tablet = await open(group.admin);
  await tablet.tap("Recipes", "tab");
  await expect(tablet.part("recipe-card")).toHaveText([/Alder Special/, /Shared Stock/]);
  await tablet.tap("Home", "tab");
  await tablet.tap("Settings");
  await tablet.tap(/^Switch location/);
  await tablet.tap("Birch");
  await tablet.tap("Recipes", "tab");

  await expect(tablet.part("recipe-card")).toHaveText([/Shared Stock/]);
  await expect(tablet.part("header")).toHaveCSS("background-color", "rgb(166, 30, 77)");
  await expect(tablet.role("img", "Birch")).toHaveJSProperty("naturalWidth", 256);
  await expect(tablet.text("B")).toHaveCount(0);
});

test("3. made on Sunday with three days, the kill day is WEDNESDAY", async ({ group, open }) => {
  await group.addRecipe("Aioli", { shelfLifeDays: 3 });
  const tablet = await open(await group.addPerson("Cora Cook"), { time: "2027-01-10T09:00" });
  await tablet.openRecipe("Aioli");
  await tablet.tap("Print Label");

  await tablet.sees("Today, Sun 01/10/27", "01/13/27", "WEDNESDAY");
  await expect(tablet.text("WEDNESDAY")).toBeInViewport({ ratio: 1 });
  const label = {
    item: "Aioli",
    chef: "Cora Cook",
    prepDate: "2027-01-10",
    expiresOn: "2027-01-13",
    location: "Alder",
  };
  await expect(tablet.part("label-dots").locator("path")).toHaveAttribute("d", dotsOf(label));
});

test("4. only a print that the printer accepted is logged", async ({ group, open }) => {
  await group.addRecipe("Aioli");
  const tablet = await open(await group.addPerson("Max Manager", "manager"));
  await tablet.openRecipe("Aioli");
  await tablet.setPrinter("Refuse");
  await tablet.tap("Print Label");
  await tablet.tap("Print 1 label");
  await tablet.sees("Printer not reachable");
  expect(await printLogOf(group)).toEqual([]);

  await tablet.setPrinter("Accept");
  await tablet.tap("Retry");
  await expect.poll(() => printLogOf(group)).toHaveLength(1);
  await tablet.launch("/app/print-log");
  await expect(tablet.part("print-row")).toHaveText([/Aioli.*Chef Max Manager.*×1/]);
});

test("5. a recipe's timer names it, and sounds until cleared", async ({ group, open }) => {
  await group.addRecipe("Aioli");
  const tablet = await open(await group.addPerson("Cora Cook"), { time: Date.now() });
  await tablet.openRecipe("Aioli");
  await tablet.tap("Start Timer");
  await tablet.tap("1 min", "radio");
  await tablet.tap("Start 01:00");
  await tablet.tap("Timers 01:00");
  await expect(tablet.role("group", "Aioli").getByRole("timer")).toHaveText("01:00");
  await tablet.expectAlarm(false);

  await tablet.pass(MINUTE);
  await tablet.sees("Aioli is done");
  await tablet.pass(10 * MINUTE);
  await tablet.expectAlarm(true);
  await tablet.tap("Clear");
  await tablet.expectAlarm(false);
  await expect(tablet.text("Aioli is done")).toHaveCount(0);
});

test("6. +5 on a ringing timer runs it from 5:00 and stops the sound", async ({ group, open }) => {
  const tablet = await open(group.admin, { time: Date.now() });
  await tablet.tap("Timers", "tab");
  await tablet.startTimer("Brioche", 1);
  await tablet.pass(3 * MINUTE);
  await tablet.expectAlarm(true);

  await tablet.tapIn("Brioche", "+5");
  await expect(tablet.role("timer")).toHaveText("05:00");
  await tablet.expectAlarm(false);
  await tablet.pass(10 * SECOND);
  await expect(tablet.role("timer")).toHaveText("04:50");
});

test("7. three timers keep their time through a kill", async ({ group, open }) => {
  const tablet = await open(group.admin, { time: Date.now() });
  await tablet.tap("Timers", "tab");
  for (const [name, minutes] of Object.entries({ Eggs: 5, Rice: 20, Stock: 180 }))
    await tablet.startTimer(name, minutes);
  await expect(tablet.role("timer")).toHaveText(["05:00", "20:00", "3:00:00"]);

  await tablet.kill();
  await tablet.pass(90 * SECOND);
  await tablet.launch("/app/timers");
  await expect(tablet.role("timer")).toHaveText(["03:30", "18:30", "2:58:30"]);
});

test("8. Mine shows a cook's two items, and the manager sees one done", async ({ group, open }) => {
  const cook = await group.addPerson("Cora Cook");
  const assignments = { Aioli: "Cora Cook", Pesto: "Cora Cook", Stock: "Max Manager" };
  for (const name of Object.keys(assignments)) await group.addRecipe(name);
  const phone = await open(await group.addPerson("Max Manager", "manager"), { size: "phone" });
  await phone.tap("Prep List", "tab");
  for (const [recipe, assignee] of Object.entries(assignments)) {
    await phone.tap("Add Item");
    await phone.pick("Recipe", recipe);
    await phone.pick("Assignee", assignee);
    await phone.fill({ Quantity: "4 qt" });
    await phone.tap("Save");
  }

  const tablet = await open(cook);
  await tablet.tap("Prep List", "tab");
  await expect(tablet.part("prep-row")).toHaveCount(3);
  await tablet.tap("Mine", "tab");
  await expect(tablet.part("prep-row")).toHaveText([/Aioli.*4 qt/, /Pesto.*4 qt/]);
  await tablet.tap("Pesto", "checkbox");

  await expect(phone.role("checkbox", "Pesto")).toBeChecked();
  await phone.sees(/^Done \d+:\d\d [AP]M · Cora Cook$/, "1 of 3 done");
});

test("9. a notified change is listed until it is acknowledged", async ({ group, open }) => {
  await group.addRecipe("Aioli", { yieldText: "2 qt" });
  const phone = await open(group.admin, { size: "phone" });
  await phone.editRecipe("Aioli");
  await phone.fill({ Yield: "4 qt" });
  await phone.tap("Save");
  await phone.fill({ "Change note": "Bigger batch" });
  await phone.tap(/^Notify kitchens/, "switch");
  await phone.tap("Save recipe");
  await phone.sees("Recipe saved");

  const tablet = await open(await group.addPerson("Cora Cook"));
  const modal = () => tablet.role("dialog", "1 recipe update");
  await expect(modal()).toContainText(/Aioli.*Bigger batch.*2 qt → 4 qt/);
  await tablet.tap("Close");
  await tablet.tap("Timers", "tab");
  await tablet.tap("Home", "tab");
  await expect(modal()).toBeVisible();
  await tablet.launch();
  await tablet.tap("Acknowledge");
  await expect(modal()).toHaveCount(0);

  await tablet.launch();
  await tablet.sees("1 in the book");
  await expect(tablet.page.getByText("1 recipe update")).toHaveCount(0);
});

test("10. the reviewer swipes through linked preps and returns to the dish", async ({
  group,
  open,
}) => {
  const aioli = await group.addRecipe("Aioli", { allergens: ["egg"], storage: "Walk-in" });
  const bun = await group.addRecipe("Bun", { allergens: ["wheat"], storage: "Speed rack" });
  const procedureEn = Array.from({ length: 30 }, (_, index) => `Do thing ${index}.`).join("\n");
  await group.addRecipe("Burger", { type: "plated", linkedIds: [aioli.id, bun.id], procedureEn });
  const tablet = await open(await group.addPerson("Cora Cook"));
  await tablet.openRecipe("Burger");
  await tablet.part("spec-sheet").evaluate((sheet) => (sheet.scrollTop = 400));

  await tablet.tap("Review Linked Recipes");
  const page = tablet.role("tabpanel");
  await expect(page).toContainText(/Aioli.*Egg.*3 days.*Walk-in/);
  await tablet.drag(tablet.part("pager"), -400);
  await expect(page).toContainText(/Bun.*Wheat.*3 days.*Speed rack/);
  await expect(tablet.text("Speed rack")).toBeInViewport({ ratio: 1 });
  await tablet.tap("Aioli", "tab");
  await expect(tablet.text("Walk-in")).toBeInViewport({ ratio: 1 });

  await tablet.tap("Close");
  await expect(tablet.role("heading", "Burger")).toBeVisible();
  await expect(tablet.part("spec-sheet")).toHaveJSProperty("scrollTop", 400);
});

test("11. a logo link that returns 404 shows initials", async ({ service, group, open }) => {
  const logoUrl = `${service.url}/app/gone.png`;
  await group.admin.put(`/locations/${group.locations[0].id}`, {
    name: "Harbor Street",
    color: "#1864AB",
    logoUrl,
  });
  const tablet = await open();
  const logoReply = tablet.page.waitForResponse(logoUrl);
  await tablet.signIn(await group.addPerson("Cora Cook"));

  expect((await logoReply).status()).toBe(404);
  expect(await (await logoReply).request().allHeaders()).not.toHaveProperty("authorization");
  await tablet.sees("HS", "Harbor Street");
});

test("12. a replaced PDF loads on a tablet that cached the old one", async ({ group, open }) => {
  const [red, blue] = [
    [255, 0, 0],
    [0, 0, 255],
  ];
  const first = await group.admin.upload("pdf", (await pdfFile(red)).buffer);
  await group.addRecipe("Aioli", { pdfFileId: first.id });
  const tablet = await open(await group.addPerson("Cora Cook"));
  await tablet.openRecipe("Aioli");
  await tablet.tap("Open PDF");
  await expect.poll(() => shownPdfColor(tablet)).toEqual(red);
  await tablet.tap("Close");

  const phone = await open(group.admin, { size: "phone" });
  await phone.editRecipe("Aioli");
  await phone.attach("Replace PDF", await pdfFile(blue));
  await phone.sees("The new PDF reaches cooks when you save.");
  await phone.fill({ Storage: "Lowboy" });
  await phone.saveRecipe();

  await tablet.sees("Lowboy");
  await tablet.tap("Open PDF");
  await expect.poll(() => shownPdfColor(tablet)).toEqual(blue);
});
