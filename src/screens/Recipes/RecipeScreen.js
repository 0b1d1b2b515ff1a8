import { useEffect, useState } from "react";
import Page from "../../components/layout/Page.js";
import Screen from "../../components/layout/Screen.js";
import EmptyState from "../../components/status/EmptyState.js";
import FirstSync from "../../components/status/FirstSync.js";
import { useKitchen } from "../../context/ServicesContext.js";
import { useBook, useHasArrived, useList } from "../../hooks/useCopy.js";
import { useWords } from "../../hooks/useWords.js";
import { SpanishCard } from "./gestureParts.js";
import RecipeActions from "./sheet/RecipeActions.js";
import RecipeAlerts from "./sheet/RecipeAlerts.js";
import RecipeFacts from "./sheet/RecipeFacts.js";
import RecipeMethod from "./sheet/RecipeMethod.js";
import { useScale } from "./sheet/useScale.js";

function SpecSheet({ recipe, book, prepItemId }) {
  const { screen } = useKitchen();
  const prepItem = useList("prep").find(
    ({ id, recipeId }) => id === prepItemId && recipeId === recipe.id,
  );
  const scale = useScale(recipe, prepItem?.targetQty);
  const rollUp = book.allergensOf(recipe);
  const [showsSpanish, setShowsSpanish] = useState(false);
  useEffect(() => screen.holdAwake(), [screen]);

  return (
    <>
      <Page testID="spec-sheet" strips={<RecipeAlerts {...{ recipe, prepItem, scale }} />}>
        <RecipeFacts {...{ recipe, rollUp, scale }} />
        <RecipeMethod {...{ recipe, book, scale }} />
      </Page>
      <RecipeActions {...{ recipe, prepItem }} onSpanish={() => setShowsSpanish(!showsSpanish)} />
      {showsSpanish && recipe.procedureEs !== "" && (
        <SpanishCard {...{ recipe, rollUp, scale }} onClose={() => setShowsSpanish(false)} />
      )}
    </>
  );
}

export default function RecipeScreen({ route: { params }, navigation }) {
  const { t, recipeName } = useWords();
  const book = useBook();
  const hasArrived = useHasArrived("recipes");
  const recipe = book.recipes.get(params.id);

  return (
    <Screen title={recipe ? recipeName(recipe) : t("recipe.title")}>
      {recipe && <SpecSheet key={recipe.id} {...{ recipe, book }} prepItemId={params.prepItemId} />}
      {!hasArrived && <FirstSync />}
      {hasArrived && !recipe && (
        <EmptyState
          icon="menu-book"
          title={t("recipe.missing")}
          action={t("browser.showAll")}
          onAction={() => navigation.popTo("Tabs", { screen: "Recipes" })}
        />
      )}
    </Screen>
  );
}
