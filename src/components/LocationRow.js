import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Icon from "./Icon.js";
import Row from "./layout/Row.js";
import LocationLogo from "./LocationLogo.js";

export default function LocationRow({ location, ...row }) {
  const { sizes } = useTheme();
  const end = (
    <>
      <View style={[styles.swatch, { backgroundColor: location.color }]} />
      <Icon name="chevron-right" />
    </>
  );
  const logo = <LocationLogo location={location} size={sizes.target + 16} />;
  return <Row aria-label={location.name} start={logo} title={location.name} end={end} {...row} />;
}

const styles = StyleSheet.create({
  swatch: { width: 32, height: 32, borderRadius: 16 },
});
