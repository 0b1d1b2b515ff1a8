import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { formOf } from "../../../dev/apiClient.js";
import { createGroup } from "../../../test/support/group.js";
import { openService } from "../../../test/support/service.js";

async function startLargeUpload(t) {
  const service = await openService({ storeKind: "memory" });
  t.after(() => service.close());
  const { admin } = await createGroup(service.app);
  const rows = Array.from({ length: 3000 }, () => `${randomUUID()},1 cup salt; 2 qt water`);
  const started = once(process, "worker");
  const upload = admin.post(
    "/imports",
    formOf({ "a.csv": `Name,Ingredients\n${rows.join("\n")}` }),
  );
  const [thread] = await started;
  return { service, admin, upload, thread };
}

test("the server answers while a thread reads a large file", async (t) => {
  const { admin, upload, thread } = await startLargeUpload(t);
  const first = await Promise.race([admin.get("/imports"), once(thread, "exit")]);
  assert.deepEqual(first, { items: [] });
  assert.equal((await upload).recipes.length, 3000);
});

test("a reading that is cut off is refused, and leaves no upload behind", async (t) => {
  const { service, upload, thread } = await startLargeUpload(t);
  thread.once("online", () => thread.terminate());
  await assert.rejects(upload, { code: "import_too_complex" });
  assert.deepEqual(await readdir(join(service.filesDir, "scratch")), []);
});
