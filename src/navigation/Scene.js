import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useOverlays } from "../context/ServicesContext.js";

/** Holds one screen. Its sheets close when it is left, and in a browser it hides in place. */
function Scene({ children }) {
  const isFocused = useIsFocused();
  const { leaveScreen } = useOverlays();
  useEffect(() => (isFocused ? leaveScreen : undefined), [isFocused, leaveScreen]);
  return <View style={[styles.scene, !isFocused && styles.covered]}>{children}</View>;
}

export const sceneLayout = ({ children }) => <Scene>{children}</Scene>;

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: Platform.select({ web: { contentVisibility: "hidden" }, default: {} }),
});
