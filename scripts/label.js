// Prints one label through the app's own label code, to try a printer from a laptop.
import { connect } from "node:net";
import { parseArgs } from "node:util";
import { z } from "zod";
import { createTcpPrinter } from "../platform/printer/tcpPrinter.js";
import { LIMITS } from "../src/constants/limits.js";
import { isCalendarDate, labelDates, shortDate } from "../src/domain/dates.js";
import { drawLabel } from "../src/domain/labels/drawLabel.js";
import {
  DEFAULT_PRINTER,
  LABEL_SIZES,
  PRINTER_DPIS,
  PRINTER_LANGUAGES,
} from "../src/domain/labels/stock.js";

const SIZE_IDS = LABEL_SIZES.map(({ id }) => id);
const USAGE = `Usage: npm run label -- --host H [--port 9100] --item I --chef C --location L
         --prep-date YYYY-MM-DD --days N [--copies N] [--language ${PRINTER_LANGUAGES.join("|")}]
         [--dpi ${PRINTER_DPIS.join("|")}] [--size ${SIZE_IDS.join("|")}]`;
const EXPLANATIONS = {
  unreachable: "no connection",
  silent: "it gave no status; check its labels, its lid and --language",
  paperOut: "out of labels",
  lidOpen: "lid open",
  ribbonOut: "out of ribbon",
  paused: "paused",
  jammed: "jammed",
  fault: "it reported a fault",
};

const text = (longest) => z.string("Required").trim().min(1).max(longest);
const digits = z.string("Required").regex(/^\d+$/, "Expected a whole number").transform(Number);
const between = (least, most) => digits.pipe(z.number().min(least).max(most));
const optionsSchema = z.object({
  host: text(253),
  port: between(1, 65535).default(DEFAULT_PRINTER.port),
  language: z.enum(PRINTER_LANGUAGES).default(DEFAULT_PRINTER.language),
  dpi: digits.pipe(z.literal(PRINTER_DPIS)).default(DEFAULT_PRINTER.dpi),
  size: z.enum(SIZE_IDS).default(DEFAULT_PRINTER.size),
  item: text(LIMITS.labelItem),
  chef: text(LIMITS.personName),
  location: text(LIMITS.locationName),
  "prep-date": z.string("Required").refine(isCalendarDate, "Expected a date as YYYY-MM-DD"),
  days: between(0, LIMITS.shelfLifeDays),
  copies: between(1, LIMITS.labelCopies).default(1),
});

function readOptions() {
  try {
    const names = Object.keys(optionsSchema.shape);
    const options = Object.fromEntries(names.map((name) => [name, { type: "string" }]));
    return optionsSchema.parse(parseArgs({ options }).values);
  } catch (error) {
    const problems = error.issues?.map(({ path, message }) => `--${path[0]}: ${message}`);
    console.error(`${problems?.join("\n") ?? error.message}\n\n${USAGE}`);
    return process.exit(2);
  }
}

const { item, chef, location, "prep-date": prepDate, days, copies, ...settings } = readOptions();
const { expiresOn, killDay } = labelDates(prepDate, days);
const bitmap = drawLabel({ item, chef, prepDate, expiresOn, location }, settings);
const result = await createTcpPrinter({ connect }).send({ bitmap, copies, settings });
const address = `${settings.host}:${settings.port}`;

if (result.outcome === "accepted") {
  console.log(
    `${address} accepted ${copies} × ${item}, expiring ${killDay} ${shortDate(expiresOn)}.`,
  );
} else {
  console.error(`Printer not reachable at ${address}: ${EXPLANATIONS[result.cause]}.`);
  if (result.mayHavePrinted) console.error("The job had been sent, so labels may have printed.");
  process.exitCode = 1;
}
