import { after, before, describe } from "node:test";
import Papa from "papaparse";
import { formOf } from "../../../dev/apiClient.js";
import { createGroup } from "../../../test/support/group.js";
import { openService } from "../../../test/support/service.js";

/** Files to upload: one CSV with a row for each object. */
export function sheetOf(...rows) {
  return { "book.csv": Papa.unparse(rows, { columns: Object.keys(Object.assign({}, ...rows)) }) };
}

/** Every previewed recipe selected, as the Import screen sends it. */
export function choicesOf({ recipes }, overrides) {
  return recipes.map(({ index, match }) => ({
    index,
    action: match ? "update" : "create",
    version: match?.version,
    ...overrides,
  }));
}

async function importingGroup(app, options) {
  const group = await createGroup(app, options);
  const { admin } = group;
  const preview = (files) => admin.post("/imports", formOf(files));
  const commit = (previewed, choices = choicesOf(previewed)) =>
    admin.post(`/imports/${previewed.id}/commit`, { choices });

  return {
    ...group,
    preview,
    commit,
    importAll: async (files) => commit(await preview(files)),
    undo: ({ id }) => admin.post(`/imports/${id}/undo`),
    allLocations: () => app.store.db.locations.find({ orgId: group.orgId }),
    download: async (name) => (await admin.send("GET", `/export/${name}`)).rawPayload,

    /** Every recipe in full, in the order of their names. */
    async book() {
      const { items } = await admin.get("/catalog");
      const recipes = await Promise.all(items.map(({ id }) => admin.get(`/recipes/${id}`)));
      const keyOf = ({ name, labelName }) => `${name} ${labelName}`;
      return recipes.sort((a, b) => keyOf(a).localeCompare(keyOf(b)));
    },
  };
}

/** Declares a suite once for each store. It is given a way to make organizations. */
export function onBothStores(title, declare) {
  for (const storeKind of ["memory", "postgres"]) {
    describe(`${title} (${storeKind})`, { concurrency: 3 }, () => {
      let service;
      before(async () => (service = await openService({ storeKind })));
      after(() => service.close());
      declare((options) => importingGroup(service.app, options));
    });
  }
}
