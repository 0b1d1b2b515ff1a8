import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { LOGINS, PASSWORD } from "../dev/logins.js";
import { seedSampleKitchen } from "../dev/sample/seed.js";
import { ROOT } from "../scripts/expo.js";
import { MINUTE, SECOND } from "../src/constants/time.js";
import { openService } from "../test/support/service.js";
import { chromiumOptions, SIZES } from "./support/chromium.js";
import { Device } from "./support/Device.js";

// Makes the README's pictures from the sample kitchen.

const FOLDER = join(ROOT, "docs/images");
const FRAME = { width: 20, background: "#343A40" };

async function atTheStation(tablet, shoot) {
  await tablet.tap("Timers", "tab");
  for (const timer of Object.entries({ Brioche: 14, "Garlic Croutons": 20, "Chicken Stock": 180 }))
    await tablet.startTimer(...timer);
  await tablet.pass(11 * MINUTE + 19 * SECOND);
  await tablet.tap("Recipes", "tab");
  await shoot();
  await tablet.search("burger");
  await tablet.openRecipe("Harbor Burger");
  await shoot();
  await tablet.tap("Aioli", "link");
  await tablet.tap("Print Label");
  await shoot();
  await tablet.launch("/app/timers");
  await tablet.pass(3 * MINUTE);
  await shoot();
}

async function inTheOffice(phone, shoot) {
  await shoot();
  await phone.tap(/^Use By/);
  await shoot();
  await phone.tap("Back");
  for (const tab of ["Prep List", "Manage"]) await phone.tap(tab, "tab").then(shoot);
  await phone.editRecipe("Caesar Salad");
  await phone
    .role("heading", "Sub recipes")
    .evaluate((heading) => heading.parentElement.scrollIntoView());
  await shoot();
}

const service = await openService({ storeKind: "memory", webDir: join(ROOT, "dev/dist") });
const browser = await chromium.launch(chromiumOptions());
const baseURL = await service.listen();

async function picture(name, { size, across, login, location }, walk) {
  const device = new Device(await browser.newContext({ baseURL, viewport: SIZES[size] }));
  await device.stopClock();
  await device.launch();
  await device.signIn({ ...login, password: PASSWORD }, location);
  for (const button of ["Acknowledge", "Read", "Got it"]) await device.tap(button);

  const shots = [];
  await walk(device, async () => {
    await device.page.waitForTimeout(SECOND);
    shots.push(
      await device.page.screenshot({ style: "[data-testid=dev-handle] { display: none }" }),
    );
  });
  const { width, background } = FRAME;
  const sheet = sharp(shots, { join: { across, shim: width, background } });
  await sheet
    .extend({ top: width, bottom: width, left: width, right: width, background })
    .png({ palette: true, effort: 10 })
    .toFile(join(FOLDER, name));
}

try {
  await Promise.all([seedSampleKitchen(service.app), mkdir(FOLDER, { recursive: true })]);
  await picture("station.png", { size: "tablet", across: 2, login: LOGINS.marisol }, atTheStation);
  await picture(
    "phone.png",
    { size: "phone", across: 5, login: LOGINS.admin, location: "Harbor Street" },
    inTheOffice,
  );
} finally {
  await browser.close();
  await service.close();
}
