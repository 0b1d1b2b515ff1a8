import { readFile } from "node:fs/promises";
import { PDFDocument } from "pdf-lib";
import { pdfCanvas, photoFile, printLogOf } from "./support/samples.js";
import { expect, test } from "./support/test.js";

test.use({ entry: "production" });

test("the print dialog gets a page for each label, and only a yes is logged", async ({
  group,
  open,
}) => {
  await group.addRecipe("Aioli");
  const laptop = await open(group.admin);
  await laptop.openRecipe("Aioli");
  await laptop.tap("Print Label");
  await laptop.fill({ Quantity: "3" });
  await laptop.tap("Print 3 labels");
  await laptop.sees("Did the labels come out?");

  const printout = await laptop.context.newPage();
  await printout.setContent(await laptop.page.getByTestId("print-frame").getAttribute("srcdoc"));
  const pdf = await PDFDocument.load(await printout.pdf({ preferCSSPageSize: true }));
  const twoByOneInch = { width: 144, height: 72 };
  expect(pdf.getPages().map((page) => page.getSize())).toEqual(Array(3).fill(twoByOneInch));
  await printout.close();

  await laptop.tap("No");
  await laptop.tap("Print 3 labels");
  await laptop.tap("Yes");
  await expect.poll(() => printLogOf(group)).toMatchObject([{ qty: 3, confirmedBy: "person" }]);
});

test("the web app starts offline with its book, photos and a scanned PDF", async ({
  group,
  open,
}) => {
  const scan = await group.admin.upload(
    "pdf",
    await readFile(new URL("fixtures/scan.pdf", import.meta.url)),
  );
  const photo = await group.admin.upload("photo", (await photoFile()).buffer);
  await group.addRecipe("Aioli", {
    pdfFileId: scan.id,
    media: [{ kind: "photo", fileId: photo.id }],
  });
  const tablet = await open(await group.addPerson("Cora Cook"));
  await tablet.tap("Recipes", "tab");
  await expect.poll(() => tablet.storedKeys("ninthpan-files")).toHaveLength(2);
  await expect
    .poll(() => tablet.page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe("activated");

  await tablet.setOffline(true);
  await tablet.launch();
  await tablet.sees(/^Offline · Synced/);
  await tablet.openRecipe("Aioli");
  await expect(tablet.role("button", "Enlarge photo").locator("img")).toHaveJSProperty(
    "naturalWidth",
    480,
  );
  await tablet.tap("Open PDF");
  const hasInk = (canvas) =>
    canvas
      .getContext("2d")
      .getImageData(0, 0, canvas.width, canvas.height)
      .data.some((level, at, all) => at % 4 === 0 && level < 60 && all[at + 3] > 0);
  await expect.poll(() => pdfCanvas(tablet).evaluate(hasInk)).toBe(true);
  await tablet.tap("Close");
  await tablet.tap("Print Label");
  await expect(tablet.part("label-dots")).toBeVisible();
});

test("addresses, reload and back work, and a covered list mounts few rows", async ({
  group,
  open,
}) => {
  const aioli = await group.addRecipe("Aioli");
  for (let number = 0; number < 90; number += 1) await group.addRecipe(`Sauce ${number}`);
  const laptop = await open(group.admin);
  await laptop.openRecipe("Aioli");
  await expect(laptop.page).toHaveURL(`/app/recipes/${aioli.id}`);
  await laptop.sees("3 days");
  expect(await laptop.page.getByTestId("recipe-card").count()).toBeLessThan(45);

  await laptop.page.goBack();
  await expect(laptop.page).toHaveURL("/app/recipes");
  await expect(laptop.role("searchbox")).toBeVisible();
  await laptop.page.goForward();
  await expect(laptop.role("heading", "Aioli")).toBeVisible();
  await laptop.page.reload();
  await laptop.tap("Back");
  await laptop.sees("91 in the book");

  await laptop.launch("/app/recipes/nothing-here");
  await laptop.sees("This recipe is not in this location's book");
});

test("the browser's Back asks before a dialog's typed text is lost", async ({ group, open }) => {
  const phone = await open(group.admin, { size: "phone" });
  await phone.launch("/app/recipes");
  await phone.tap("Home", "tab");
  await phone.tap(/^Send Notice/);
  await phone.fill({ Title: "86 the salmon" });
  // Playwright's goBack waits for a navigation, and this one is called off.
  const session = await phone.context.newCDPSession(phone.page);
  const { entries, currentIndex } = await session.send("Page.getNavigationHistory");
  await session.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
  await phone.tap("Keep editing");
  await expect(phone.role("textbox", "Title")).toHaveValue("86 the salmon");
  await expect(phone.page).toHaveURL(entries[currentIndex].url);
});

test("a wrong password is refused, and a deactivated cook is signed out and wiped", async ({
  group,
  open,
}) => {
  await group.addRecipe("Aioli");
  const cook = await group.addPerson("Cora Cook");
  const tablet = await open();
  await tablet.fill({ Email: cook.email, Password: "not the password" });
  await tablet.tap("Sign in");
  await tablet.sees("Account not found or disabled");
  await tablet.signIn(cook);
  await tablet.openRecipe("Aioli");
  await tablet.tap("Print Label");

  await group.admin.put(`/users/${cook.id}`, { ...cook, active: false });
  await tablet.sees("You were signed out. Sign in again, or ask your administrator.");
  await expect
    .poll(async () => (await tablet.storedKeys()).filter((key) => key.includes("copy/")))
    .toEqual([]);
});
