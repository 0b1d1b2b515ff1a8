import { ScrollView } from "react-native";
import { useTheme } from "react-native-paper";
import Button from "../../components/controls/Button.js";
import Icon from "../../components/Icon.js";
import Stack from "../../components/layout/Stack.js";
import Text from "../../components/Text.js";
import { useKitchen } from "../../context/ServicesContext.js";
import { useSettling } from "../../hooks/useSettling.js";
import { useTimers } from "../../hooks/useTimers.js";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";
import SoundWarning from "./SoundWarning.js";

const LONG_NAME = 45;

/** Names every finished timer, above whatever else is on the screen. */
export default function AlarmBanner() {
  const { t } = useWords();
  const { colors, isTablet } = useTheme();
  const styles = useStyles();
  const { timers } = useKitchen();
  const ringing = useTimers().filter(({ state }) => state === "ringing");
  const [resting, act] = useSettling((action, ...args) => action(...args));

  return (
    <>
      {ringing.length > 0 && (
        <ScrollView style={styles.banner}>
          {ringing.map(({ id, name }) => (
            <Stack row key={id} role="alert" style={styles.row}>
              {isTablet && <Icon name="alarm" color={colors.onPrimary} scale={1.6} />}
              <Text
                size={isTablet && name.length < LONG_NAME ? "display" : "heading"}
                tone="inverse"
                style={styles.name}
              >
                {t("timers.done", { name })}
              </Text>
              <Button
                kind="outlinedOnAlarm"
                title="+1"
                resting={resting}
                onPress={() => act(timers.extend, id, 60)}
              />
              <Button
                kind="outlinedOnAlarm"
                title="+5"
                resting={resting}
                onPress={() => act(timers.extend, id, 300)}
              />
              <Button
                kind="onAlarm"
                title={t("timers.clear")}
                resting={resting}
                onPress={() => act(timers.clear, id)}
                style={styles.clear}
              />
            </Stack>
          ))}
        </ScrollView>
      )}
      <SoundWarning />
    </>
  );
}

const useStyles = themedStyles(({ colors, sizes, isTablet }) => ({
  banner: { flexGrow: 0, flexShrink: 0, maxHeight: "45%", backgroundColor: colors.error },
  row: { paddingHorizontal: sizes.gutter, paddingVertical: sizes.gap + 2 },
  name: { flex: 1, minWidth: 0 },
  clear: { minWidth: isTablet ? 160 : sizes.target },
}));
