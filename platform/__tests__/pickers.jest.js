import { getDocumentAsync } from "expo-document-picker";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  VideoExportPreset,
} from "expo-image-picker";
import { createPickers } from "../pickers";
import { files } from "./fakes/fileSystem.js";

jest.mock("expo-file-system", () => require("./fakes/fileSystem.js"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
// Pictures are named for their size, as in "3000x4000.heic".
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate(uri) {
      let [width, height] = uri.match(/\d+/g).map(Number);
      const release = jest.fn();
      const saveAsync = async ({ format }) => ({ uri: `file:///${width}x${height}.${format}` });
      return {
        release,
        renderAsync: async () => ({ width, height, saveAsync, release }),
        resize(size) {
          const scale = size.width / width || size.height / height;
          [width, height] = [width * scale, height * scale];
          return this;
        },
      };
    },
  },
}));

const { pickMedia, pickDocuments } = createPickers();
const LIBRARY = { source: "library", kinds: ["photo", "video"], multiple: true };
const CAMERA = { source: "camera", kinds: ["photo"] };

test("photos become JPEGs, shrunk only when large", async () => {
  files.set("file:///1536x2048.jpeg", "12345");
  launchImageLibraryAsync.mockResolvedValue({
    assets: [
      { type: "image", uri: "file:///3000x4000.heic", fileName: "IMG_1.HEIC" },
      { type: "image", uri: "file:///800x600.png", fileName: null },
    ],
  });
  expect(await pickMedia(LIBRARY)).toMatchObject([
    {
      kind: "photo",
      size: 5,
      part: { uri: "file:///1536x2048.jpeg", name: "IMG_1.jpg", type: "image/jpeg" },
    },
    { name: "photo.jpg", part: { uri: "file:///800x600.jpeg" } },
  ]);
});

test("a video is exported as H.264 and named for what it became", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ type: "video", uri: "file:///out.mp4", fileName: "IMG_2.MOV" }],
  });
  expect(await pickMedia(LIBRARY)).toMatchObject([
    { kind: "video", part: { name: "IMG_2.mp4", type: "video/mp4" } },
  ]);
  expect(launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
    mediaTypes: ["images", "videos"],
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
});

test("cancelling gives an empty list", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect([await pickMedia(LIBRARY), await pickDocuments({ types: ["application/pdf"] })]).toEqual([
    [],
    [],
  ]);
});

test("a refused permission rejects with permissionDenied, before or after launch", async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(pickMedia(CAMERA)).rejects.toMatchObject({ code: "permissionDenied" });
  expect(launchCameraAsync).not.toHaveBeenCalled();

  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
  launchCameraAsync.mockRejectedValue({ code: "ERR_USER_REJECTED_PERMISSIONS" });
  await expect(pickMedia(CAMERA)).rejects.toMatchObject({ code: "permissionDenied" });
});

test("a document always has a type, which Android needs to upload it", async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: "file:///book", name: "book" }] });
  const [{ part }] = await pickDocuments({ types: ["*/*"] });
  expect(part).toEqual({ uri: "file:///book", name: "book", type: "application/octet-stream" });
});
