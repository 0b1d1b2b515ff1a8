import { useState } from "react";
import Button from "../../../components/controls/Button.js";
import ChoiceField from "../../../components/controls/ChoiceField.js";
import Card from "../../../components/layout/Card.js";
import Footer from "../../../components/layout/Footer.js";
import Page from "../../../components/layout/Page.js";
import ErrorNote from "../../../components/status/ErrorNote.js";
import Progress from "../../../components/status/Progress.js";
import Text from "../../../components/Text.js";
import { LIMITS } from "../../../constants/limits.js";
import { useKitchen } from "../../../context/ServicesContext.js";
import { linkFault } from "../../../domain/links.js";
import { suggestAllergens, suggestLinks } from "../../../domain/suggestions.js";
import { useSettling } from "../../../hooks/useSettling.js";
import { useTask } from "../../../hooks/useTask.js";
import { useWords } from "../../../hooks/useWords.js";
import { unique } from "../../../utils/collections.js";
import { wholeNumberIn } from "../../../utils/numbers.js";
import AllergenField from "../forms/AllergenField.js";
import AllergenHints from "../forms/AllergenHints.js";
import ShelfLifeField from "../forms/ShelfLifeField.js";

function linksFor(recipe, recipes) {
  const preps = [...recipes.values()].filter((sub) => !linkFault(recipe, sub, recipes));
  return suggestLinks(recipe.ingredients, preps).filter(
    ({ index }) => !recipe.ingredients[index].recipeId,
  );
}

/** One recipe with its suggestions filled in. Nothing counts until the admin confirms. */
export default function ReviewCard({ recipe, recipes, place, total, onNext }) {
  const { t, line } = useWords();
  const { api } = useKitchen();
  const { ingredients } = recipe;
  const [offered] = useState(() => linksFor(recipe, recipes));
  const [links, setLinks] = useState(offered.map(({ index }) => index));
  const [allergens, setAllergens] = useState(() =>
    unique([
      ...(recipe.allergens ?? []),
      ...suggestAllergens(ingredients).map(({ allergen }) => allergen),
    ]),
  );
  const [daysText, setDaysText] = useState(String(recipe.shelfLifeDays ?? ""));
  const shelfLifeDays = wholeNumberIn(daysText, 0, LIMITS.shelfLifeDays);
  const isMistyped = daysText.trim() !== "" && shelfLifeDays === null;
  const progress = t("common.placeOf", { place, total });

  const saving = useTask(async () => {
    const subAt = (at) => offered.find(({ index }) => index === at && links.includes(at))?.recipeId;
    const linked = ingredients.map((ingredient, at) => ({ recipeId: subAt(at), ...ingredient }));
    const checked = { allergens, allergensStale: false, shelfLifeDays, ingredients: linked };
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
        <AllergenHints ingredients={ingredients} />
        <AllergenField
          label={t("fields.allergens")}
          hint={t("review.hint")}
          value={allergens}
          onChange={setAllergens}
        />
        {offered.length > 0 && (
          <ChoiceField
            multiple
            label={t("fields.linkedIds")}
            options={offered.map(({ index, recipeId }) => ({
              value: index,
              title: recipes.get(recipeId).name,
            }))}
            value={links}
            onChange={setLinks}
          />
        )}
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
