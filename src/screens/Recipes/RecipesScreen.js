import { useCallback, useMemo, useState } from "react";
import { useTheme } from "react-native-paper";
import HeaderButton from "../../components/layout/HeaderButton.js";
import Screen from "../../components/layout/Screen.js";
import EmptyState from "../../components/status/EmptyState.js";
import FirstSync from "../../components/status/FirstSync.js";
import Note from "../../components/status/Note.js";
import { useOverlays } from "../../context/ServicesContext.js";
import { useBook, useHasArrived } from "../../hooks/useCopy.js";
import { useHasRole } from "../../hooks/useCrew.js";
import { useWords } from "../../hooks/useWords.js";
import AvoidDialog from "./browser/AvoidDialog.js";
import RecipeGrid from "./browser/RecipeGrid.js";
import ShelfFilter from "./browser/ShelfFilter.js";

export default function RecipesScreen({ navigation }) {
  const { t, allergenList } = useWords();
  const { isTablet } = useTheme();
  const overlays = useOverlays();
  const book = useBook();
  const hasArrived = useHasArrived("recipes");
  const isAdmin = useHasRole("admin");
  const [query, setQuery] = useState("");
  const [shelf, setShelf] = useState({ field: "category", value: null });
  const [avoided, setAvoided] = useState([]);

  const filter = useMemo(() => {
    const where =
      shelf.value === null ? undefined : (recipe) => recipe[shelf.field] === shelf.value;
    return { query, where, avoided, ingredients: true };
  }, [query, shelf, avoided]);
  const results = useMemo(() => book.search(filter), [book, filter]);
  const open = useCallback((id) => navigation.navigate("Recipe", { id }), [navigation]);

  async function chooseAvoided() {
    setAvoided((await overlays.open(AvoidDialog, { avoided })) ?? avoided);
  }

  function widenSearch() {
    if (shelf.value === null) setQuery("");
    else setShelf({ ...shelf, value: null });
  }

  const nothingFound = (
    <EmptyState
      icon="search-off"
      title={t("browser.noMatches")}
      action={shelf.value === null ? query && t("browser.showAll") : t("browser.searchEverywhere")}
      onAction={widenSearch}
    />
  );

  return (
    <Screen
      search={{ label: t("browser.search"), value: query, onChange: setQuery }}
      actions={
        <HeaderButton
          icon="filter-list"
          label={t("browser.avoid")}
          text={isTablet && t("fields.allergens")}
          onPress={chooseAvoided}
        />
      }
    >
      {!hasArrived && <FirstSync />}
      {hasArrived && book.recipes.size === 0 && (
        <EmptyState
          icon="menu-book"
          title={t("browser.empty")}
          action={isAdmin && t("browser.addRecipes")}
          onAction={() => navigation.navigate("Manage")}
        />
      )}
      {book.recipes.size > 0 && (
        <>
          <ShelfFilter book={book} shelf={shelf} onChange={setShelf} />
          {avoided.length > 0 && (
            <Note
              strip
              icon="no-food"
              title={t("browser.without", { list: allergenList(avoided) })}
              text={t("browser.uncheckedHidden")}
              action={t("browser.clearFilter")}
              onAction={() => setAvoided([])}
            />
          )}
          <RecipeGrid {...{ book, results, filter }} empty={nothingFound} onOpen={open} />
        </>
      )}
    </Screen>
  );
}
