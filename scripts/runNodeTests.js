import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";

// Runs every *.test.js under the given folders. Node 20 takes no globs, and Node 22 no folders.
const files = process.argv.slice(2).flatMap((folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(".test.js"))
    .map((name) => join(folder, name)),
);

const options = [
  "--test",
  `--test-concurrency=${Math.min(4, availableParallelism())}`,
  "--test-reporter=spec",
];
process.exitCode =
  spawnSync(process.execPath, [...options, ...files], { stdio: "inherit" }).status ?? 1;
