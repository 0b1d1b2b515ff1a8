import { useWatch } from "react-hook-form";
import Field from "../../../../components/controls/Field.js";
import Section from "../../../../components/layout/Section.js";
import AllergenBadges from "../../../../components/recipes/AllergenBadges.js";
import { rollUpAllergens } from "../../../../domain/allergens.js";
import { useWords } from "../../../../hooks/useWords.js";
import AllergenField from "../../forms/AllergenField.js";
import AllergenHints from "../../forms/AllergenHints.js";
import FormControl from "../../forms/FormControl.js";

export default function AllergenSection({ form: { control }, catalog }) {
  const { t } = useWords();
  const [allergens, linkedIds, ingredients] = useWatch({
    control,
    name: ["allergens", "linkedIds", "ingredients"],
  });
  const rollUp = rollUpAllergens({ allergens, linkedIds }, catalog.recipes);
  return (
    <Section title={t("fields.allergens")}>
      <FormControl as={AllergenField} control={control} name="allergens" />
      <AllergenHints ingredients={ingredients} covered={rollUp.allergens} />
      {linkedIds.length > 0 && (
        <Field label={t("editor.cooksSee")}>
          <AllergenBadges detailed rollUp={rollUp} />
        </Field>
      )}
    </Section>
  );
}
