import { randomUUID } from "node:crypto";
import { LOCATION_COLORS } from "../../src/constants/colors.js";
import { LIMITS } from "../../src/constants/limits.js";
import { pick } from "../../src/utils/collections.js";
import { foldText, orderByText } from "../../src/utils/text.js";
import { invalid } from "../errors.js";
import { releaseFiles } from "../files/records.js";

const FILE_PREFIX = "/files/";

function presentLocation(row) {
  const logoUrl = row.logoFileId ? FILE_PREFIX + row.logoFileId : row.logoLink;
  return { ...pick(row, ["id", "orgId", "name", "color"]), logoUrl };
}

export async function locationsOf(db, user) {
  const rows = await db.locations.find({ id: { in: user.locationIds } });
  return orderByText(rows, (row) => row.name).map(presentLocation);
}

async function logoColumns({ db, orgId }, logoUrl) {
  if (!logoUrl?.startsWith(FILE_PREFIX)) return { logoLink: logoUrl, logoFileId: null };
  const id = logoUrl.slice(FILE_PREFIX.length).toLowerCase();
  if (!(await db.files.first({ id, orgId, kind: "logo" }))) {
    throw invalid("logoUrl", "Is not an uploaded logo");
  }
  return { logoLink: null, logoFileId: id };
}

export async function saveLocation(change, id, { name, color, logoUrl }) {
  const { db, orgId, revision, announce } = change;
  const all = await db.locations.find({ orgId });
  const before = all.find((other) => other.id === id);
  if (all.some((other) => other !== before && foldText(other.name) === foldText(name))) {
    throw invalid("name", "Another location has this name", "name_taken");
  }
  if (!before && all.length >= LIMITS.locations) {
    throw invalid("name", `An organization may have at most ${LIMITS.locations} locations`);
  }
  const row = { id, orgId, name, color, revision, ...(await logoColumns(change, logoUrl)) };
  await (before ? db.locations.put([row]) : db.locations.insert([row]));
  if (before?.logoFileId) await releaseFiles(change, [before.logoFileId]);
  announce("locations");
  return presentLocation(row);
}

/** A location known only by name, in the next colour. */
export async function addLocation(change, name) {
  const { length } = await change.db.locations.find({ orgId: change.orgId });
  const color = LOCATION_COLORS[length % LOCATION_COLORS.length];
  return saveLocation(change, randomUUID(), { name, color, logoUrl: null });
}
