import { toggled } from "../../utils/collections.js";
import Stack from "../layout/Stack.js";
import Field from "./Field.js";
import Pill from "./Pill.js";

/** Pills for `{value, title}` options. With `multiple`, the value is a list. */
export default function ChoiceField({ options, value, onChange, multiple, ...field }) {
  return (
    <Field {...field}>
      <Stack wrap role={multiple ? "group" : "radiogroup"} aria-label={field.label}>
        {options.map((option) => (
          <Pill
            key={String(option.value)}
            title={option.title}
            hue={option.hue}
            role={multiple ? "checkbox" : "radio"}
            selected={multiple ? value.includes(option.value) : value === option.value}
            onPress={() => onChange(multiple ? toggled(value, option.value) : option.value)}
          />
        ))}
      </Stack>
    </Field>
  );
}
