import { useTheme } from "react-native-paper";
import { useOverlays } from "../../context/ServicesContext.js";
import { useIsShared, usePerson } from "../../hooks/useCrew.js";
import { useWords } from "../../hooks/useWords.js";
import { firstNameOf, initialsOf } from "../../utils/text.js";
import HeaderButton from "../layout/HeaderButton.js";
import CrewDialog from "./CrewDialog.js";

/** Who is at a shared tablet. A tap lets somebody else take over. */
export default function PersonChip() {
  const { t } = useWords();
  const { isTablet } = useTheme();
  const overlays = useOverlays();
  const name = usePerson()?.displayName;
  if (!useIsShared() || !name) return null;
  return (
    <HeaderButton
      icon={isTablet ? "person" : undefined}
      text={(!isTablet && initialsOf(name)) || firstNameOf(name)}
      label={t("crew.switchFrom", { name })}
      onPress={() => overlays.open(CrewDialog)}
    />
  );
}
