import Button from "../../components/controls/Button.js";
import Card from "../../components/layout/Card.js";
import Stack from "../../components/layout/Stack.js";
import ChangeList from "../../components/recipes/ChangeList.js";
import Note from "../../components/status/Note.js";
import Text from "../../components/Text.js";
import { predatesAllergenChange, shelfOn } from "../../domain/batches.js";
import { dateAndTime, shortDate } from "../../domain/dates.js";
import { useToday } from "../../hooks/useClock.js";
import { useBook, useList } from "../../hooks/useCopy.js";
import { useWords } from "../../hooks/useWords.js";

/** One recipe's waiting updates, the dishes that they reach, and batches made the old way. */
export default function UpdateCard({ updates, resting, onAcknowledge }) {
  const { t, recipeName } = useWords();
  const book = useBook();
  const shelf = Object.values(shelfOn(useToday(), useList("batches"))).flat();
  const latest = updates.at(-1);
  const recipe = book.recipes.get(latest.recipeId);
  const uses = book.usesOf(latest.recipeId);
  const reachedIds = [latest.recipeId, ...uses.map(({ id }) => id)];
  const movesAllergens = updates.some(({ changes }) =>
    changes.some(({ kind }) => kind === "allergens"),
  );
  const olderBatches = shelf
    .filter((batch) => movesAllergens && reachedIds.includes(batch.recipeId))
    .filter((batch) => predatesAllergenChange(batch, book))
    .map(
      ({ itemText, prepDate, chefName }) =>
        `${itemText} · ${t("useBy.made", { date: shortDate(prepDate), name: chefName })}`,
    );

  return (
    <Card>
      <Text role="heading" size="heading">
        {recipe ? recipeName(recipe) : latest.recipeName}
      </Text>
      {updates.map(({ id, note, changes, createdAt }) => (
        <Stack key={id} gap="tight">
          <Text size="caption" tone="muted">
            {dateAndTime(createdAt)}
          </Text>
          {note !== "" && <Text bold>{note}</Text>}
          <ChangeList changes={changes} />
        </Stack>
      ))}
      {uses.length > 0 && (
        <Note
          kind="info"
          icon="link"
          title={t("updates.affects")}
          text={uses.map(recipeName).join(", ")}
        />
      )}
      {olderBatches.length > 0 && (
        <Note title={t("updates.olderBatches")} text={olderBatches.join("\n")} />
      )}
      <Button
        icon="check"
        title={t("updates.acknowledge")}
        resting={resting}
        onPress={onAcknowledge}
      />
    </Card>
  );
}
