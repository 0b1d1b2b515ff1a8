import { text } from "node:stream/consumers";
import { parseArgs } from "node:util";
import { z } from "zod";
import { LIMITS } from "../../src/constants/limits.js";
import { requiredText } from "../../src/domain/schemas/fields.js";
import { locationSchema, userSchema } from "../../src/domain/schemas/people.js";
import { provisionOrganization } from "../accounts/organizations.js";
import { describeCode, runCommand, withStore } from "./command.js";

const USAGE =
  "Usage: npm run provision -- --org NAME --location NAME... --admin-email EMAIL --admin-name NAME [--password-stdin]";

const optionsSchema = z.object({
  org: requiredText(LIMITS.name),
  location: z.array(locationSchema.shape.name).min(1, "Is missing"),
  "admin-email": userSchema.shape.email,
  "admin-name": userSchema.shape.displayName,
  "password-stdin": z.string().max(LIMITS.passwordMax).optional(),
});

/** Takes both `--location A --location B` and `--location A B`. */
function locationsIn(tokens) {
  let option = null;
  return tokens.flatMap((token) => {
    if (token.kind === "option") option = token.name;
    else if (option !== "location") throw new Error(`Unexpected "${token.value}"\n${USAGE}`);
    return option === "location" ? [token.value] : [];
  });
}

async function readOptions() {
  const string = { type: "string" };
  const { values, tokens } = parseArgs({
    options: {
      org: string,
      location: string,
      "admin-email": string,
      "admin-name": string,
      "password-stdin": { type: "boolean" },
    },
    allowPositionals: true,
    tokens: true,
  });
  const password = values["password-stdin"] && (await text(process.stdin)).replace(/\r?\n$/, "");
  const { data, error } = optionsSchema.safeParse(
    { ...values, location: locationsIn(tokens), "password-stdin": password },
    { error: ({ input }) => (input === undefined ? "Is missing" : undefined) },
  );
  if (!error) return data;
  const problems = error.issues.map(({ path, message }) => `--${path[0]}: ${message}`);
  throw new Error([...problems, USAGE].join("\n"));
}

await runCommand(async () => {
  const options = await readOptions();
  const admin = { email: options["admin-email"], displayName: options["admin-name"] };
  const { orgId, locations, code } = await withStore((store) =>
    provisionOrganization(store, {
      name: options.org,
      locationNames: options.location,
      admin,
      password: options["password-stdin"],
    }),
  );
  console.log(`Organization ${options.org}: ${orgId}`);
  for (const { name, id } of locations) console.log(`Location ${name}: ${id}`);
  console.log(code ? describeCode(admin.email, code) : `${admin.email} can sign in now.`);
});
