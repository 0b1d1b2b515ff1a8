import { useState } from "react";
import { useWatch } from "react-hook-form";
import Pill from "../../../components/controls/Pill.js";
import PillStrip from "../../../components/controls/PillStrip.js";
import { matcherFor } from "../../../domain/book.js";
import FormText from "./FormText.js";

const SUGGESTIONS_SHOWN = 16;

/** The values in use that fit what a field holds so far, as pills. */
export function Suggestions({ form, name, values }) {
  const typed = useWatch({ control: form.control, name });
  const [pickedAt, setPickedAt] = useState(null);
  // The pills stay as they were after one is picked, so that nothing moves under the finger.
  const matches = matcherFor(values.includes(typed) ? (pickedAt ?? "") : typed);
  const fitting = values.filter((value) => matches(value)).slice(0, SUGGESTIONS_SHOWN);

  function pick(value) {
    if (!values.includes(typed)) setPickedAt(typed);
    form.setValue(name, value, { shouldDirty: true });
  }

  return (
    <PillStrip>
      {fitting.map((value) => (
        <Pill key={value} title={value} selected={value === typed} onPress={() => pick(value)} />
      ))}
    </PillStrip>
  );
}

export default function SuggestingText({ form, name, values, ...props }) {
  return (
    <FormText control={form.control} name={name} {...props}>
      <Suggestions {...{ form, name, values }} />
    </FormText>
  );
}
