import isEqual from "fast-deep-equal";
import { LIMITS } from "../constants/limits.js";
import { pick } from "../utils/collections.js";
import { foldText } from "../utils/text.js";

/** Every editable field of a recipe. A change to any of them moves its version. */
export const BLANK_RECIPE = {
  name: "",
  nameEs: "",
  labelName: "",
  type: "prep",
  category: "",
  station: "",
  locationId: null,
  yieldText: "",
  ingredients: [],
  procedureEn: "",
  procedureEs: "",
  spanishStale: false,
  allergens: null,
  allergensStale: false,
  shelfLifeDays: null,
  storage: "",
  storageEs: "",
  linkedIds: [],
  media: [],
  pdfFileId: null,
  active: true,
};

const CONTENT_FIELDS = Object.keys(BLANK_RECIPE);

export function contentOf(recipe) {
  const media = recipe.media.map((entry) => pick(entry, ["kind", "fileId"]));
  return { ...pick(recipe, CONTENT_FIELDS), media };
}

export function hasSameContent(a, b) {
  return isEqual(contentOf(a), contentOf(b));
}

/** Whether two ingredient lists name the same foods, whatever their amounts and order. */
export function hasSameItems(a, b) {
  const itemsOf = (list) => [...new Set(list.map(({ item }) => foldText(item)))].filter(Boolean);
  return isEqual(itemsOf(a).sort(), itemsOf(b).sort());
}

export function fileIdsOf(recipe) {
  return [...recipe.media.map(({ fileId }) => fileId), recipe.pdfFileId].filter(Boolean);
}

export function coverFileIdOf(recipe) {
  return recipe.media.find(({ kind }) => kind === "photo")?.fileId ?? null;
}

/** A name that fits a label, cut between words where it can be. */
export function labelNameFrom(name) {
  const whole = name.trim();
  if (whole.length <= LIMITS.labelName) return whole;
  const cut = whole.slice(0, LIMITS.labelName - 1).replace(/[\ud800-\udbff]$/, "");
  const words = whole[cut.length] === " " ? cut : cut.replace(/\s+\S*$/, "");
  return `${words.length > cut.length / 2 ? words : cut}…`;
}
