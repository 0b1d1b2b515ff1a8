import { AppState } from "react-native";

function onAppState(wanted, callback) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === wanted) callback();
  });
  return () => subscription.remove();
}

export const onWake = (callback) => onAppState("active", callback);

export const onSleep = (callback) => onAppState("background", callback);
