import { AppState } from "react-native";

/** Tells the listeners of React Native's own AppState mock that the app came or went. */
export function enterAppState(state) {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
}
