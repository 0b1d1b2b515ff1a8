import { View } from "react-native";
import { useTheme } from "react-native-paper";
import Touchable from "../../components/controls/Touchable.js";
import Icon from "../../components/Icon.js";
import { useCardStyles } from "../../components/layout/Card.js";
import Text from "../../components/Text.js";
import { themedStyles } from "../../theme.js";

export default function HomeTile({ icon, hue, title, detail, isUrgent, onPress }) {
  const { isTablet } = useTheme();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[useCardStyles().card, styles.tile]}>
      <View style={[styles.badge, { backgroundColor: hue.fill }]}>
        <Icon name={icon} scale={isTablet ? 1.3 : 1.15} />
      </View>
      <View>
        <Text size="heading">{title}</Text>
        <Text size="caption" bold={isUrgent} tone={isUrgent ? "error" : "muted"}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ sizes }) => ({
  tile: { flexGrow: 1, justifyContent: "space-between", gap: sizes.gap, padding: sizes.gutter - 2 },
  badge: { alignSelf: "flex-start", padding: sizes.gap + 2, borderRadius: sizes.radius },
}));
