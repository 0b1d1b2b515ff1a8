import { useCallback } from "react";
import { useTheme } from "react-native-paper";
import List from "../../../components/layout/List.js";
import { HOUR } from "../../../constants/time.js";
import { hasRecentAllergenChange } from "../../../domain/allergens.js";
import { useClock } from "../../../hooks/useClock.js";
import { useColumns } from "../../../hooks/useColumns.js";
import { themedStyles } from "../../../theme.js";
import RecipeCard from "./RecipeCard.js";

// A new filter then refills the cards on the screen, and mounts none.
const byPlace = (recipe, place) => String(place);

export default function RecipeGrid({
  book,
  results: { found, namedCount },
  filter,
  empty,
  onOpen,
}) {
  const styles = useStyles();
  const columns = useColumns(useTheme().isTablet ? 370 : 320);
  const hour = useClock((now) => now - (now % HOUR));

  const renderItem = useCallback(
    ({ item, index }) => (
      <RecipeCard
        recipe={item}
        rollUp={book.allergensOf(item)}
        isFlagged={hasRecentAllergenChange(item, hour)}
        foundBy={index < namedCount ? null : filter.query}
        onOpen={onOpen}
      />
    ),
    [book, hour, namedCount, filter, onOpen],
  );

  return (
    <List
      data={found}
      filter={filter}
      keyExtractor={byPlace}
      numColumns={columns}
      renderItem={renderItem}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles(({ sizes }) => ({
  content: { paddingHorizontal: (sizes.gutter * 2) / 3, paddingVertical: sizes.gap / 2 },
}));
