import { useState } from "react";
import { useWatch } from "react-hook-form";
import Button from "../../../../components/controls/Button.js";
import IconButton from "../../../../components/controls/IconButton.js";
import Card from "../../../../components/layout/Card.js";
import Stack from "../../../../components/layout/Stack.js";
import Text from "../../../../components/Text.js";
import { useWords } from "../../../../hooks/useWords.js";
import { themedStyles } from "../../../../theme.js";
import { dotted } from "../../../../utils/text.js";
import FormText from "../../forms/FormText.js";
import { Suggestions } from "../../forms/SuggestingText.js";

export default function IngredientCard({
  form,
  catalog,
  index,
  units,
  onUnitFocus,
  onUp,
  onDown,
  onLink,
  onRemove,
}) {
  const { t } = useWords();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const line = `ingredients.${index}`;
  const { itemEs, note, group, recipeId } = useWatch({ control: form.control, name: line }) ?? {};
  const sub = catalog.recipes.get(recipeId);
  const field = (name, label) => ({ control: form.control, name: `${line}.${name}`, label });
  const extras = dotted(note, itemEs, sub && t("editor.linkedTo", { name: sub.name }));

  return (
    <Card
      role="group"
      aria-label={t("editor.lineNumber", { number: index + 1 })}
      style={styles.card}
    >
      <Stack row gap="none">
        <Text bold numberOfLines={1} style={styles.number}>
          {dotted(`${index + 1}`, group)}
        </Text>
        <IconButton
          icon="arrow-upward"
          label={t("editor.moveUp")}
          disabled={!onUp}
          onPress={onUp}
        />
        <IconButton
          icon="arrow-downward"
          label={t("editor.moveDown")}
          disabled={!onDown}
          onPress={onDown}
        />
        <IconButton
          icon={isOpen ? "expand-less" : "more-horiz"}
          label={t("editor.lineExtras")}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
        <IconButton icon="delete-outline" label={t("common.remove")} onPress={onRemove} />
      </Stack>
      <Stack wrap style={styles.fields}>
        <FormText
          {...field("qty", t("fields.qty"))}
          keyboardType="numbers-and-punctuation"
          style={styles.short}
        />
        <FormText
          {...field("unit", t("fields.unit"))}
          autoCapitalize="none"
          autoCorrect={false}
          onFocus={onUnitFocus}
          style={styles.short}
        />
        {/* A new English item must never show under its old Spanish name. */}
        <FormText
          {...field("item", t("editor.item"))}
          onEdit={() => form.setValue(`${line}.itemEs`, "")}
          style={styles.long}
        />
      </Stack>
      {units && <Suggestions form={form} name={`${line}.unit`} values={units} />}
      {!isOpen && extras !== "" && (
        <Text size="caption" tone="muted">
          {extras}
        </Text>
      )}
      {isOpen && (
        <>
          <FormText {...field("note", t("fields.note"))} />
          <FormText {...field("itemEs", t("fields.itemEs"))} />
          <FormText {...field("group", t("fields.group"))} />
          {sub ? (
            <Button
              kind="outlined"
              icon="link-off"
              title={t("editor.notThisSub", { name: sub.name })}
              onPress={() => form.setValue(`${line}.recipeId`, null)}
            />
          ) : (
            <Button
              kind="outlined"
              icon="link"
              title={t("editor.linkLine")}
              onPress={() => onLink(line)}
            />
          )}
        </>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ isTablet }) => ({
  card: { paddingTop: 0, gap: 6 },
  number: { flex: 1 },
  fields: { alignItems: "flex-start" },
  short: { flexGrow: 1, flexBasis: 110 },
  long: { flexGrow: 8, flexBasis: isTablet ? 260 : "100%" },
}));
