import { View } from "react-native";
import { useTheme } from "react-native-paper";
import { themedStyles } from "../../theme.js";
import Button from "../controls/Button.js";
import Icon from "../Icon.js";
import Text from "../Text.js";

export default function EmptyState({ icon, title, text, action, onAction }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} color={colors.primary} scale={1.7} />
        </View>
      )}
      <Text center size="heading" style={styles.words}>
        {title}
      </Text>
      {Boolean(text) && (
        <Text center tone="muted" style={styles.words}>
          {text}
        </Text>
      )}
      {Boolean(action) && <Button title={action} onPress={onAction} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: sizes.gap + 4,
    padding: sizes.gutter,
  },
  disc: { padding: sizes.gutter, borderRadius: 99, backgroundColor: colors.primaryContainer },
  words: { width: "100%", maxWidth: 640 },
}));
