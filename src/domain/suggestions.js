import { ALLERGENS } from "../constants/recipes.js";
import { foldText } from "../utils/text.js";
import { linkFault } from "./links.js";

// An admin confirms every suggestion, so a food is listed when it usually holds the allergen.
// Words are folded and singular; an underscore stands for a space.
const ALLERGEN_WORDS = {
  milk: `milk buttermilk butter buttered buttercream butterscotch cream creamer creme cheese
    cheesecake yogurt yoghurt ghee whey casein caseinate lactose kefir labneh curd custard dairy
    half_and_half half_half parmesan parmigiano parm pecorino grana asiago mozzarella burrata ricotta
    mascarpone cheddar gruyere comte emmental gouda brie camembert feta halloumi paneer provolone
    fontina taleggio gorgonzola roquefort stilton manchego cotija chevre havarti muenster raclette
    monterey_jack pepper_jack fromage bechamel mornay alfredo hollandaise bearnaise beurre ranch
    caesar tzatziki raita pesto brioche croissant puff_pastry naan roux ganache caramel toffee gelato
    chocolate nutella baileys eggnog leche lechera mantequilla crema nata queso quesillo requeson
    cuajada yogur suero jocoque cajeta arequipe helado parmesano lacteo hojaldre kumis swiss colby romano
    bocconcini stracciatella reblochon boursin velveeta quark skyr milkshake creamed cheesy margarine
    margarina shortbread pound_cake brisee streusel mousse sherbet fondue crepe pancake waffle
    green_goddess rumchata amarula panna natilla flan`,
  egg: `egg yolk albumen mayonn?aise mayo kewpie aioli hollandaise bearnaise remoulade tartar_sauce
    caesar ranch thousand_island meringue custard anglaise pastry_cream lemon_curd sabayon zabaglione
    eggnog advocaat brioche challah ladyfinger macaron fresh_pasta wonton huevo yema clara mayonesa
    alioli merengue rompope flan eggwash eggwhite 1000_island russian_dressing
    louie_dressing green_goddess blue_cheese_dressing gribiche rouille avgolemono coleslaw pound_cake
    biscotti amaretti crepe pancake waffle mousse nougat royal_icing marshmallow_fluff gnocchi
    tagliatelle pappardelle ravioli tortellini surimi natilla`,
  fish: `(?!shell|cra[wy]|cuttle|jelly|star|sel)[a-z]*fish anchovy anchovies worcestershire caesar dashi bonito katsuobushi nam_pla nuoc_mam
    nuoc_cham garum colatura salmon lox gravlax tuna ahi cod haddock halibut hake pollock sole
    flounder fluke turbot bass branzino bream snapper grouper mahi tilapia
    trout arctic_char mackerel sardine herring hamachi yellowtail
    eel unagi perch pike walleye skate sturgeon caviar roe tobiko masago ikura bottarga surimi
    imitation_crab pescado pez anchoa boqueron atun bacalao trucha merluza robalo mero pargo
    huachinango mojarra corvina bagre sardina lenguado salsa_inglesa worchestershire worcester perrins
    kimchi tapenade puttanesca bagna_cauda tonnato furikake xo_sauce pompano carp shad smelt whitebait
    sablefish barramundi wahoo albacore kipper dorade`,
  shellfish: `shellfish seafood shrimp prawn scampi crab crabmeat lobster langoustine crayfish
    crawfish krill clam clamato littleneck cockle mussel oyster scallop squid calamari octopus
    cuttlefish abalone conch whelk xo_sauce belacan marisco camaron gamba langosta langostino cangrejo
    jaiba almeja mejillon ostra ostion vieira calamar pulpo kimchi curry_paste periwinkle
    escargot caracol quahog geoduck`,
  "tree nut": `nut almond walnut pecan cashew pistachio hazelnut filbert macadamia chestnut pinenut
    pignoli marzipan frangipane praline gianduja nutella nougat macaron orgeat falernum amaretto mortadella biscotti almondmilk
    amaretti disaronno frangelico nocino noyaux pesto romesco dukkah baklava nuez nueces almendra
    avellana pistache pistacho anacardo maranon pinon pacana castana mazapan frutos_secos mole`,
  peanut: `peanut groundnut arachis satay mixed_nut cacahuate cacahuete mani mole salsa_macha`,
  wheat: `wheat wholewheat ap flour bread breadcrumb crumb breading panko crouton crostini toast baguette
    ciabatta focaccia sourdough brioche challah bun roll bagel pita naan flatbread cornbread croissant
    biscuit muffin cracker saltine graham cookie wafer ladyfinger cake pretzel matzo pastry dough
    crust phyllo filo wonton pasta spaghetti linguine fettuccine tagliatelle pappardelle bucatini
    penne rigatoni ziti fusilli farfalle orecchiette macaroni lasagna lasagne orzo ravioli tortellini
    gnocchi vermicelli noodle ramen udon soba couscous semolina durum bulgur farro spelt kamut freekeh
    einkorn farina seitan gluten roux bechamel veloute tempura soy_sauce soya_sauce shoyu teriyaki
    hoisin ponzu gochujang trigo harina pan bolillo telera galleta fideo espagueti macarron semola
    cuscus hojaldre salsa_de_soya salsa_de_soja salsa_soya tortilla beer ale lager
    stout cerveza malt shortbread gingerbread gingersnap oreo biscotti lavash brisee streusel batter
    crepe pancake waffle gyoza dumpling empanada pizza pumpernickel hoagie spaghettini fettucine
    capellini angel_hair ditalini rotini cavatappi cavatelli gemelli fregola kochujang surimi`,
  soy: `soy soya soybean tofu tempeh edamame miso natto yuba tamari shoyu teriyaki hoisin ponzu
    gochujang doenjang doubanjiang bean_curd black_bean_sauce liquid_amino tvp lecithin soja sillao
    soymilk kochujang kecap margarine margarina chili_crisp`,
  sesame: `sesame tahini tahina hummus halva halvah zaatar benne gomasio furikake togarashi dukkah
    baba_ganoush everything_bagel everything_seasoning ajonjoli sesamo`,
};

