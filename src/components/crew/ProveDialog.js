import { useState } from "react";
import { useKitchen } from "../../context/ServicesContext.js";
import { canUsePin, PIN_TRIES } from "../../data/crew/selectors.js";
import { useCrew } from "../../hooks/useCrew.js";
import { useWords } from "../../hooks/useWords.js";
import Button from "../controls/Button.js";
import Sheet from "../overlays/Sheet.js";
import Note from "../status/Note.js";
import PinPad from "./PinPad.js";
import SignInForm from "./SignInForm.js";

/** Makes a person the current one by PIN or password. */
export default function ProveDialog({ personId, onClose }) {
  const { t } = useWords();
  const { crew } = useKitchen();
  const person = useCrew(({ people }) => people.find(({ id }) => id === personId));
  const [triesLeft, setTriesLeft] = useState(PIN_TRIES - (person?.wrongPins ?? 0));
  const [prefersPassword, setPrefersPassword] = useState(!person || !canUsePin(person));

  async function tryPin(pin) {
    if (await crew.switchWithPin(personId, pin)) onClose(true);
    else setTriesLeft((left) => left - 1);
  }

  return (
    <Sheet title={person?.displayName ?? t("signIn.title")} onClose={onClose}>
      {triesLeft <= 0 && <Note text={t("crew.pinBlocked")} />}
      {prefersPassword || triesLeft <= 0 || !person ? (
        <SignInForm knownEmail={person?.email} onDone={() => onClose(true)} />
      ) : (
        <>
          <PinPad
            prompt={t("crew.enterPin")}
            error={triesLeft < PIN_TRIES && t("crew.wrongPin", { count: triesLeft })}
            onEnter={tryPin}
          />
          <Button
            kind="text"
            title={t("crew.usePassword")}
            onPress={() => setPrefersPassword(true)}
          />
        </>
      )}
    </Sheet>
  );
}
