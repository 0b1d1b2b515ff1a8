import { foldText } from "../../../src/utils/text.js";

// What kitchens call each field, in column headers, card labels, headings and JSON keys.
const LABELS = {
  name: `name, recipe, recipe name, name of recipe, recipe title, title, dish, dish name, menu item,
    drink, drink name, cocktail, cocktail name, prep name, prep item, nombre, receta, titulo, plato,
    platillo, coctel, nombre de la receta, nombre de receta, nombre del plato, nombre del platillo`,
  labelName: "label name, label, short name, etiqueta, nombre de etiqueta, nombre en la etiqueta",
  type: "type, recipe type, kind, tipo, tipo de receta",
  category:
    "category, categories, recipe category, course, menu section, categoria, categorias, familia",
  station: "station, work station, estacion, partida, area",
  // A bare "Location" is as often the walk-in as a restaurant.
  locationName: "only at location",
  deactivated: "deactivated",
  yieldText: `yield, yields, yield text, recipe yield, total yield, batch yield, yield qty, yield amount,
    yield quantity, makes, batch size, rendimiento, rinde`,
  yieldUnit: "yield unit, yield uom, unidad de rendimiento",
  servings: `servings, total servings, serves, portions, number of portions, number of servings, porciones, raciones,
    numero de porciones, numero de raciones, n raciones, n de raciones, n porciones, no of portions,
    comensales, pax`,
  shelfLifeDays: `shelf life, shelflife, shelf life days, shelf life in days, shelf life hours, keeps,
    use within, good for, vida util, vida util dias, vida de anaquel, caducidad`,
  storage: `storage, store, storage instructions, storage notes, holding, almacenamiento, almacenaje,
    conservacion`,
  allergens: `allergens, allergen, allergies, allergy, allergen info, allergen information,
    allergy info, allergy alert, allergen alert, allergy warning, allergen warning, allergen notes,
    major allergens, food allergens, contains, alergenos, alergeno, alergias, contiene`,
  procedureEn: `procedure, procedures, method, directions, instructions, recipe instructions, steps,
    method of preparation, preparation method, mop, procedimiento, instrucciones, pasos, metodo,
    elaboracion, modo de preparacion, indicaciones`,
  ingredients: `ingredients, ingredient, ingredient name, ingredient list, recipe ingredient,
    components, component, ingredientes, ingrediente, insumo, insumos`,
  group: "heading, ingredient group, encabezado",
  qty: `quantity, quantities, qty, amount, amounts, amt,
    recipe quantity, recipe qty, recipe amount, quantity used, qty used,
    amount used, ap quantity, ap qty, ap weight, ep quantity, ep qty, ep weight, gross weight,
    net weight, cantidad, cant, cantidad bruta, cantidad neta, peso bruto, peso neto`,
  qtyMax: "qty max, quantity max, amount max, max quantity, max amount, cantidad maxima",
  unit: `unit, units, uom, u m, unit of measure, unit text, recipe unit, recipe uom, unidad, unidades,
    ud, un, um, unidad de medida`,
  note: "ingredient note, ingredient notes, nota del ingrediente",
  notes: `notes, note, chef notes, chef s notes, comments, comment, tips, tip, notas, nota,
    observaciones, comentarios, consejos`,
  // Kept at the end of the procedure under their own label.
  extra: `garnish, garnishes, glass, glassware, ice, plating, plateware, presentation, equipment, tools,
    portion size, serving size, prep time, cook time, total time, time, decoracion, guarnicion, vaso, copa,
    cristaleria, montaje, presentacion, equipo, tiempo de preparacion, tiempo de coccion`,
  // These mean different things in different sheets.
  item: "item, items, item name, product, producto, articulo",
  preparation: "preparation, prep, preparacion",
  description: "description, descripcion, informacion general",
  measure: "measure, measurement, measurements, weight, volume, medida, peso",
  section: "group, section, grupo, seccion",
};

const FIELDS_BY_LABEL = new Map(
  Object.entries(LABELS).flatMap(([field, labels]) =>
    labels.split(",").map((label) => [label.trim(), field]),
  ),
);
const SPANISH_FIELDS = {
  name: "nameEs",
  procedureEn: "procedureEs",
  preparation: "procedureEs",
  storage: "storageEs",
  ingredients: "itemEs",
  item: "itemEs",
};
const IN_SPANISH = /\b(?:in |en )?(?:spanish|espanol|esp|es)\b/;
const IN_ENGLISH = /\b(?:in |en )?(?:english|ingles)\b| en$/;
const BOOKKEEPING =
  /\b(?:costs?|costing|price|purchased?|invoice|pack size|compra|extension|margin|vendor|supplier|sku|id|code|author|date|updated|modified|submitted|url|source|tags|images?|photo|costos?|coste|precio|importe|proveedor|codigo|autor|fecha|foto|merma)\b|^(?:sub)?total$/;
const LONGEST_LABEL = 60;
// prettier-ignore
const SPELLINGS = {
  preperation: "preparation", ingrediant: "ingredient", ingridient: "ingredient", yeild: "yield",
  proceedure: "procedure", allergin: "allergen", quanity: "quantity", receipe: "recipe",
};
const MISSPELT = new RegExp(Object.keys(SPELLINGS).join("|"), "g");

const wordsOf = (text) =>
  foldText(text.replace(/([a-z])([A-Z])/g, "$1 $2"))
    .replace(/[^a-z0-9]+/g, " ")
    .replace(MISSPELT, (written) => SPELLINGS[written])
    .trim();

/** The field that a label names, "ignore" for costs and the like, or undefined. */
export function fieldOfLabel(label) {
  if (label.length > LONGEST_LABEL) return undefined;
  const words = wordsOf(label);
  // "Yield %" and "Unit $" are costing columns.
  if (/[$%€]/.test(label) && !/\d/.test(label)) return "ignore";
  const inSpanish =
    IN_SPANISH.test(words) && FIELDS_BY_LABEL.get(words.replace(IN_SPANISH, "").trim());
  if (inSpanish) return SPANISH_FIELDS[inSpanish];
  if (BOOKKEEPING.test(words)) return "ignore";
  // "Allergens (free from)" says the opposite of "Allergens".
  if (/\b(?:free|sin|libre)\b/.test(words)) return undefined;
  return FIELDS_BY_LABEL.get(
    wordsOf(label.replace(/\([^()]*\)/g, ""))
      .replace(IN_ENGLISH, "")
      .trim(),
  );
}

/** The unit that a label gives its values: "Qty (g)", "Shelf life hours". */
export function unitOfLabel(label) {
  return /\(([^()]+)\)/.exec(label)?.[1] ?? /hours$/i.exec(label)?.[0] ?? "";
}
