import { View } from "react-native";
import { useTheme } from "react-native-paper";
import { drawings } from "../../components/drawings/drawings.js";
import Text from "../../components/Text.js";
import { countdownText } from "../../domain/timers.js";
import { useModule } from "../../hooks/useLoaded.js";
import { useSecondsLeft } from "../../hooks/useTimers.js";
import { useWords } from "../../hooks/useWords.js";
import { themedStyles } from "../../theme.js";

/** The digits and the ring: all of a timer that a passing second draws again. */
export default function TimerRing({ timer }) {
  const { t } = useWords();
  const { colors } = useTheme();
  const styles = useStyles();
  const Ring = useModule(drawings).value?.Ring;
  const seconds = useSecondsLeft(timer);
  const [isRinging, isPaused] = [timer.state === "ringing", timer.state === "paused"];

  return (
    <View style={styles.dial}>
      {Ring && (
        <Ring
          share={seconds / timer.totalSec}
          color={isPaused ? colors.outline : colors.primary}
          trackColor={isRinging ? colors.onPrimary : colors.primaryContainer}
        />
      )}
      <Text
        role="timer"
        bold
        allowFontScaling={false}
        tone={isRinging ? "inverse" : "plain"}
        style={[styles.digits, seconds >= 3600 && styles.withHours]}
      >
        {countdownText(seconds)}
      </Text>
      {isPaused && (
        <Text bold size="small" tone="muted">
          {t("timers.paused")}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ isTablet }) => {
  const side = isTablet ? 200 : 132;
  return {
    dial: {
      width: side,
      height: side,
      alignSelf: "center",
      alignItems: "center",
      justifyContent: "center",
    },
    digits: { fontSize: side * 0.25, lineHeight: side * 0.3, fontVariant: ["tabular-nums"] },
    withHours: { fontSize: side * 0.175 },
  };
});
