import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle } from "react-native-svg";
import Text from "../../components/Text.js";
import { countdownText } from "../../domain/timers.js";
import { useSecondsLeft } from "../../hooks/useTimers.js";
import { themedStyles } from "../../theme.js";

const RING = { cx: 50, cy: 50, r: 46, fill: "none", strokeWidth: 7 };
const LENGTH = 2 * Math.PI * RING.r;

/** The digits and the ring: all of a timer that a passing second draws again. */
export default function TimerRing({ timer }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const seconds = useSecondsLeft(timer);
  const [isRinging, isPaused] = [timer.state === "ringing", timer.state === "paused"];

  return (
    <View style={styles.dial}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Circle {...RING} stroke={isRinging ? colors.onPrimary : colors.primaryContainer} />
          {!isRinging && (
            <Circle
              {...RING}
              stroke={isPaused ? colors.outline : colors.primary}
              strokeLinecap="round"
              strokeDasharray={[(LENGTH * seconds) / timer.totalSec, LENGTH]}
            />
          )}
        </Svg>
      </View>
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
    fromTop: { transform: [{ rotate: "-90deg" }] },
    digits: { fontSize: side * 0.25, lineHeight: side * 0.3, fontVariant: ["tabular-nums"] },
    withHours: { fontSize: side * 0.175 },
  };
});
