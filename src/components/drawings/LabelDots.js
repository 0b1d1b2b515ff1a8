import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { bitmapPath } from "../../domain/labels/bitmap.js";

/** Fills its parent with a label's bitmap. */
export default function LabelDots({ bitmap }) {
  return (
    <Svg
      testID="label-dots"
      width="100%"
      height="100%"
      viewBox={`0 0 ${bitmap.width} ${bitmap.height}`}
      style={StyleSheet.absoluteFill}
    >
      <Path d={bitmapPath(bitmap)} />
    </Svg>
  );
}
