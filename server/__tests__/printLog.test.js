import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import Papa from "papaparse";
import { idsOf, logPrint, pull } from "../../test/support/requests.js";
import { testOnStores } from "../../test/support/storeTests.js";

const test = testOnStores();

const logAt = (client, location, filter) =>
  client.get("/printlog", { locationId: location.id, ...filter });

const mark = (client, batch, status, at) =>
  client.post(`/batches/${batch.id}/marks`, { id: randomUUID(), status, at });

const factsOf = (print) => [print.recipeVersion, print.allergens, print.allergensChecked];

test("a print is stored once, with its author and uploader, and opens one batch", async ({
  admin,
  alder,
  birch,
  addPerson,
}) => {
  const [author, uploader] = [await addPerson("González"), await addPerson("Di")];
  const queued = { id: randomUUID(), qty: 3, chefId: author.id, printedBy: author.id };
  const print = await logPrint(uploader, alder, queued);
  await logPrint(admin, alder, queued);
  assert.deepEqual((await logAt(admin, alder)).items, [{ ...print, printedByName: "González" }]);
  assert.deepEqual([print.qty, print.chefName, print.uploadedBy], [3, "González", uploader.id]);
  assert.deepEqual(idsOf((await pull(author, "/batches", alder)).items), [print.id]);
  assert.deepEqual((await logAt(admin, birch)).items, []);
});

test("a print records the allergens that its cook saw, or else the book's", async ({
  admin,
  alder,
  addRecipe,
  editRecipe,
}) => {
  const mayo = await addRecipe("Mayo", { allergens: ["egg"] });
  const aioli = await addRecipe("Aioli", { linkedIds: [mayo.id] });
  const { id } = await addRecipe("Slaw", { allergens: ["milk"], linkedIds: [aioli.id] });
  const print = async (seen) => factsOf(await logPrint(admin, alder, { recipeId: id, ...seen }));
  assert.deepEqual(await print(), [1, ["milk", "egg"], true]);

  await editRecipe(mayo, { allergens: null });
  assert.deepEqual(await print(), [1, ["milk"], false]);
  const offline = { recipeVersion: 1, allergens: ["milk", "egg"], allergensChecked: true };
  assert.deepEqual(await print(offline), [1, ["milk", "egg"], true]);
  assert.deepEqual(await print({ ...offline, recipeId: null }), [null, null, false]);
});

test("a reprint keeps the first label's dates and allergens, and opens no batch", async ({
  admin,
  alder,
  addRecipe,
  editRecipe,
}) => {
  const recipe = await addRecipe("Aioli", { allergens: ["egg"] });
  const first = await logPrint(admin, alder, { recipeId: recipe.id });
  await editRecipe(recipe, { allergens: [] });
  const again = { recipeId: recipe.id, reprintOf: first.id, prepDate: first.prepDate };
  await assert.rejects(logPrint(admin, alder, { ...again, days: 5 }), /expiresOn/);
  assert.deepEqual(factsOf(await logPrint(admin, alder, again)), [1, ["egg"], true]);
  assert.equal((await logAt(admin, alder)).items.length, 2);
  assert.deepEqual(idsOf((await pull(admin, "/batches", alder)).items), [first.id]);
});

test("a label that cannot be right is refused by field", async ({ admin, alder }) => {
  const sunday = { prepDate: "2027-01-10", days: 3 };
  for (const [field, value] of [
    ["killDay", "TUESDAY"],
    ["expiresOn", "2027-01-06"],
    ["qty", 51],
    ["itemText", "x".repeat(41)],
  ]) {
    const refusal = await logPrint(admin, alder, { ...sunday, [field]: value }).catch(
      (error) => error,
    );
    assert.deepEqual(Object.keys(refusal.fields), [field]);
  }
  assert.deepEqual((await logAt(admin, alder)).items, []);
});

