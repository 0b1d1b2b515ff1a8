import { expect } from "@playwright/test";
import { createInstance } from "i18next";
import { LANGUAGE_NAMES } from "../../src/constants/languages.js";
import en from "../../src/locales/en.json" with { type: "json" };
import es from "../../src/locales/es.json" with { type: "json" };
import { findFaults } from "./audit.js";

const startingWith = (text) => new RegExp(`^${text.replace(/[.*+?()]/g, "\\$&")}`);

/** Walks a device through the app in either language, and audits each place where it stops. */
export async function createGuide(device, { language, size, hasLongNames }, testInfo) {
  const resources = { en: { translation: en }, es: { translation: es } };
  const translate = await createInstance({ lng: language, resources }).init();
  const t = (key) => translate(key, { count: 1 });
  const tap = (key, role) => device.tap(startingWith(t(key)), role);
  const isPhone = size === "phone";
  await device.tap(LANGUAGE_NAMES[language], "radio");

  async function look(name) {
    await expect(device.role("progressbar", t("common.loading"))).toHaveCount(0);
    const faults = await findFaults(device.page, {
      leastTarget: isPhone ? 48 : 56,
      leastFont: !isPhone && name.startsWith("spec-sheet") ? 22 : 13,
      allowsEllipsis: hasLongNames,
    });
    expect.soft(faults, name).toEqual([]);
    if (!process.env.SCREENSHOTS) return;
    await device.page.getByTestId("dev-handle").evaluate(({ style }) => (style.opacity = 0));
    await device.page.screenshot({ path: testInfo.outputPath(`${name}.png`), caret: "initial" });
  }

  return {
    device,
    t,
    tap,
    look,
    fill: (key, text) => device.fill({ [t(key)]: text }),

    /** Opens something, looks at it, and leaves it. */
    async peek(key, name, leave = "common.close") {
      await tap(key);
      await look(name);
      await tap(leave);
    },
  };
}
