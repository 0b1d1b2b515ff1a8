import { access } from "node:fs/promises";
import { basename, resolve } from "node:path";
import { parseArgs } from "node:util";
import { readUploads } from "../import/readUploads.js";

const USAGE = `Usage: npm run import -- --dry-run FILE...

Prints {recipes, problems} as JSON, as the Import screen would read the files. Saves nothing.
Exits 1 when no recipe could be read, and 2 for a wrong command or a file that won't open.`;

async function run() {
  const { values, positionals: paths } = parseArgs({
    allowPositionals: true,
    options: { "dry-run": { type: "boolean" }, help: { type: "boolean", short: "h" } },
  });
  if (values.help) {
    console.log(USAGE);
    return 0;
  }
  if (!values["dry-run"] || paths.length === 0) throw new Error(USAGE);

  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const folder = process.env.INIT_CWD ?? ".";
  const files = paths.map((path) => ({ name: basename(path), path: resolve(folder, path) }));
  await Promise.all(files.map(({ path }) => access(path)));
  const { recipes: incoming, problems } = await readUploads(files, {});
  const recipes = incoming.map(({ upload, name, type, ...rest }) => ({ name, type, ...rest }));
  console.log(JSON.stringify({ recipes, problems }, null, 2));
  return recipes.length > 0 ? 0 : 1;
}

try {
  process.exitCode = await run();
} catch (error) {
  console.error(error.message);
  process.exitCode = 2;
}
