import { useEffect, useState } from "react";
import { Animated, Platform } from "react-native";

const DISTANCE = 320;
const MOTION = { toValue: 0, duration: 140, useNativeDriver: Platform.OS !== "web" };

export default function SlideIn({ style, ...props }) {
  const [translateX] = useState(() => new Animated.Value(DISTANCE));
  useEffect(() => {
    Animated.timing(translateX, MOTION).start();
    return () => translateX.stopAnimation();
  }, [translateX]);
  return <Animated.View style={[style, { transform: [{ translateX }] }]} {...props} />;
}
