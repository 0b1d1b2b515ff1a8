import { useController } from "react-hook-form";

/** Ties any control that takes `value`, `onChange` and `error` to a field of a form. */
export default function FormControl({ as: Control, control, name, ...props }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return <Control value={value} onChange={onChange} error={fieldState.error?.message} {...props} />;
}
