import IconButton from "../../../components/controls/IconButton.js";
import RoundCheck from "../../../components/controls/RoundCheck.js";
import Row from "../../../components/layout/Row.js";
import Stack from "../../../components/layout/Stack.js";
import { useAsk } from "../../../components/overlays/QuestionDialog.js";
import AllergenBadges from "../../../components/recipes/AllergenBadges.js";
import Tag from "../../../components/Tag.js";
import { splitSteps } from "../../../domain/steps.js";
import { useWords } from "../../../hooks/useWords.js";
import { dotted } from "../../../utils/text.js";
import { useLocationName } from "../forms/useOptions.js";

export default function IncomingRow({ recipe, isTicked, onTick, onEdit }) {
  const { t, line, shelfLife } = useWords();
  const ask = useAsk();
  const chosenScope = useLocationName()(recipe.locationId);
  const { name, labelName, ingredients, match } = recipe;
  const steps = splitSteps(recipe.procedureEn);
  const keepsOwnScope = recipe.locationId === undefined;
  const type = recipe.type ?? (!match && "prep");

  async function showWhole() {
    const message = [
      ...ingredients.map(line),
      "",
      ...steps.map((step, at) => `${at + 1}. ${step}`),
    ].join("\n");
    if (await ask({ title: name, message, cancel: t("common.done"), confirm: t("import.setOne") }))
      onEdit();
  }

  return (
    <Stack row gap="none">
      <Stack grow>
        <Row
          role="checkbox"
          aria-checked={isTicked}
          start={<RoundCheck checked={isTicked} />}
          end={false}
          title={name}
          detail={dotted(
            type && t(`types.${type}`),
            recipe.category,
            recipe.station,
            keepsOwnScope ? recipe.locationName : chosenScope,
            recipe.shelfLifeDays !== null && shelfLife(recipe.shelfLifeDays),
            t("import.ingredients", { count: ingredients.length }),
            t("import.steps", { count: steps.length }),
          )}
          onPress={() => onTick(!isTicked)}
        >
          <Stack wrap gap="tight">
            {match && (
              <Tag kind={isTicked ? "accent" : "neutral"}>
                {t(isTicked ? "import.update" : "import.skip")}
              </Tag>
            )}
            {match?.active === false && <Tag>{t("catalog.inactive")}</Tag>}
            {keepsOwnScope && recipe.addsLocation && (
              <Tag kind="warning">{t("import.addsLocation")}</Tag>
            )}
            {labelName !== name && (
              <Tag kind="accent">{t("import.label", { name: labelName })}</Tag>
            )}
            <AllergenBadges
              rollUp={{ allergens: recipe.allergens ?? [], checked: recipe.allergensChecked }}
            />
          </Stack>
        </Row>
      </Stack>
      <IconButton icon="visibility" label={t("import.view", { name })} onPress={showWhole} />
    </Stack>
  );
}
