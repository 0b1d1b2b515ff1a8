import { useNavigation, usePreventRemove } from "@react-navigation/native";
import isEqual from "fast-deep-equal";
import { useEffect, useRef, useState } from "react";
import { useConfirmDiscard } from "../../../components/overlays/FormDialog.js";
import { useIsLocked } from "../../../hooks/useClock.js";
import { valuesOf } from "./recipeForm.js";

/** Keeps the draft on the device, and asks before it is left. Gives the way out after a save. */
export function useLeaveGuard({ form, base, keepDraft, isUploading }) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  // Whoever leaves a locked editor may not be its author, so the draft stays for them.
  const isLocked = useIsLocked();
  const [isDirty, setIsDirty] = useState(false);
  const isSaved = useRef(false);

  useEffect(() => {
    const stored = valuesOf(base);
    function follow({ values }) {
      const differs = !isEqual(values, stored);
      setIsDirty(differs);
      keepDraft(differs ? { base, values } : null);
    }
    follow({ values: form.getValues() });
    return form.subscribe({ formState: { values: true }, callback: follow });
  }, [form, base, keepDraft]);

  usePreventRemove((isDirty || isUploading) && !isLocked, async ({ data }) => {
    if (!isSaved.current && !(await confirmDiscard())) return;
    keepDraft(null);
    navigation.dispatch(data.action);
  });

  return function leave() {
    isSaved.current = true;
    keepDraft(null);
    navigation.popTo("Tabs", { screen: "Manage" });
  };
}
