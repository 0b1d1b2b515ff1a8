import { memo } from "react";
import { useTheme } from "react-native-paper";
import Row from "../../../components/layout/Row.js";
import Stack from "../../../components/layout/Stack.js";
import RecipePicture from "../../../components/recipes/RecipePicture.js";
import Tag from "../../../components/Tag.js";
import Text from "../../../components/Text.js";
import { calendarDate, shortDate } from "../../../domain/dates.js";
import { usePerson } from "../../../hooks/useCrew.js";
import { useWords } from "../../../hooks/useWords.js";

function CatalogRow({ recipe, onOpen }) {
  const { t } = useWords();
  const { sizes } = useTheme();
  const scope = usePerson()?.locations.find(({ id }) => id === recipe.locationId);
  const picture = (
    <RecipePicture recipe={recipe} fileId={recipe.coverFileId} size={sizes.target + 8} />
  );
  return (
    <Row start={picture} title={recipe.name} onPress={() => onOpen(recipe.id)}>
      <Stack wrap gap="tight">
        <Text size="caption" tone="muted">{`${shortDate(calendarDate(recipe.updatedAt))} `}</Text>
        <Tag kind={recipe.active ? "good" : "neutral"}>
          {t(recipe.active ? "catalog.active" : "catalog.inactive")}
        </Tag>
        {scope && <Tag kind="accent">{scope.name}</Tag>}
      </Stack>
    </Row>
  );
}

export default memo(CatalogRow);
