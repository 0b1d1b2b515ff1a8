import SetPinDialog from "../../components/crew/SetPinDialog.js";
import { useUnlocked } from "../../components/crew/useUnlocked.js";
import Note from "../../components/status/Note.js";
import { useOverlays } from "../../context/ServicesContext.js";
import { useIsLocked } from "../../hooks/useClock.js";
import { useIsShared, usePerson } from "../../hooks/useCrew.js";
import { useWords } from "../../hooks/useWords.js";

/** Shows for a few minutes after somebody without a PIN has had to type their password. */
export default function PinOffer() {
  const { t } = useWords();
  const overlays = useOverlays();
  const unlocked = useUnlocked();
  const [person, isShared, isLocked] = [usePerson(), useIsShared(), useIsLocked()];
  if (!isShared || isLocked || person?.hasPin) return null;
  return (
    <Note
      kind="info"
      icon="dialpad"
      text={t("crew.pinPurpose")}
      action={t("crew.choosePin")}
      onAction={unlocked(() => overlays.open(SetPinDialog))}
    />
  );
}
