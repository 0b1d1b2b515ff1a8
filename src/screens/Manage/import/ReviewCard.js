import { useState } from "react";
import Button from "../../../components/controls/Button.js";
import Card from "../../../components/layout/Card.js";
import Footer from "../../../components/layout/Footer.js";
import Page from "../../../components/layout/Page.js";
import ErrorNote from "../../../components/status/ErrorNote.js";
import Progress from "../../../components/status/Progress.js";
import Text from "../../../components/Text.js";
import { LIMITS } from "../../../constants/limits.js";
import { useKitchen } from "../../../context/ServicesContext.js";
import { splitSteps } from "../../../domain/steps.js";
import { suggestAllergens } from "../../../domain/suggestions.js";
import { useSettling } from "../../../hooks/useSettling.js";
import { useTask } from "../../../hooks/useTask.js";
import { useWords } from "../../../hooks/useWords.js";
import { unique } from "../../../utils/collections.js";
import { wholeNumberIn } from "../../../utils/numbers.js";
import AllergenField from "../forms/AllergenField.js";
import AllergenHints from "../forms/AllergenHints.js";
import ShelfLifeField from "../forms/ShelfLifeField.js";
import { useSuggestedLinks } from "../forms/useSuggestedLinks.js";

/** The ingredients, and any step that brings an allergen of its own, as a garnish or frying oil can. */
function foodsOf({ ingredients, procedureEn }) {
  const listed = suggestAllergens(ingredients).map(({ allergen }) => allergen);
  const addsOne = (step) =>
    suggestAllergens([step]).some(({ allergen }) => !listed.includes(allergen));
  return [
    ...ingredients,
    ...splitSteps(procedureEn)
      .map((item) => ({ item }))
      .filter(addsOne),
  ];
}

/** Finding no word is no reason to say "None": only the admin can. */
function firstGuess(recipe, foods) {
  const found = unique([
    ...(recipe.allergens ?? []),
    ...suggestAllergens(foods).map(({ allergen }) => allergen),
  ]);
  return found.length > 0 ? found : null;
}

/** One recipe with its suggestions filled in. Nothing counts until the admin confirms. */
export default function ReviewCard({ recipe, recipes, place, total, onNext }) {
  const { t, line } = useWords();
  const { api } = useKitchen();
  const { ingredients } = recipe;
  const [links, linkField] = useSuggestedLinks(recipe, recipes, { areChosen: true });
  const [foods] = useState(() => foodsOf(recipe));
  const [allergens, setAllergens] = useState(() => firstGuess(recipe, foods));
  const [daysText, setDaysText] = useState(String(recipe.shelfLifeDays ?? ""));
  const shelfLifeDays = wholeNumberIn(daysText, 0, LIMITS.shelfLifeDays);
  const isMistyped = daysText.trim() !== "" && shelfLifeDays === null;
  const progress = t("common.placeOf", { place, total });

  const saving = useTask(async () => {
    const checked = { allergens, allergensStale: false, shelfLifeDays, ...links };
    onNext(
      await api.saveRecipe(recipe.id, { ...recipe, ...checked, changeNote: t("review.note") }),
    );
  });
  const [isSettling, confirm] = useSettling(saving.run, { atFirst: true });

  return (
    <>
      <Page narrow>
        <Progress label={progress} value={(place - 1) / total} />
        <Card>
          <Text role="heading" aria-level={2} size="title">
            {recipe.name}
          </Text>
          <Text>{ingredients.map(line).join("\n") || t("recipe.noIngredients")}</Text>
        </Card>
        <AllergenHints ingredients={foods} />
        <AllergenField
          label={t("fields.allergens")}
          hint={t("review.hint")}
          value={allergens}
          onChange={setAllergens}
        />
        {linkField}
        <ShelfLifeField
          value={daysText}
          onChange={setDaysText}
          error={isMistyped && t("formReasons.days")}
        />
        <Text size="caption" tone="muted">
          {recipe.procedureEn}
        </Text>
      </Page>
      <Footer>
        <ErrorNote error={saving.error} />
        <Button kind="outlined" title={t("import.skip")} onPress={onNext} />
        <Button
          grow
          icon="check"
          title={t("review.confirm")}
          disabled={isSettling || isMistyped || allergens === null}
          busy={saving.isBusy}
          onPress={confirm}
        />
      </Footer>
    </>
  );
}
