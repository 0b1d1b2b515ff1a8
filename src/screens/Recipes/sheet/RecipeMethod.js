import { StyleSheet } from "react-native";
import Section from "../../../components/layout/Section.js";
import Stack from "../../../components/layout/Stack.js";
import MediaGrid from "../../../components/recipes/MediaGrid.js";
import MediaViewer from "../../../components/recipes/MediaViewer.js";
import { useOverlays } from "../../../context/ServicesContext.js";
import { coverFileIdOf } from "../../../domain/recipes.js";
import { useColumns } from "../../../hooks/useColumns.js";
import { useWords } from "../../../hooks/useWords.js";
import IngredientTable from "./IngredientTable.js";
import ScaleButtons from "./ScaleButtons.js";
import Steps from "./Steps.js";

/** Ingredients beside the procedure, or above it where the screen is narrow. */
export default function RecipeMethod({ recipe, book, scale }) {
  const { t } = useWords();
  const overlays = useOverlays();
  const isWide = useColumns(480) >= 2;
  const { media } = recipe;
  return (
    <>
      <Stack gap="wide" style={isWide && styles.columns}>
        <Section
          title={t("fields.ingredients")}
          actions={<ScaleButtons {...{ recipe, scale }} />}
          style={isWide && styles.ingredients}
        >
          <IngredientTable key={recipe.version} {...{ recipe, book, scale }} />
        </Section>
        <Section title={t("fields.procedureEn")} style={isWide && styles.procedure}>
          <Steps recipe={recipe} />
        </Section>
      </Stack>
      {media.some(({ fileId }) => fileId !== coverFileIdOf(recipe)) && (
        <Section title={t("fields.media")}>
          <MediaGrid
            media={media}
            onOpen={(startAt) => overlays.open(MediaViewer, { media, startAt })}
          />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: 40 },
  ingredients: { flex: 5 },
  procedure: { flex: 6 },
});
