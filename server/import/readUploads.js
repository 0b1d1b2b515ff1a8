import { readFile } from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { z } from "zod";
import { LIMITS } from "../../src/constants/limits.js";
import { idField, requiredText, textField } from "../../src/domain/schemas/fields.js";
import { recipeContentSchema } from "../../src/domain/schemas/recipe.js";
import { foldText } from "../../src/utils/text.js";
import { isArchiveName, openArchive } from "./archive.js";
import { readRecipeFile } from "./readers/index.js";
import { describeProblem } from "./readers/problems.js";

const inMb = (bytes) => ({ limit: bytes / 2 ** 20 });

// What is read must pass the rules of a typed recipe. The extra fields come from our own export.
const incomingSchema = recipeContentSchema.omit({ locationId: true, pdfFileId: true }).extend({
  type: recipeContentSchema.shape.type.nullable(),
  labelName: textField(LIMITS.labelName),
  id: idField.optional(),
  locationName: requiredText(LIMITS.locationName).nullish(),
  media: z.array(z.object({ kind: z.enum(["photo", "video"]), path: z.string() })).default([]),
  pdf: z.string().nullable().default(null),
});

const refused = (name, code, params) => ({
  recipes: [],
  problems: [describeProblem(name, code, params)],
  questions: [],
});

function merge(readings) {
  const all = (key) => readings.flatMap((reading) => reading[key]);
  return { recipes: all("recipes"), problems: all("problems"), questions: all("questions") };
}

async function readArchive({ name, path }) {
  const archive = await openArchive(path);
  try {
    if (archive.isOversized)
      return refused(name, "unpackedTooLarge", inMb(LIMITS.importUnpackedBytes));
    const readings = [];
    for (const [entryName, { uncompressedSize }] of archive.entries) {
      if (!/^book(-\d+)?\.json$/.test(entryName)) continue;
      if (uncompressedSize > LIMITS.importFileBytes) {
        return refused(name, "unpackedTooLarge", inMb(LIMITS.importFileBytes));
      }
      const bytes = await buffer(await archive.open(entryName));
      readings.push(await readRecipeFile({ name: `${name}/${entryName}`, bytes }));
    }
    if (readings.length === 0) return refused(name, "unsupportedFile");
    return { ...merge(readings), entries: archive.entries };
  } finally {
    archive.close();
  }
}

function admit({ recipes, problems, questions, entries = new Map() }, upload) {
  const admitted = recipes.flatMap((recipe) => {
    const { name, source } = recipe;
    const note = (code, params) =>
      problems.push(describeProblem(source.file, code, { recipe: name, ...params }, source.row));
    const { data } = incomingSchema.safeParse(recipe);
    if (!data) {
      note("brokenRow");
      return [];
    }
    const media = data.media.filter(({ path }) => entries.has(path));
    const pdf = entries.has(data.pdf) ? data.pdf : null;
    if (media.length < data.media.length || pdf !== data.pdf) note("missingFiles");
    return { ...data, media, pdf, source, upload };
  });
  return { recipes: admitted, problems, questions };
}

function withoutRepeats({ recipes, problems, questions }) {
  const [contents, names] = [new Set(), new Set()];
  const distinct = recipes.filter(({ source, upload, ...content }) => {
    const note = (code) =>
      problems.push(describeProblem(source.file, code, { recipe: content.name }, source.row));
    const whole = JSON.stringify(content);
    const name = [foldText(content.name), content.locationName, content.active].join("\n");
    const isRepeat = contents.has(whole);
    if (names.has(name)) note(isRepeat ? "repeated" : "sameName");
    contents.add(whole);
    names.add(name);
    return !isRepeat;
  });
  return { recipes: distinct, problems, questions };
}

/** Reads an import's uploaded files, `{name, path}` each, into recipes that are fit to save. */
export async function readUploads(files, answers) {
  const readings = [];
  let count = 0;
  for (const [upload, { name, path }] of files.entries()) {
    const reading = isArchiveName(name)
      ? await readArchive({ name, path }).catch(() =>
          refused(name, "damagedFile", { format: "ZIP" }),
        )
      : await readRecipeFile({ name, bytes: await readFile(path) }, { answers });
    count += reading.recipes.length;
    if (count > LIMITS.importRecipes) {
      return refused(name, "tooManyRecipes", { limit: LIMITS.importRecipes });
    }
    readings.push(admit(reading, upload));
  }
  return withoutRepeats(merge(readings));
}
