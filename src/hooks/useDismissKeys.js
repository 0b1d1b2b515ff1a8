import { useEffect, useEffectEvent, useRef } from "react";
import { BackHandler, Platform } from "react-native";

/** Gives a dialog's frame the keyboard's focus, and closes it on Escape or Android's Back. */
export function useDismissKeys(dismiss) {
  const ref = useRef(null);
  const onBack = useEffectEvent(() => {
    dismiss();
    return true;
  });

  useEffect(() => {
    if (Platform.OS === "web") {
      if (!ref.current.matches(":focus-within")) ref.current.focus({ preventScroll: true });
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => onBack());
    return () => subscription.remove();
  }, []);

  return { ref, tabIndex: -1, onKeyDownCapture: ({ key }) => key === "Escape" && dismiss() };
}
