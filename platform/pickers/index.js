import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { boundedJpeg } from "./boundedJpeg.js";

const MEDIA_TYPES = { photo: "images", video: "videos" };

const permissionDenied = () =>
  Object.assign(new Error("Permission was refused"), { code: "permissionDenied" });

function pickedFile({ uri, name, type }) {
  return { name, size: new File(uri).size, part: { uri, name, type } };
}

async function describeAsset(asset, { keepsTransparency }) {
  const kind = asset.type === "video" ? "video" : "photo";
  const stem = asset.fileName?.replace(/\.[^.]*$/, "") || kind;
  // As a JPEG, a logo's clear background would turn black.
  if (keepsTransparency && asset.mimeType === "image/png") {
    return { kind, ...pickedFile({ uri: asset.uri, name: `${stem}.png`, type: asset.mimeType }) };
  }
  if (kind === "photo") {
    const uri = await boundedJpeg(asset.uri);
    return { kind, ...pickedFile({ uri, name: `${stem}.jpg`, type: "image/jpeg" }) };
  }
  // The exported file's own extension is right, where the original's name may not be.
  const [extension, type] = /\.mov$/i.test(asset.uri)
    ? ["mov", "video/quicktime"]
    : ["mp4", "video/mp4"];
  return { kind, ...pickedFile({ uri: asset.uri, name: `${stem}.${extension}`, type }) };
}

async function launchPicker({ source, kinds, multiple = false }) {
  const options = {
    mediaTypes: kinds.map((kind) => MEDIA_TYPES[kind]),
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    // iOS films in HEVC, which many Android tablets and browsers cannot play.
    videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
    shouldDownloadFromNetwork: true,
  };
  // The system's library picker needs no permission.
  if (source !== "camera") {
    return ImagePicker.launchImageLibraryAsync({ ...options, allowsMultipleSelection: multiple });
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) throw permissionDenied();
  return ImagePicker.launchCameraAsync(options);
}

export function createPickers() {
  return {
    canUseCamera: true,
    /** Android's camera does one kind at a time, and takes a photo when offered both. */
    async pickMedia(request) {
      const { assets } = await launchPicker(request).catch((error) => {
        throw /PERMISSION/.test(error.code) ? permissionDenied() : error;
      });
      const picked = [];
      // One by one: a decoded photo can take 200 MB.
      for (const asset of assets ?? []) picked.push(await describeAsset(asset, request));
      return picked;
    },
    async pickDocuments({ types, multiple = false }) {
      // Android knows CSV files by an older name.
      const type = types.includes("text/csv") ? [...types, "text/comma-separated-values"] : types;
      const { assets } = await getDocumentAsync({ type, multiple });
      return (assets ?? []).map(({ uri, name, mimeType }) =>
        pickedFile({ uri, name, type: mimeType ?? "application/octet-stream" }),
      );
    },
  };
}
