import { useController } from "react-hook-form";
import TextField from "../../../components/controls/TextField.js";

/** A text field of a form. `onEdit(text, textBefore)` hears what the user types. */
export default function FormText({ control, name, onEdit, counts, ...props }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  function edit(text) {
    onChange(text);
    onEdit?.(text, value);
  }
  return (
    <TextField
      ref={ref}
      value={value}
      aside={counts && `${value.length}/${counts}`}
      error={fieldState.error?.message}
      onChangeText={edit}
      {...props}
    />
  );
}
