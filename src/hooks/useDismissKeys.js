import { useEffect, useEffectEvent, useRef } from "react";
import { BackHandler, Platform } from "react-native";

/** Without this, a browser's Back leaves the screen, and takes the dialog's typed text along. */
function onBrowserBack(frame, onBack) {
  function intercept(event) {
    const isBack = event.navigationType === "traverse" && event.userInitiated && event.cancelable;
    if (!isBack || frame.closest("[inert]")) return;
    event.preventDefault();
    onBack();
  }
  globalThis.navigation?.addEventListener("navigate", intercept);
  return () => globalThis.navigation?.removeEventListener("navigate", intercept);
}

/** Gives a dialog's frame the keyboard's focus, and closes it on Escape or Back. */
export function useDismissKeys(dismiss) {
  const ref = useRef(null);
  const onBack = useEffectEvent(() => {
    dismiss();
    return true;
  });

  useEffect(() => {
    if (Platform.OS === "web") {
      if (!ref.current.matches(":focus-within")) ref.current.focus({ preventScroll: true });
      return onBrowserBack(ref.current, () => onBack());
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => onBack());
    return () => subscription.remove();
  }, []);

  return { ref, tabIndex: -1, onKeyDownCapture: ({ key }) => key === "Escape" && dismiss() };
}
