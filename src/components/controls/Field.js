import Stack from "../layout/Stack.js";
import Text from "../Text.js";

/** A bold label over a control, with its error or hint under it. */
export default function Field({ label, aside, hint, error, style, children }) {
  return (
    <Stack gap="tight" style={style}>
      {Boolean(label) && (
        <Text bold size="caption">
          {label}
          {Boolean(aside) && <Text size="caption" tone="muted">{`  ${aside}`}</Text>}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <Text role="alert" bold size="caption" tone="error">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && (
        <Text size="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
