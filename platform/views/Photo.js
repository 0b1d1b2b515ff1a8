import { Image } from "expo-image";
import { StyleSheet } from "react-native";

/** Fills its parent. Our own images are already in the file cache, which a sign-out wipes. */
export default function Photo({ uri, label = "", fit = "cover", onLoad }) {
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      accessible={label !== ""}
      accessibilityLabel={label}
      cachePolicy={uri.startsWith("file:") ? "memory" : "memory-disk"}
      contentFit={fit}
      onLoad={onLoad}
      style={StyleSheet.absoluteFill}
    />
  );
}
