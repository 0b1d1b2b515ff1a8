const PASTED = "Recipe\tIngredients\tShelf life\nTahini Sauce\t2 cups tahini\tuntil gone";

async function tourEditor({ device, tap, fill, look, peek, t }) {
  await device.search("harbor burger");
  await device.tap(/^Harbor Burger/);
  await look("editor");
  await tap("editor.lineExtras");
  for (const section of ["ingredients", "linkedIds", "procedureEn", "media"]) {
    await device
      .role("heading", t(`fields.${section}`))
      .evaluate((heading) => heading.scrollIntoView());
    await look(`editor-${section}`);
  }
  await peek("editor.chooseSubs", "sub-recipes");
  await peek("history.title", "history", "common.back");
  await fill("editor.item", "Peanut salt");
  await fill("labels.days", "7");
  await peek("common.save", "save");
  await peek("common.back", "discard", "form.discard");
}

async function tourImport({ device, tap, fill, look, peek, t }) {
  await tap("import.title");
  await tap("import.paste");
  await fill("form.pasteHere", PASTED);
  await look("paste");
  await tap("common.continue");
  await device.sees("Tahini Sauce");
  await look("import-preview");
  await peek("import.setMany", "import-fields");
  await tap("importTabs.problems", "tab");
  await look("import-problems");
  await tap("import.commit");
  await device.sees(t("common.review"));
  await look("import");
  await peek("common.review", "review", "common.back");
  await tap("common.back");
}

export async function tourReports({ tap, look, peek }) {
  await tap("manageTabs.tools", "tab");
  await look("tools");
  for (const report of [
    "printLog",
    "acknowledgements",
    "templates",
    "discards",
    "export",
    "devices",
  ]) {
    await peek(`${report}.title`, report, "common.back");
  }
}

export async function tourOffice(guide) {
  const { device, tap, look, peek } = guide;
  await tap("tabs.Home", "tab");
  await peek("notices.send", "notice-form");
  await tap("tabs.Manage", "tab");
  await look("catalog");
  await tourEditor(guide);

  await tap("manageTabs.users", "tab");
  await look("users");
  await peek("users.invite", "invite");
  await tap("manageTabs.locations", "tab");
  await look("location-list");
  await peek("locations.add", "location");
  await tourReports(guide);
  await tap("templates.title");
  await device.tap(/^Weekday opening/);
  await look("template");
  await tap("common.close");
  await tap("common.back");
  await tourImport(guide);
}
