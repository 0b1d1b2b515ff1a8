import { useState } from "react";
import { useTheme } from "react-native-paper";
import UnderlineTabs from "../../../components/controls/UnderlineTabs.js";
import Stack from "../../../components/layout/Stack.js";
import Sheet from "../../../components/overlays/Sheet.js";
import AllergenBadges from "../../../components/recipes/AllergenBadges.js";
import RecipePicture from "../../../components/recipes/RecipePicture.js";
import Note from "../../../components/status/Note.js";
import Text from "../../../components/Text.js";
import { subRecipeIds } from "../../../domain/links.js";
import { coverFileIdOf } from "../../../domain/recipes.js";
import { useBook } from "../../../hooks/useCopy.js";
import { useWords } from "../../../hooks/useWords.js";
import Fact from "../sheet/Fact.js";
import Pager from "./Pager.js";

export default function LinkedReviewer({ recipeId, onClose }) {
  const { t, recipeName, shelfLife, storage } = useWords();
  const { isTablet } = useTheme();
  const book = useBook();
  const [chosen, setChosen] = useState(0);
  const ids = subRecipeIds(book.recipes.get(recipeId) ?? { linkedIds: [] }, book.recipes);
  const subs = ids.flatMap((id) => book.recipes.get(id) ?? []);
  const index = Math.min(chosen, subs.length - 1);

  return (
    <Sheet kind="sheet" body="flush" title={t("recipe.linked")} onClose={onClose}>
      {subs.length < ids.length && <Note strip title={t("recipe.subsMissing")} />}
      <UnderlineTabs
        options={subs.map((sub, value) => ({ value, title: recipeName(sub) }))}
        value={index}
        onChange={setChosen}
      />
      <Pager index={index} onChange={setChosen}>
        {subs.map((sub, place) => (
          <Stack key={sub.id} padded gap="wide">
            <Stack row gap="wide">
              <RecipePicture recipe={sub} fileId={coverFileIdOf(sub)} size={isTablet ? 120 : 72} />
              <Stack grow gap="tight">
                <Text size="display">{recipeName(sub)}</Text>
                <Text tone="muted">
                  {t("common.placeOf", { place: place + 1, total: subs.length })}
                </Text>
              </Stack>
            </Stack>
            <AllergenBadges detailed rollUp={book.allergensOf(sub)} />
            <Stack wrap>
              <Fact label={t("fields.shelfLifeDays")} value={shelfLife(sub.shelfLifeDays)} />
              <Fact label={t("fields.storage")} value={storage(sub) || t("recipe.notSet")} />
            </Stack>
          </Stack>
        ))}
      </Pager>
    </Sheet>
  );
}
