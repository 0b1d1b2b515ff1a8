import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

const RING = { cx: 50, cy: 50, r: 46, fill: "none", strokeWidth: 7 };
const LENGTH = 2 * Math.PI * RING.r;

/** Fills its parent with a ring, of which `share` is drawn in `color`, clockwise from the top. */
export default function Ring({ share, color, trackColor }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.fromTop]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Circle {...RING} stroke={trackColor} />
        {share > 0 && (
          <Circle
            {...RING}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[LENGTH * share, LENGTH]}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fromTop: { transform: [{ rotate: "-90deg" }] },
});
