import { useEffect, useState } from "react";
import { Animated, Platform, StyleSheet, View } from "react-native";

const DISTANCE = 320;
const DURATION_MS = 140;

// Both run off the JavaScript thread, which may be busy syncing.

function NativeSlide({ style, ...props }) {
  const [translateX] = useState(() => new Animated.Value(DISTANCE));
  useEffect(() => {
    Animated.timing(translateX, {
      toValue: 0,
      duration: DURATION_MS,
      useNativeDriver: true,
    }).start();
    return () => translateX.stopAnimation();
  }, [translateX]);
  return <Animated.View style={[style, { transform: [{ translateX }] }]} {...props} />;
}

function BrowserSlide({ style, ...props }) {
  return <View style={[style, styles.sliding]} {...props} />;
}

export default Platform.select({ web: BrowserSlide, default: NativeSlide });

const styles = StyleSheet.create({
  sliding: {
    animationDuration: `${DURATION_MS}ms`,
    animationKeyframes: [{ from: { transform: `translateX(${DISTANCE}px)` } }],
  },
});
