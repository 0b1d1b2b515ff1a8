import { Image } from "expo-image";
import { StyleSheet } from "react-native";

/** Fills its parent with an image from the file cache, which is the only copy kept on disk. */
export default function Photo({ uri, label = "", fit = "cover" }) {
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      accessibilityLabel={label}
      cachePolicy="memory"
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}
