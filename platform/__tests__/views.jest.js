import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, renderAsync, screen } from "@testing-library/react-native";
import { Suspense } from "react";
import { Platform } from "react-native";
import { views } from "../views";
import { files } from "./fakes/fileSystem.js";

const mockPosted = [];
const mockPlayer = { play: jest.fn(), pause: jest.fn() };

jest.mock("expo-file-system", () => require("./fakes/fileSystem.js"));
jest.mock("expo-asset", () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: "file:///viewer.html" }) }),
  },
}));
jest.mock("react-native-webview", () => ({
  WebView({ ref, ...props }) {
    const { createElement, useImperativeHandle } = require("react");
    useImperativeHandle(ref, () => ({ postMessage: (text) => mockPosted.push(JSON.parse(text)) }));
    return createElement("WebView", props);
  },
}));
jest.mock("expo-video", () => ({ VideoView: "VideoView", useVideoPlayer: () => mockPlayer }));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: async () => true },
}));

const { DatePicker, PdfPages, VideoPlayer } = views;

test("the date picker opens once, speaks calendar dates, and allows all of its last day", () => {
  const picker = (onChange) => (
    <DatePicker value="2027-03-14" max="2027-03-14" label="Prep date" onChange={onChange} />
  );
  const onChange = jest.fn();
  render(picker(jest.fn())).rerender(picker(onChange));

  const isDialog = Platform.OS === "android";
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isDialog ? 1 : 0);
  const native = isDialog
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.getByLabelText("Prep date").props;
  expect(native.value).toEqual(new Date(2027, 2, 14, 12));
  expect(native.maximumDate).toEqual(new Date(2027, 2, 14, 23, 59, 59, 999));
  native.onValueChange({}, new Date(2027, 2, 13, 23, 30));
  expect(onChange).toHaveBeenCalledWith("2027-03-13");
});

test("a video plays until it is told to pause", async () => {
  await renderAsync(<VideoPlayer uri="file:///plating.mp4" paused={false} />, {
    wrapper: Suspense,
  });
  expect([mockPlayer.play.mock.calls.length, mockPlayer.pause.mock.calls.length]).toEqual([1, 0]);
  await screen.rerenderAsync(<VideoPlayer uri="file:///plating.mp4" paused />);
  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});

test("a PDF is sent in pieces once the page is ready, and again after its process dies", async () => {
  files.set("file:///viewer.html", "<main>");
  const base64 = "JVBE".repeat(300_000);
  const onLoad = jest.fn();
  await renderAsync(<PdfPages base64={base64} zoom={2} label="Spec" onLoad={onLoad} />, {
    wrapper: Suspense,
  });
  const page = () => screen.getByLabelText("Spec");
  const say = (message) =>
    fireEvent(page(), "message", { nativeEvent: { data: JSON.stringify(message) } });
  expect([page().props.source, mockPosted]).toEqual([{ html: "<main>" }, []]);
  expect(page().props.onShouldStartLoadWithRequest({ url: "https://elsewhere.test/" })).toBe(false);

  say({ type: "ready" });
  const firstTime = mockPosted.splice(0);
  expect(firstTime.map(({ type }) => type)).toEqual(["zoom", "chunk", "chunk", "chunk", "open"]);
  expect(firstTime.map(({ data }) => data).join("")).toBe(base64);
  say({ type: "loaded", pages: 4 });
  expect(onLoad).toHaveBeenCalledWith({ pages: 4 });

  const deadPage = page();
  fireEvent(
    deadPage,
    Platform.OS === "android" ? "renderProcessGone" : "contentProcessDidTerminate",
  );
  expect(page() === deadPage).toBe(false);
  say({ type: "ready" });
  expect(mockPosted).toEqual(firstTime);
});
