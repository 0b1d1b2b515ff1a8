import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Touchable from "../../../components/controls/Touchable.js";
import Stack from "../../../components/layout/Stack.js";
import AllergenBadges from "../../../components/recipes/AllergenBadges.js";
import MediaViewer from "../../../components/recipes/MediaViewer.js";
import RecipePicture from "../../../components/recipes/RecipePicture.js";
import { useOverlays } from "../../../context/ServicesContext.js";
import { scaleYield } from "../../../domain/amounts/scale.js";
import { coverFileIdOf } from "../../../domain/recipes.js";
import { useWords } from "../../../hooks/useWords.js";
import Fact from "./Fact.js";
import { factorLabel } from "./useScale.js";

function yieldOf({ yieldText }, scale, language) {
  if (!yieldText || (scale.factor === 1 && !scale.system && language === "en")) return yieldText;
  const unscalable = scale.factor === 1 ? yieldText : `${factorLabel(scale.factor)} ${yieldText}`;
  return scaleYield(yieldText, { ...scale, language }) ?? unscalable;
}

export default function RecipeFacts({ recipe, rollUp, scale }) {
  const { t, language, shelfLife, storage } = useWords();
  const { isTablet } = useTheme();
  const overlays = useOverlays();
  const fileId = coverFileIdOf(recipe);
  const startAt = recipe.media.findIndex((entry) => entry.fileId === fileId);
  const picture = <RecipePicture recipe={recipe} fileId={fileId} size={isTablet ? 140 : 88} />;
  const allergens = <AllergenBadges detailed rollUp={rollUp} />;

  return (
    <>
      <Stack row gap="wide" style={styles.top}>
        {fileId ? (
          <Touchable
            aria-label={t("recipe.enlarge")}
            onPress={() => overlays.open(MediaViewer, { media: recipe.media, startAt })}
          >
            {picture}
          </Touchable>
        ) : (
          picture
        )}
        <Stack grow style={styles.facts}>
          <Stack wrap>
            <Fact label={t("fields.yieldText")} value={yieldOf(recipe, scale, language)} />
            <Fact label={t("fields.shelfLifeDays")} value={shelfLife(recipe.shelfLifeDays)} />
            <Fact label={t("fields.storage")} value={storage(recipe)} />
            <Fact label={t("fields.station")} value={recipe.station} />
          </Stack>
          {isTablet && allergens}
        </Stack>
      </Stack>
      {!isTablet && allergens}
    </>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: "flex-start" },
  facts: { alignSelf: "center" },
});
