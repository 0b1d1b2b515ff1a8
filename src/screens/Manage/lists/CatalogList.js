import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import Pill from "../../../components/controls/Pill.js";
import PillStrip from "../../../components/controls/PillStrip.js";
import EmptyState from "../../../components/status/EmptyState.js";
import Note from "../../../components/status/Note.js";
import Waiting from "../../../components/status/Waiting.js";
import { useWords } from "../../../hooks/useWords.js";
import { needsReview, useCatalog } from "../useCatalog.js";
import AddableList from "./AddableList.js";
import CatalogRow from "./CatalogRow.js";

const FILTERS = {
  all: undefined,
  inactive: (recipe) => !recipe.active,
  spanishMissing: (recipe) => recipe.spanish === "missing",
  spanishStale: (recipe) => recipe.spanish === "stale",
  noShelfLife: (recipe) => recipe.shelfLifeDays === null,
};

export default function CatalogList({ query }) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { book, error, reload } = useCatalog();
  const [filter, setFilter] = useState("all");
  const found = useMemo(
    () => book?.search({ query, where: FILTERS[filter] }).found,
    [book, query, filter],
  );
  const toReview = useMemo(() => book?.search({ where: needsReview }).found.length, [book]);
  const edit = useCallback((id) => navigate("RecipeEditor", { id }), [navigate]);
  const renderItem = useCallback(({ item }) => <CatalogRow recipe={item} onOpen={edit} />, [edit]);
  if (!book) return <Waiting error={error} onRetry={reload} />;

  const firstSteps = book.recipes.size === 0 && (
    <EmptyState
      icon="menu-book"
      title={t("catalog.empty")}
      text={t("catalog.emptyText")}
      action={t("import.title")}
      onAction={() => navigate("Import")}
    />
  );
  return (
    <>
      {toReview > 0 && (
        <Note
          strip
          title={t("review.waiting", { count: toReview })}
          action={t("common.review")}
          onAction={() => navigate("Review")}
        />
      )}
      {!firstSteps && (
        <PillStrip padded>
          {Object.keys(FILTERS).map((name) => (
            <Pill
              key={name}
              title={t(`catalogFilters.${name}`)}
              selected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </PillStrip>
      )}
      <AddableList
        data={found}
        filter={`${filter} ${query}`}
        renderItem={renderItem}
        empty={firstSteps}
        addLabel={t("editor.new")}
        onAdd={() => edit("new")}
      />
    </>
  );
}
