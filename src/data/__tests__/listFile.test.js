import assert from "node:assert/strict";
import { test } from "node:test";
import { createDisk } from "../../../test/support/deviceDisk.js";
import { indexById } from "../../utils/collections.js";
import { openListFile } from "../copy/listFile.js";
import { createRecords } from "../records.js";

const open = (disk, buckets = 4) => openListFile(createRecords(disk.connect()), "copy/", buckets);

function listOf(count, cursor, text = cursor) {
  const items = Array.from({ length: count }, (_, at) => ({ id: `recipe-${at}`, text }));
  return { items: indexById(items), cursor };
}

for (const buckets of [64, 1]) {
  test(`a 3 MB book in ${buckets} buckets comes back whole within Android's limits`, async () => {
    const [disk, book] = [createDisk(), listOf(1000, "first", "⅓".repeat(1050))];
    await open(disk, buckets).save(book);
    assert.ok(disk.usedBytes() > 3 * 2 ** 20);
    assert.deepEqual(await open(disk, buckets).load(), book);
  });
}

test("a change rewrites one bucket, and a removal leaves nothing behind", async () => {
  const [disk, list, written] = [createDisk(), listOf(40, "first"), []];
  const file = open(disk);
  await file.save(list);
  disk.beforeWrite = (key) => written.push(key);
  const items = new Map(list.items).set("recipe-7", { id: "recipe-7", text: "changed" });
  await file.save({ items, cursor: "second" });
  assert.equal(written.filter((key) => !key.endsWith("index")).length, 1);
  assert.deepEqual(await open(disk).load(), { items, cursor: "second" });

  await file.save(listOf(0, "third"));
  assert.deepEqual([...disk.rows.keys()], ["v1/copy/index"]);
});

test("wherever a write stops, the book still shows and no cursor vouches for a mixture", async () => {
  const [before, after] = [listOf(40, "before"), listOf(40, "after")];
  for (const allowed of [0, 1, 2, 3, 4, 5]) {
    const disk = createDisk();
    const file = open(disk);
    await file.save(before);
    let writes = 0;
    disk.beforeWrite = () => assert.ok(writes++ < allowed, "power cut");
    await assert.rejects(file.save(after), /power cut/);

    const found = await open(disk).load();
    assert.equal(found.items.size, 40);
    if (found.cursor !== null) assert.deepEqual(found, before);

    disk.beforeWrite = null;
    await file.save(after);
    assert.deepEqual(await open(disk).load(), after);
  }
});

test("an older tab's bucket under a newer tab's cursor counts as damage", async () => {
  const disk = createDisk();
  await open(disk).save(listOf(40, "older"));
  const [key] = disk.keysLike(/\d$/);
  const lateBucket = disk.rows.get(key);
  await open(disk).save(listOf(40, "newer"));
  disk.rows.set(key, lateBucket);
  assert.equal((await open(disk).load()).cursor, null);
});

test("a list that lost a bucket shows the rest, and the next save mends it", async () => {
  const [disk, list] = [createDisk(), listOf(40, "first")];
  const file = open(disk);
  await file.save(list);
  disk.rows.delete(disk.keysLike(/\d$/)[0]);
  const { items, cursor } = await open(disk).load();
  assert.ok(cursor === null && items.size > 0 && items.size < 40);
  await file.save(list);
  assert.deepEqual(await open(disk).load(), list);
});
