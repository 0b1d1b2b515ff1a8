import Button from "../../../components/controls/Button.js";
import { useOverlays } from "../../../context/ServicesContext.js";
import { amountText } from "../../../domain/amounts/scale.js";
import { useWords } from "../../../hooks/useWords.js";
import ScaleDialog from "./ScaleDialog.js";
import { factorLabel } from "./useScale.js";

/** As written, then each system that would change something. */
function systemsOf({ ingredients }, { liquidOunces }) {
  const changes = (system) => (ingredient) =>
    amountText(ingredient, { system, liquidOunces }) !== amountText(ingredient, { liquidOunces });
  return [null, ...["metric", "us"].filter((system) => ingredients.some(changes(system)))];
}

export default function ScaleButtons({ recipe, scale }) {
  const { t } = useWords();
  const overlays = useOverlays();
  if (recipe.ingredients.every(({ qty }) => qty === null)) return null;
  const systems = systemsOf(recipe, scale);
  const nextSystem = systems[(systems.indexOf(scale.system) + 1) % systems.length];

  async function chooseFactor() {
    const factor = await overlays.open(ScaleDialog, { recipe, scale });
    if (factor) scale.setFactor(factor);
  }

  return (
    <>
      {systems.length > 1 && (
        <Button
          kind="text"
          icon="swap-horiz"
          title={t(`systems.${nextSystem ?? "written"}`)}
          onPress={() => scale.setSystem(nextSystem)}
        />
      )}
      <Button
        kind="tonal"
        icon="scale"
        title={factorLabel(scale.factor)}
        aria-label={`${t("scale.title")} ${factorLabel(scale.factor)}`}
        onPress={chooseFactor}
      />
    </>
  );
}
