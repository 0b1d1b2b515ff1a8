import "react-native-gesture-handler/jestSetup.js";

// The libraries' own stand-ins for their native halves.
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Nothing is laid out under Jest, and a list without a size would draw no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 750, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(100),
  };
});

// React Native's XMLHttpRequest has no network behind it here, so axios takes Node's.
jest.mock("axios", () =>
  process.getBuiltinModule("module").createRequire(`${process.cwd()}/`)("axios"),
);
