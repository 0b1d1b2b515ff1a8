export const RECIPE_TYPES = ["prep", "plated", "cocktail"];

export const ALLERGENS = [
  "milk",
  "egg",
  "fish",
  "shellfish",
  "tree nut",
  "peanut",
  "wheat",
  "soy",
  "sesame",
];

// US Food Code 3-501.17 allows seven days and counts the prep day as the first.
export const FOOD_CODE_SHELF_LIFE_DAYS = 6;
