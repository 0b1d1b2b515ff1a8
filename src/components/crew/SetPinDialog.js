import { useEffect, useState } from "react";
import { useKitchen, useOverlays } from "../../context/ServicesContext.js";
import { useIsLocked } from "../../hooks/useClock.js";
import { usePerson } from "../../hooks/useCrew.js";
import { useTask } from "../../hooks/useTask.js";
import { useWords } from "../../hooks/useWords.js";
import Button from "../controls/Button.js";
import Sheet from "../overlays/Sheet.js";
import ErrorNote from "../status/ErrorNote.js";
import PinPad from "./PinPad.js";

export default function SetPinDialog({ onClose }) {
  const { t } = useWords();
  const { crew } = useKitchen();
  const { toast } = useOverlays();
  const hasPin = usePerson()?.hasPin;
  const [first, setFirst] = useState(null);
  const [differed, setDiffered] = useState(false);

  // Left open, it would let whoever comes by choose a manager's PIN.
  const isLocked = useIsLocked();
  useEffect(() => {
    if (isLocked) onClose();
  }, [isLocked, onClose]);

  const save = useTask(async (pin) => {
    await crew.setPin(pin);
    if (pin) toast(t("crew.pinSaved"));
    onClose();
  });

  function enter(pin) {
    if (pin === first) return save.run(pin);
    setDiffered(first !== null);
    return setFirst(first === null ? pin : null);
  }

  return (
    <Sheet title={t("crew.choosePin")} onClose={onClose}>
      <PinPad
        prompt={t(first === null ? "crew.pinPurpose" : "crew.repeatPin")}
        error={differed && t("crew.pinsDiffer")}
        onEnter={enter}
      />
      <ErrorNote error={save.error} />
      <Button
        kind="text"
        title={t(hasPin ? "crew.removePin" : "common.notNow")}
        onPress={save.run}
      />
    </Sheet>
  );
}
