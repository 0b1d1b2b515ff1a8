import { useOverlays } from "../../context/ServicesContext.js";
import Icon from "../Icon.js";
import OptionPicker from "../overlays/OptionPicker.js";
import Text from "../Text.js";
import { useBoxStyles } from "./boxStyles.js";
import Field from "./Field.js";
import Touchable from "./Touchable.js";

/** One of many `{id, title}` options, chosen from a searchable list. */
export default function PickerField({ options, value, onChange, placeholder, ink, ...field }) {
  const styles = useBoxStyles();
  const overlays = useOverlays();
  const shown = options.find(({ id }) => id === value)?.title ?? placeholder;

  async function choose() {
    const chosen = await overlays.open(OptionPicker, {
      title: field.label,
      options,
      selectedIds: [value],
    });
    if (chosen) onChange(chosen[0]);
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={choose}
        style={[
          styles.box,
          styles.line,
          styles.inset,
          ink && styles.ink,
          field.error && styles.invalid,
        ]}
      >
        <Text bold tone={ink ? "ink" : "plain"} numberOfLines={1} style={styles.rest}>
          {shown}
        </Text>
        <Icon name="expand-more" />
      </Touchable>
    </Field>
  );
}
