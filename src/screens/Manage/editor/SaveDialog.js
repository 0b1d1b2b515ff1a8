import { useState } from "react";
import Button from "../../../components/controls/Button.js";
import SwitchRow from "../../../components/controls/SwitchRow.js";
import TextField from "../../../components/controls/TextField.js";
import Card from "../../../components/layout/Card.js";
import Sheet from "../../../components/overlays/Sheet.js";
import ChangeList from "../../../components/recipes/ChangeList.js";
import { LIMITS } from "../../../constants/limits.js";
import { rollUpAllergens } from "../../../domain/allergens.js";
import { changesWithin, isSafetyChange } from "../../../domain/changes.js";
import { hasSameItems } from "../../../domain/recipes.js";
import { isSpanishBehind } from "../../../domain/spanish.js";
import { useWords } from "../../../hooks/useWords.js";
import AllergenField from "../forms/AllergenField.js";
import AllergenHints from "../forms/AllergenHints.js";
import { useSuggestedLinks } from "../forms/useSuggestedLinks.js";

/** The last look before a save: what changes, what must be confirmed, and who is told. */
export default function SaveDialog({ base, content, catalog, earlier, onClose }) {
  const { t } = useWords();
  const [allergens, setAllergens] = useState(content.allergens);
  const [spanishConfirmed, setSpanishConfirmed] = useState(false);
  const [changeNote, setChangeNote] = useState(earlier.changeNote);
  const [notify, setNotify] = useState(earlier.notify);

  const itemsMoved =
    base.allergens !== null &&
    (base.allergensStale || !hasSameItems(base.ingredients, content.ingredients));
  const [links, linkField] = useSuggestedLinks({ ...base, ...content }, catalog.recipes, {
    areChosen: base.version === 0 || itemsMoved,
  });
  const draft = { ...base, ...content, ...links, allergens, allergensStale: false };
  const changes = base.version > 0 ? changesWithin(catalog.recipes, base, draft) : [];
  const mustNotify = changes.some(isSafetyChange);
  const spanishInDoubt = isSpanishBehind(base, draft);
  const answers = {
    ...links,
    allergens,
    allergensStale: false,
    spanishStale: spanishInDoubt,
    spanishConfirmed,
    changeNote,
    notify,
  };

  const footer = (
    <>
      <Button grow kind="outlined" title={t("form.keepEditing")} onPress={onClose} />
      <Button
        grow
        title={t(itemsMoved ? "editor.confirmAndSave" : "editor.saveRecipe")}
        onPress={() => onClose(answers)}
      />
    </>
  );
  return (
    <Sheet title={content.name} footer={footer} onClose={onClose}>
      {linkField}
      {(itemsMoved || content.allergens === null) && (
        <AllergenField
          label={t(itemsMoved ? "editor.reconfirm" : "fields.allergens")}
          value={allergens}
          onChange={setAllergens}
        />
      )}
      {(itemsMoved || base.allergens === null) && (
        <AllergenHints
          ingredients={content.ingredients}
          covered={rollUpAllergens(draft, catalog.recipes).allergens}
        />
      )}
      {spanishInDoubt && (
        <SwitchRow
          flush
          title={t("editor.spanishRight")}
          detail={t("editor.spanishBehind")}
          value={spanishConfirmed}
          onChange={setSpanishConfirmed}
        />
      )}
      <SwitchRow
        flush
        title={t("editor.notify")}
        detail={t(mustNotify ? "editor.mustNotify" : "editor.notifyHint")}
        value={notify || mustNotify}
        onChange={setNotify}
      />
      <TextField
        label={t("editor.changeNote")}
        maxLength={LIMITS.changeNote}
        value={changeNote}
        onChangeText={setChangeNote}
      />
      {changes.length > 0 && (
        <Card>
          <ChangeList changes={changes} />
        </Card>
      )}
    </Sheet>
  );
}
