import { use } from "react";
import { LanguageContext } from "../context/LanguageContext.js";
import { amountText } from "../domain/amounts/scale.js";
import { daysBetween, localNoon, shortDate, weekdayOf } from "../domain/dates.js";
import { inLanguage, recipeNameIn } from "../domain/spanish.js";

const NEAR_DAYS = { "-1": "dates.yesterday", 0: "dates.today", 1: "dates.tomorrow" };

function wordsFor(t, language) {
  const weekday = (date) => t(`weekdays.${weekdayOf(date)}`);
  const allergen = (name) => t(`allergens.${name}`);
  const itemName = ({ item, itemEs }) => inLanguage(language, item, itemEs);
  const amount = (ingredient, options) => amountText(ingredient, { ...options, language });
  return {
    t,
    language,
    weekday,
    allergen,
    allergenList: (names) => names.map((name) => allergen(name).toLowerCase()).join(", "),
    recipeName: (recipe) => recipeNameIn(language, recipe),
    itemName,
    storage: ({ storage, storageEs }) => inLanguage(language, storage, storageEs),
    amount,
    line: (ingredient) =>
      [`${amount(ingredient)} ${itemName(ingredient)}`.trim(), ingredient.note]
        .filter(Boolean)
        .join(", "),
    error: (error) => t([`errors.${error.code}`, "errors.unknown"], { replace: { ...error } }),

    shelfLife(days) {
      if (days === null) return t("recipe.notSet");
      return days === 0 ? t("recipe.sameDay") : t("recipe.days", { count: days });
    },

    /** "Today, Fri 01/08/27" */
    day(date, today) {
      const plain = `${weekday(date).slice(0, 3)} ${shortDate(date)}`;
      const near = NEAR_DAYS[daysBetween(today, date)];
      return near ? `${t(near)}, ${plain}` : plain;
    },

    longDate(date) {
      const noon = localNoon(date);
      const month = t(`months.${noon.getMonth()}`);
      return t("dates.long", { weekday: weekday(date), month, day: noon.getDate() });
    },
  };
}

const byLanguage = {};
const wordsIn = (i18n, language) =>
  (byLanguage[language] ??= wordsFor(i18n.getFixedT(language), language));

/** i18next's `t`, and the kitchen's values in words, in the reader's language or a given one. */
export function useWords(given) {
  const { i18n, language: readers } = use(LanguageContext);
  const language = given ?? readers;
  return wordsIn(i18n, language);
}