const PLANTS = "coconut|almond|cashew|soy|soya|oat|rice|hemp|nut|peanut|hazelnut|sunflower";
const PLANTS_ES = "coco|almendra|soya|soja|avena|arroz|mani|cacahuate|cacahuete|cacao";

// Phrases that hold one of the words above but not the allergen.
const LOOK_ALIKES = {
  milk: `(?:${PLANTS}|cocoa|cacao|apple|vegan)_(?:milk|butter|cream|yogurt) vegan_cheese
    cream_of_(?:tartar|coconut) butter_(?:lettuce|bean) cream_(?:soda|sherry) bean_curd swiss_chard
    creme_de_(?:cassis|cacao|menthe|violette|mure|peche|noyaux|banane) leche_de_tigre
    (?:leche|crema|mantequilla)_de_(?:${PLANTS_ES})`,
  egg: `vegan_(?:mayo|mayonnaise|aioli) (?:flax|chia)_egg (?:cerveza|miel|soya|soja)_clara`,
  shellfish: `(?:oyster|lobster)_mushroom oyster_cracker crab_apple`,
  "tree nut": `water_chestnut nuez_moscada chestnut_mushroom`,
  wheat: `(?:${PLANTS}|corn|chickpea|gram|buckwheat|tapioca|potato|cassava|sorghum|millet|teff)_flour
    (?:rice|glass|cellophane|kelp)_(?:noodle|vermicelli|cake|cracker) gluten_free_(?:flour|bread|pasta)
    (?:harina|fideos?)_de_(?:${PLANTS_ES}|maiz|yuca|garbanzo|papa)
    pasta_de_(?:tomate|ajo|aji|achiote|chile|curry|tamarindo|guayaba|ajonjoli|mani)
    corn_tortilla tortilla_chip tortillas?_de_maiz (?:ginger|root)_(?:beer|ale)
    pan_(?:spray|dripping|juice|sauce|fried|frying|seared|roasted)
    (?:the|a|for|in|hotel|sheet|frying|baking|saute|loaf|cake|roasting|grease|greasing|\\d+)_pan`,
};

function anyOf(words, flags) {
  const choices = words.trim().replace(/\s+/g, "|").replaceAll("_", " ");
  return new RegExp(`\\b(?:${choices})(?:e?s)?\\b`, flags);
}

const FREE_FROM = "(?:gluten|dairy|egg|nut|peanut|soy|wheat)_free sin_(?:gluten|huevo)";
const MATCHERS = ALLERGENS.map((allergen) => ({
  allergen,
  words: anyOf(ALLERGEN_WORDS[allergen]),
  lookAlikes: anyOf(`${LOOK_ALIKES[allergen] ?? ""} ${FREE_FROM}`, "g"),
}));

const wordsOf = (text) =>
  foldText(text)
    .replace(/['’]/g, "")
    .replaceAll("&", " and ")
    .replace(/[/+;]/g, ",")
    .replace(/[^\p{L}\p{N},]+/gu, " ")
    .trim();

/** `[{allergen, item}]`, once for each ingredient whose words point to an allergen. */
export function suggestAllergens(ingredients) {
  const texts = ingredients.map(({ item, itemEs, note }) =>
    wordsOf([item, itemEs, note].join(",")),
  );
  return MATCHERS.flatMap(({ allergen, words, lookAlikes }) => {
    const holding = ingredients.filter((_, index) =>
      words.test(texts[index].replace(lookAlikes, ",")),
    );
    return [...new Set(holding.map(({ item }) => item))].map((item) => ({ allergen, item }));
  });
}

const HOUSE_WORDS =
  /\b(?:house ?made|home ?made|house|our|prepared|(?:see|sub) recipe|recipe|prep|de la casa|caser[ao]|ver receta)\b/g;

function nameKey(text) {
  const words = wordsOf(text).replace(HOUSE_WORDS, " ").split(/[ ,]+/).filter(Boolean);
  return words
    .map((word) => word.replace(/e?s$|e$/, ""))
    .sort()
    .join(" ");
}

/**
 * Gives a function from ingredients to `[{index, recipeId}]`, for unlinked ones that name a prep.
 * The whole name must match: "Garlic" is not "Garlic Oil".
 */
export function linkSuggester(preps) {
  const idsByName = new Map(preps.map(({ id, name }) => [foldText(name), id]));
  const idsByKey = new Map(preps.map(({ id, name }) => [nameKey(name), id]));
  idsByKey.delete("");
  return (ingredients) =>
    ingredients.flatMap(({ item, recipeId: linked }, index) => {
      const recipeId =
        idsByName.get(foldText(item)) ??
        idsByKey.get(nameKey(item)) ??
        idsByKey.get(nameKey(item.split(/[,(]/)[0]));
      return recipeId && !linked ? [{ index, recipeId }] : [];
    });
}

/** The preps that a recipe's ingredients name and that it may link, as `[{index, sub}]`. */
export function suggestSubRecipes(recipe, recipes) {
  const isOpen = (sub) => !recipe.linkedIds.includes(sub.id) && !linkFault(recipe, sub, recipes);
  const found = linkSuggester([...recipes.values()].filter(isOpen))(recipe.ingredients);
  return found.map(({ index, recipeId }) => ({ index, sub: recipes.get(recipeId) }));
}
