import { Readable } from "node:stream";
import { z } from "zod";
import { LIMITS } from "../../src/constants/limits.js";
import { isCalendarDate, weekdayName } from "../../src/domain/dates.js";
import {
  allergensField,
  dateField,
  idField,
  momentField,
  requiredText,
  textField,
} from "../../src/domain/schemas/fields.js";
import { versionField } from "../../src/domain/schemas/recipe.js";
import { printLogCsv } from "../export/printLogCsv.js";
import { sendDownload } from "../http/downloads.js";
import { logPrint, readPrintLog } from "../kitchen/prints.js";
import { pageMarkField } from "../store/paging.js";
import { locationQuery, momentInQuery } from "./shapes.js";

const printSchema = z
  .object({
    id: idField,
    locationId: idField,
    recipeId: idField.nullable().default(null),
    recipeVersion: versionField.nullish(),
    allergens: allergensField.nullish(),
    allergensChecked: z.boolean().default(false),
    itemText: requiredText(LIMITS.labelItem),
    chefId: idField,
    chefName: requiredText(LIMITS.personName).optional(),
    prepDate: dateField,
    expiresOn: dateField,
    killDay: requiredText(9),
    qty: z.int().min(1).max(LIMITS.labelCopies),
    confirmedBy: z.enum(["printer", "person"]).default("printer"),
    reprintOf: idField.nullable().default(null),
    printedBy: idField.optional(),
    printedAt: momentField.optional(),
  })
  .refine(({ prepDate, expiresOn }) => expiresOn >= prepDate, {
    path: ["expiresOn"],
    message: "Must not be before prepDate",
  })
  .refine(
    ({ expiresOn, killDay }) => !isCalendarDate(expiresOn) || killDay === weekdayName(expiresOn),
    {
      path: ["killDay"],
      message: "Must be the weekday of expiresOn, in capitals",
    },
  );

const filterSchema = locationQuery.extend({
  from: momentInQuery.optional(),
  to: momentInQuery.optional(),
  item: textField(LIMITS.labelItem).optional(),
});

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

export async function printLogRoutes(app) {
  const { db } = app.store;

  app.post("/printlog", {
    config: { access: "cook" },
    schema: {
      summary: "Log a confirmed print. A repeat of its id is stored once",
      body: printSchema,
    },
    handler: ({ user, body }) => app.write(user, (change) => logPrint(change, body)),
  });

  app.get("/printlog", {
    config: { access: "manager" },
    schema: {
      summary: "A page of the print log, newest first",
      querystring: filterSchema.extend({
        before: pageMarkField.optional(),
        limit: z.coerce.number().int().min(1).max(1000).default(100),
      }),
    },
    handler: ({ user, query }) => readPrintLog(db, user.orgId, query),
  });

  app.get("/printlog.csv", {
    config: { access: "manager" },
    schema: {
      summary: "The print log as CSV",
      querystring: filterSchema.extend({
        timeZone: textField(64).refine(isTimeZone, "Must be an IANA time zone").default("UTC"),
      }),
    },
    async handler({ user, query }, reply) {
      const csv = Readable.from(printLogCsv(db, user.orgId, query), { objectMode: false });
      return sendDownload(reply, "printlog.csv", csv);
    },
  });
}
