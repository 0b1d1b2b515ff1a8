import { useEffect } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { SECOND } from "../../constants/time.js";
import { useOverlays } from "../../context/ServicesContext.js";
import { themedStyles } from "../../theme.js";
import Button from "../controls/Button.js";
import Stack from "../layout/Stack.js";
import Text from "../Text.js";

export default function Toast() {
  const styles = useStyles();
  const { store, hideToast } = useOverlays();
  const toast = useStore(store, (state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timeout = setTimeout(hideToast, (toast.action ? 7 : 3.5) * SECOND);
    return () => clearTimeout(timeout);
  }, [toast, hideToast]);

  function act() {
    hideToast();
    toast.action.onPress();
  }

  if (!toast) return null;
  return (
    <View style={[styles.place, !toast.action && styles.untouchable]}>
      <Stack row role="status" aria-live="polite" style={styles.toast}>
        <Text tone="inverse" style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && <Button kind="tonal" title={toast.action.label} onPress={act} />}
      </Stack>
    </View>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  place: {
    position: "absolute",
    alignSelf: "center",
    maxWidth: "92%",
    bottom: sizes.target * 2.8,
  },
  toast: {
    minHeight: sizes.target,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 8,
    borderRadius: sizes.radius,
    backgroundColor: colors.onSurface,
  },
  untouchable: { pointerEvents: "none" },
  message: { flexShrink: 1 },
}));
