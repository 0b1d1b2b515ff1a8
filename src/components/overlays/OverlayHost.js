import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useOverlays } from "../../context/ServicesContext.js";
import Toast from "./Toast.js";

const covered = (isCovered) => ({ "aria-hidden": isCovered, inert: isCovered });

/** Sheets are drawn in the tree, never as native modals, which would cover the timer banner. */
export default function OverlayHost({ children }) {
  const { store, reportInput } = useOverlays();
  const stack = useStore(store, (state) => state.stack);
  // Or the keyboard would stay up, and type into the field under a new sheet.
  useEffect(
    () =>
      store.subscribe(
        (now, before) => now.stack.length > before.stack.length && Keyboard.dismiss(),
      ),
    [store],
  );
  return (
    <View
      style={styles.host}
      onStartShouldSetResponderCapture={reportInput}
      onKeyDownCapture={reportInput}
    >
      <View style={styles.host} {...covered(stack.length > 0)}>
        {children}
      </View>
      {stack.map(({ key, Component, props, close }, index) => (
        <View key={key} style={StyleSheet.absoluteFill} {...covered(index < stack.length - 1)}>
          <Component {...props} onClose={close} />
        </View>
      ))}
      <Toast />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: "hidden" },
});
