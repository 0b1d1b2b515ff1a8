import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { clamp } from "../../../utils/numbers.js";

const SWIPE_DISTANCE = 60;
const GLIDE = { duration: 180 };

/** Its children side by side, one showing, turned by a swipe. */
export default function Pager({ index, onChange, children }) {
  const [width, setWidth] = useState(0);
  // In pages, so that turning the tablet keeps the place.
  const position = useSharedValue(index);
  useEffect(() => position.set(withTiming(index, GLIDE)), [index, position]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-12, 12])
    .failOffsetY([-24, 24])
    .onUpdate(({ translationX }) => position.set(index - translationX / width))
    .onEnd(({ translationX }) => {
      const turn = Math.abs(translationX) > SWIPE_DISTANCE ? -Math.sign(translationX) : 0;
      const next = clamp(index + turn, 0, children.length - 1);
      position.set(withTiming(next, GLIDE));
      onChange(next);
    });

  return (
    <GestureHandlerRootView
      style={styles.window}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View testID="pager" collapsable={false}>
          <Animated.View style={[styles.strip, { width: `${children.length * 100}%` }, slide]}>
            {children.map((page, place) => (
              <View
                key={page.key}
                role="tabpanel"
                aria-hidden={place !== index}
                style={styles.page}
              >
                {page}
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { overflow: "hidden" },
  strip: { flexDirection: "row" },
  page: { flex: 1, minHeight: 340 },
});
