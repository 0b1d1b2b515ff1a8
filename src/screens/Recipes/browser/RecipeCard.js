import { memo } from "react";
import { useTheme } from "react-native-paper";
import Touchable from "../../../components/controls/Touchable.js";
import { useCardStyles } from "../../../components/layout/Card.js";
import Stack from "../../../components/layout/Stack.js";
import AllergenBadges from "../../../components/recipes/AllergenBadges.js";
import RecipePicture from "../../../components/recipes/RecipePicture.js";
import Text from "../../../components/Text.js";
import { matcherFor } from "../../../domain/book.js";
import { coverFileIdOf } from "../../../domain/recipes.js";
import { useWords } from "../../../hooks/useWords.js";
import { themedStyles } from "../../../theme.js";
import { dotted } from "../../../utils/text.js";

function detailOf(recipe, foundBy, { t, shelfLife, itemName }) {
  const matches = foundBy && matcherFor(foundBy);
  const ingredient =
    matches && recipe.ingredients.find(({ item, itemEs }) => matches(item, itemEs));
  if (ingredient) return t("browser.madeWith", { item: itemName(ingredient) });
  const keeps = recipe.type === "prep" && recipe.shelfLifeDays !== null;
  return dotted(
    t(`types.${recipe.type}`),
    keeps ? shelfLife(recipe.shelfLifeDays) : recipe.station,
  );
}

/** `foundBy` is the search that found the recipe through an ingredient and not its name. */
function RecipeCard({ recipe, rollUp, isFlagged, foundBy, onOpen }) {
  const words = useWords();
  const styles = useStyles();
  const { isTablet } = useTheme();
  return (
    <Touchable
      testID="recipe-card"
      onPress={() => onOpen(recipe.id)}
      style={[useCardStyles().card, styles.card]}
    >
      <RecipePicture recipe={recipe} fileId={coverFileIdOf(recipe)} size={isTablet ? 108 : 72} />
      <Stack grow gap="tight">
        <Text bold size="lead" numberOfLines={3}>
          {words.recipeName(recipe)}
        </Text>
        <Text size={isTablet ? "small" : "caption"} tone="muted" numberOfLines={1}>
          {detailOf(recipe, foundBy, words)}
        </Text>
        {isFlagged && (
          <Text bold size="small" tone="error">
            {words.t("recipe.allergensChanged")}
          </Text>
        )}
        <AllergenBadges rollUp={rollUp} />
      </Stack>
    </Touchable>
  );
}

export default memo(RecipeCard);

const useStyles = themedStyles(({ sizes }) => ({
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: sizes.gap + 4,
    margin: sizes.gutter / 3,
    padding: sizes.gap + 2,
  },
}));
