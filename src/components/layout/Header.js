import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useTheme } from "react-native-paper";
import { useLocation } from "../../hooks/useCrew.js";
import { useHeaderColors } from "../../hooks/useHeaderColors.js";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";
import SearchBox from "../controls/SearchBox.js";
import PersonChip from "../crew/PersonChip.js";
import LocationLogo from "../LocationLogo.js";
import CountdownChip from "../status/CountdownChip.js";
import Text from "../Text.js";
import HeaderButton from "./HeaderButton.js";

/** A tab's header shows the logo. A pushed screen's has Back, and the countdown that it covers. */
export default function Header({ title, subtitle, search, actions }) {
  const { t } = useWords();
  const styles = useStyles();
  const { sizes } = useTheme();
  const navigation = useNavigation();
  const location = useLocation();
  const { background, text } = useHeaderColors();
  const isPushed = navigation.getState().type === "stack" && Boolean(location);
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace("Tabs"));

  return (
    <View
      testID="header"
      style={[styles.header, subtitle && styles.banner, { backgroundColor: background }]}
    >
      {isPushed && <HeaderButton icon="arrow-back" label={t("common.back")} onPress={goBack} />}
      {!isPushed && location && (
        <View style={styles.logo}>
          <LocationLogo location={location} size={sizes.target * (subtitle ? 1.4 : 0.86)} />
        </View>
      )}
      <View style={[styles.middle, !location && styles.logo]}>
        {search ? (
          <SearchBox {...search} />
        ) : (
          <Text role="heading" size={subtitle ? "display" : "title"} color={text} numberOfLines={2}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && <Text color={text}>{subtitle}</Text>}
      </View>
      {isPushed && <CountdownChip />}
      {actions}
      <PersonChip />
    </View>
  );
}

const useStyles = themedStyles(({ sizes, isTablet }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: isTablet ? sizes.gap : 4,
    minHeight: sizes.target + 16,
    paddingVertical: 6,
    paddingLeft: sizes.gap,
    paddingRight: isTablet ? sizes.gutter : sizes.gap,
  },
  banner: { paddingVertical: sizes.gutter },
  logo: { marginHorizontal: sizes.gap - 2 },
  middle: { flex: 1 },
}));
