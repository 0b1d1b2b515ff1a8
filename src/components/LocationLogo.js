import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../context/ServicesContext.js";
import { headerColorsOn } from "../hooks/useHeaderColors.js";
import { useImageUri } from "../hooks/useImageUri.js";
import { initialsOf } from "../utils/text.js";
import Text from "./Text.js";

/** Initials on the location's colour, until and unless its logo has loaded. */
export default function LocationLogo({ location: { name, color, logoUrl }, size }) {
  const { Photo } = useServices().views;
  const [loadedUri, setLoadedUri] = useState(null);
  const uploaded = useImageUri(/^\/files\/([\da-f-]{36})$/.exec(logoUrl)?.[1]);
  const uri = /^https?:\/\//i.test(logoUrl) ? logoUrl : uploaded;
  const isLoaded = Boolean(uri) && loadedUri === uri;
  const { text } = headerColorsOn(color);
  const frame = { width: size, height: size, borderRadius: size / 4.5, borderColor: text };

  return (
    <View style={[styles.logo, frame, isLoaded ? styles.loaded : { backgroundColor: color }]}>
      {!isLoaded && (
        <Text bold color={text} style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}>
          {initialsOf(name)}
        </Text>
      )}
      {Boolean(uri) && (
        <View style={[StyleSheet.absoluteFill, !isLoaded && styles.unseen]}>
          <Photo uri={uri} label={name} fit="contain" onLoad={() => setLoadedUri(uri)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignItems: "center", justifyContent: "center", overflow: "hidden", borderWidth: 2 },
  loaded: { backgroundColor: "#FFFFFF", borderWidth: 0 },
  unseen: { opacity: 0 },
});
