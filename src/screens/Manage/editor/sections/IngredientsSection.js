import { useMemo, useState } from "react";
import { useFieldArray } from "react-hook-form";
import Button from "../../../../components/controls/Button.js";
import Field from "../../../../components/controls/Field.js";
import Section from "../../../../components/layout/Section.js";
import Stack from "../../../../components/layout/Stack.js";
import { useOverlays } from "../../../../context/ServicesContext.js";
import { readIngredientLines } from "../../../../domain/amounts/ingredientLines.js";
import { COMMON_UNITS } from "../../../../domain/amounts/units.js";
import { useWords } from "../../../../hooks/useWords.js";
import { unique } from "../../../../utils/collections.js";
import PasteDialog from "../../forms/PasteDialog.js";
import { lineValuesOf } from "../recipeForm.js";
import IngredientCard from "./IngredientCard.js";
import { useSubRecipePicker } from "./useSubRecipePicker.js";

export default function IngredientsSection({ form, catalog, recipeId }) {
  const { t } = useWords();
  const overlays = useOverlays();
  const pickSubs = useSubRecipePicker({ form, catalog, recipeId });
  const { fields, append, remove, swap } = useFieldArray({
    control: form.control,
    name: "ingredients",
  });
  const units = useMemo(() => unique([...catalog.units, ...COMMON_UNITS]), [catalog]);
  const [unitsShownOn, setUnitsShownOn] = useState(null);

  function addLine() {
    append(lineValuesOf({ group: form.getValues("ingredients").at(-1)?.group ?? "" }));
  }

  async function paste() {
    const text = await overlays.open(PasteDialog, {
      title: t("editor.paste"),
      hint: t("editor.pasteHint"),
    });
    if (text) append(readIngredientLines(text).map(lineValuesOf), { shouldFocus: false });
  }

  async function linkLine(line) {
    const [id] = (await pickSubs({ multiple: false })) ?? [];
    if (!id) return;
    form.setValue(`${line}.recipeId`, id);
    form.setValue("linkedIds", unique([...form.getValues("linkedIds"), id]));
    if (form.getValues(`${line}.item`) === "")
      form.setValue(`${line}.item`, catalog.recipes.get(id).name);
  }

  return (
    <Section title={t("fields.ingredients")}>
      {fields.map(({ id }, index) => (
        <IngredientCard
          key={id}
          {...{ form, catalog, index }}
          units={unitsShownOn === id && units}
          onUnitFocus={() => setUnitsShownOn(id)}
          onUp={index > 0 && (() => swap(index, index - 1))}
          onDown={index < fields.length - 1 && (() => swap(index, index + 1))}
          onLink={linkLine}
          onRemove={() => remove(index)}
        />
      ))}
      <Field error={form.formState.errors.ingredients?.message}>
        <Stack wrap>
          <Button grow kind="tonal" icon="add" title={t("editor.addLine")} onPress={addLine} />
          <Button grow kind="outlined" title={t("editor.paste")} onPress={paste} />
        </Stack>
      </Field>
    </Section>
  );
}
