import { themedStyles } from "../../theme.js";
import Text from "../Text.js";
import Stack from "./Stack.js";

export default function Section({ title, actions, children, ...props }) {
  const styles = useStyles();
  return (
    <Stack {...props}>
      <Stack wrap style={styles.heading}>
        <Text role="heading" aria-level={2} size="heading" style={styles.title}>
          {title}
        </Text>
        {actions}
      </Stack>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles(({ sizes }) => ({
  heading: { minHeight: sizes.target, alignContent: "center" },
  title: { flexGrow: 1, flexShrink: 1 },
}));
