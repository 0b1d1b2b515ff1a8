import { useCallback, useEffect, useEffectEvent, useState } from "react";
import Screen from "../../../components/layout/Screen.js";
import EmptyState from "../../../components/status/EmptyState.js";
import Waiting from "../../../components/status/Waiting.js";
import { useKitchen } from "../../../context/ServicesContext.js";
import { useLoaded } from "../../../hooks/useLoaded.js";
import { useRefresh } from "../../../hooks/useServerData.js";
import { useWords } from "../../../hooks/useWords.js";
import { needsReview, useCatalog } from "../useCatalog.js";
import ReviewCard from "./ReviewCard.js";

function Queue({ catalog, onLeave }) {
  const { t } = useWords();
  const { api } = useKitchen();
  // Preps go first, so that a dish meets its sub recipes already checked.
  const [ids] = useState(() =>
    catalog
      .search({ where: needsReview })
      .found.sort((a, b) => (b.type === "prep") - (a.type === "prep"))
      .map(({ id }) => id),
  );
  const [recipes, setRecipes] = useState(catalog.recipes);
  const [place, setPlace] = useState(0);
  const id = ids[place];
  const {
    value: recipe,
    error,
    retry,
  } = useLoaded(useCallback(async () => id && api.recipe(id), [api, id]));

  function goOn(saved) {
    if (saved) setRecipes(new Map(recipes).set(saved.id, saved));
    setPlace(place + 1);
  }

  if (!id) {
    const left = ids.filter((each) => needsReview(recipes.get(each))).length;
    const title = left > 0 ? t("review.waiting", { count: left }) : t("review.done");
    return (
      <EmptyState icon="fact-check" title={title} action={t("common.done")} onAction={onLeave} />
    );
  }
  if (!recipe) return <Waiting error={error} onRetry={retry} />;
  return (
    <ReviewCard
      key={id}
      recipe={recipe}
      recipes={recipes}
      place={place + 1}
      total={ids.length}
      onNext={goOn}
    />
  );
}

/** Steps through the recipes whose allergens nobody has checked. */
export default function ReviewScreen({ navigation }) {
  const { t } = useWords();
  const { book, error, reload } = useCatalog();
  const refresh = useEffectEvent(useRefresh());
  useEffect(() => () => void refresh("catalog"), []);
  const leave = () => navigation.popTo("Tabs", { screen: "Manage" });
  return (
    <Screen title={t("review.title")}>
      {book ? <Queue catalog={book} onLeave={leave} /> : <Waiting error={error} onRetry={reload} />}
    </Screen>
  );
}
