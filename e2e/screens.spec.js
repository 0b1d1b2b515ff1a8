import { apiClient } from "../dev/apiClient.js";
import { LOGINS, PASSWORD } from "../dev/logins.js";
import { seedSampleKitchen } from "../dev/sample/seed.js";
import { provisionOrganization } from "../server/accounts/organizations.js";
import { LIMITS } from "../src/constants/limits.js";
import { pick } from "../src/utils/collections.js";
import { SIZES } from "./support/chromium.js";
import { expect, serveApp, test as base } from "./support/test.js";
import { arrive, tourKitchen, tourTrouble } from "./tour/cookTour.js";
import { createGuide } from "./tour/guide.js";
import { tourOffice, tourReports } from "./tour/manageTour.js";

// The sample kitchen's logins fit a database once, so each tour has a server of its own.
const test = base.extend({ own: ({ entry }, provide) => serveApp(entry, provide) });

const QUICK_TOURS = ["tablet en", "phone es"];
const INSETS = { top: 47, bottom: 34 };

const lengthen = (text, limit) =>
  `${text} ${"Wolfeschlegelsteinhausen à la Provençale ".repeat(4)}`.slice(0, limit);

/** The longest names allowed, on a pale colour. */
async function stretchKitchen(app) {
  const { token, user } = await apiClient(app).post("/auth/login", {
    ...LOGINS.admin,
    password: PASSWORD,
  });
  const admin = apiClient(app, token);
  await admin.put(`/locations/${user.locationIds[0]}`, {
    name: lengthen("Harbor Street", LIMITS.locationName),
    color: "#FFF3BF",
  });
  for (const person of (await admin.get("/users")).items) {
    await admin.put(`/users/${person.id}`, {
      ...person,
      displayName: lengthen(person.displayName, LIMITS.personName),
    });
  }
  for (const { id, name, category, station } of (await admin.get("/catalog")).items) {
    await admin.put(`/recipes/${id}`, {
      ...(await admin.get(`/recipes/${id}`)),
      name: lengthen(name, LIMITS.name),
      nameEs: "",
      category: lengthen(category, LIMITS.category),
      station: lengthen(station, LIMITS.category),
    });
  }
}

const variants = Object.keys(SIZES).flatMap((size) => [
  { size, language: "en" },
  { size, language: "es" },
  { size, language: "es", hasLongNames: true },
]);

for (const variant of variants) {
  const { size, language, hasLongNames } = variant;
  const name = `${size} ${language}${hasLongNames ? " with long names" : ""}`;

  test(
    `every screen: ${name}`,
    { tag: QUICK_TOURS.includes(name) ? [] : "@slow" },
    async ({ own, open }, testInfo) => {
      test.slow();
      await seedSampleKitchen(own.app);
      if (hasLongNames) await stretchKitchen(own.app);
      const device = await open(null, { size, baseURL: own.url, time: Date.now() });
      if (hasLongNames) {
        const session = await device.context.newCDPSession(device.page);
        await session.send("Emulation.setSafeAreaInsetsOverride", { insets: INSETS });
      }

      const guide = await createGuide(device, variant, testInfo);
      await arrive(guide, "Harbor Street");
      await tourKitchen(guide);
      expect((await device.part("header").boundingBox()).y).toBe(hasLongNames ? INSETS.top : 0);
      await tourOffice(guide);
      await tourTrouble(guide, { isShared: size !== "phone" });
    },
  );
}

for (const variant of variants.filter(({ hasLongNames }) => !hasLongNames)) {
  const { size, language } = variant;
  const name = `${size} ${language}`;

  test(
    `empty screens and the keyboard: ${name}`,
    { tag: name === "phone es" ? [] : "@slow" },
    async ({ own, open }, testInfo) => {
      await provisionOrganization(own.app.store, {
        name: "New Group",
        locationNames: ["Alder", "Birch"],
        admin: pick(LOGINS.admin, ["email", "displayName"]),
        password: PASSWORD,
      });
      const device = await open(null, { size, baseURL: own.url });
      const guide = await createGuide(device, variant, testInfo);
      const { tap, look, peek, t } = guide;
      await arrive(guide, "Alder");
      await peek("useBy.title", "use-by", "common.back");
      await peek("notices.title", "notices", "common.back");
      for (const tab of ["Home", "Recipes", "Prep", "Timers", "Manage"]) {
        await tap(`tabs.${tab}`, "tab");
        await look(tab.toLowerCase());
      }
      await tourReports(guide);

      // A keyboard takes from the window and leaves the screen's size alone.
      const { width, height } = SIZES[size];
      const window = { width, height: Math.round(height * 0.55) };
      await device.page.setViewportSize(window);
      const session = await device.context.newCDPSession(device.page);
      await session.send("Emulation.setDeviceMetricsOverride", {
        ...window,
        height: window.height - 1,
        screenWidth: width,
        screenHeight: height,
        deviceScaleFactor: 1,
        mobile: false,
      });
      await tap("tabs.Home", "tab");
      const forms = [
        ["labels.custom", "labels.days", "labels.printCount"],
        ["notices.send", "notices.subject", "notices.submit"],
      ];
      for (const [form, field, submit] of forms) {
        await tap(form);
        await device.role("textbox", t(field)).click();
        await expect(device.role("textbox", t(field))).toBeInViewport({ ratio: 0.9 });
        await expect(device.role("button", t(submit))).toBeInViewport({ ratio: 1 });
        await look(`keyboard-${form}`);
        await tap("common.close");
      }
    },
  );
}