test("the log filters by time and item, and pages through equal times", async ({
  admin,
  alder,
}) => {
  const printed = {
    "Jalapeño Relish": 1000,
    Crème: 2000,
    "2% Milk": 2000,
    Aioli: 2000,
    Stock: 3000,
  };
  for (const [itemText, printedAt] of Object.entries(printed)) {
    await logPrint(admin, alder, { itemText, printedAt });
  }
  const found = async (filter) =>
    (await logAt(admin, alder, filter)).items.map(({ itemText }) => itemText).sort();
  assert.deepEqual(await found({ item: "jalapeno" }), ["Jalapeño Relish"]);
  assert.deepEqual(await found({ item: " CREME " }), ["Crème"]);
  assert.deepEqual(await found({ item: "% m" }), ["2% Milk"]);
  assert.deepEqual(await found({ item: "%" }), []);
  assert.deepEqual(await found({ item: "j" }), ["Jalapeño Relish"]);
  assert.deepEqual(await found({ from: 2000, to: 3000 }), ["2% Milk", "Aioli", "Crème"]);

  const first = await logAt(admin, alder, { limit: 3 });
  const second = await logAt(admin, alder, { limit: 3, before: first.cursor });
  assert.deepEqual([...first.items, ...second.items], (await logAt(admin, alder)).items);
  assert.deepEqual([first.items[0].itemText, first.more, second.more], ["Stock", true, false]);
});

test("the CSV keeps formulas as text, and tells the kitchen's own time", async ({
  admin,
  alder,
}) => {
  const formulas = ["=1+1", "+SUM(A1)", "-2", "@cmd", '=A1,"x"\n=B1'];
  const evening = Date.parse("2021-01-08T17:00-08:00");
  for (const [index, itemText] of formulas.entries()) {
    await logPrint(admin, alder, { itemText, chefName: "=Peña", printedAt: evening - index });
  }
  const url = `/printlog.csv?locationId=${alder.id}&timeZone=America/Los_Angeles`;
  const { body, headers } = await admin.send("GET", url);
  const { data } = Papa.parse(body, { header: true, skipEmptyLines: true });
  assert.ok(body.startsWith(Papa.BYTE_ORDER_MARK));
  assert.equal(headers["content-type"], "text/csv; charset=utf-8");
  assert.deepEqual(
    data.map((row) => row.Item),
    formulas.map((formula) => `'${formula}`),
  );
  assert.deepEqual(
    ["Printed at", "Prep chef", "Allergens"].map((column) => data[0][column]),
    ["2021-01-08 17:00", "'=Peña", "not checked"],
  );
});

test("the last mark on a batch wins, and only open batches stay on tablets", async ({
  admin,
  alder,
}) => {
  const batch = await logPrint(admin, alder);
  const { cursor } = await pull(admin, "/batches", alder);
  await mark(admin, batch, "used", 2000);
  assert.equal((await mark(admin, batch, "open", 1000)).status, "used");
  assert.deepEqual((await pull(admin, "/batches", alder, cursor)).removed, [batch.id]);
  await mark(admin, batch, "open", 3000);
  assert.deepEqual(idsOf((await pull(admin, "/batches", alder, cursor)).items), [batch.id]);
});

test("discards are counted by item, most first", async ({ admin, alder, birch }) => {
  for (const [itemText, status, at, location = alder] of [
    ["Soup", "discarded", 2000],
    ["Aioli", "discarded", 2000],
    ["Aioli", "discarded", 2000],
    ["Soup", "used", 2000],
    ["Soup", "discarded", 1000],
    ["Soup", "discarded", 2000, birch],
  ]) {
    await mark(admin, await logPrint(admin, location, { itemText }), status, at);
  }
  const { items } = await admin.get("/discards", { locationId: alder.id, from: 1500 });
  assert.deepEqual(
    items.map(({ itemText, count }) => `${itemText} ${count}`),
    ["Aioli 2", "Soup 1"],
  );
});
