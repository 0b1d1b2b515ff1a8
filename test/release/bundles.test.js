import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { before, test } from "node:test";
import { LOGINS, PASSWORD } from "../../dev/logins.js";
import { expoExport, ROOT } from "../../scripts/expo.js";

const OUTPUT = join(ROOT, ".cache/release");
const MISSING_IN_HERMES =
  /\.toSorted\(|\b(Object|Map)\.groupBy\(|Array\.fromAsync\(|new Intl\.Segmenter/g;

before(() =>
  expoExport(["--platform", "all", "--source-maps", "--no-bytecode", "--output-dir", OUTPUT]),
);

async function filesOf(platform, ending) {
  const folder = join(OUTPUT, "_expo/static/js", platform);
  const names = (await readdir(folder)).filter((name) => name.endsWith(ending));
  return Promise.all(names.map((name) => readFile(join(folder, name), "utf8")));
}

for (const platform of ["web", "ios", "android"]) {
  test(`the ${platform} bundle holds the real services and nothing from dev/`, async () => {
    const sources = (await filesOf(platform, ".map")).flatMap((map) => JSON.parse(map).sources);
    const code = (await filesOf(platform, ".js")).join("\n");
    const printer = platform === "web" ? "index.web.js" : "tcpPrinter.js";

    assert.ok(sources.includes(`/platform/printer/${printer}`));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|e2e|bench|server)\//.test(source)),
      [],
    );
    assert.deepEqual(
      [LOGINS.admin.email, PASSWORD].filter((secret) => code.includes(secret)),
      [],
    );
    if (platform !== "web") assert.equal(code.match(MISSING_IN_HERMES), null);
  });
}
