import { useWatch } from "react-hook-form";
import Button from "../../../../components/controls/Button.js";
import IconButton from "../../../../components/controls/IconButton.js";
import Row from "../../../../components/layout/Row.js";
import Section from "../../../../components/layout/Section.js";
import { useAsk } from "../../../../components/overlays/QuestionDialog.js";
import AllergenBadges from "../../../../components/recipes/AllergenBadges.js";
import { rollUpAllergens } from "../../../../domain/allergens.js";
import { useWords } from "../../../../hooks/useWords.js";
import { toggled } from "../../../../utils/collections.js";
import { useSubRecipePicker } from "./useSubRecipePicker.js";

export default function LinksSection({ form, catalog, recipeId }) {
  const { t, allergenList } = useWords();
  const ask = useAsk();
  const pickSubs = useSubRecipePicker({ form, catalog, recipeId });
  const linkedIds = useWatch({ control: form.control, name: "linkedIds" });
  const subs = linkedIds.flatMap((id) => catalog.recipes.get(id) ?? []);

  async function relink(nextIds) {
    if (!nextIds) return;
    const [before, after] = [linkedIds, nextIds].map((ids) =>
      rollUpAllergens({ ...form.getValues(), linkedIds: ids }, catalog.recipes),
    );
    const lost = before.allergens.filter((allergen) => !after.allergens.includes(allergen));
    const question = {
      title: t("editor.unlinkTitle"),
      message: t("editor.unlinkText", { list: allergenList(lost) }),
      confirm: t("editor.unlink"),
      danger: true,
    };
    if (lost.length > 0 && !(await ask(question))) return;

    form.setValue("linkedIds", nextIds);
    form.getValues("ingredients").forEach((line, index) => {
      if (line.recipeId && !nextIds.includes(line.recipeId))
        form.setValue(`ingredients.${index}.recipeId`, null);
    });
  }

  return (
    <Section title={t("fields.linkedIds")}>
      {subs.map((sub) => (
        <Row
          flush
          key={sub.id}
          icon="link"
          title={sub.name}
          end={
            <IconButton
              icon="link-off"
              label={`${t("editor.unlink")} ${sub.name}`}
              onPress={() => relink(toggled(linkedIds, sub.id))}
            />
          }
        >
          <AllergenBadges rollUp={catalog.allergensOf(sub)} />
        </Row>
      ))}
      <Button
        kind="tonal"
        icon="add-link"
        title={t("editor.chooseSubs")}
        onPress={() => pickSubs({ multiple: true }).then(relink)}
      />
    </Section>
  );
}
