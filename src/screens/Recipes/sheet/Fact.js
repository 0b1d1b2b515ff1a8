import { StyleSheet, View } from "react-native";
import Text from "../../../components/Text.js";

export default function Fact({ label, value }) {
  if (!value) return null;
  return (
    <View style={styles.fact}>
      <Text tone="muted">{label}</Text>
      <Text size="heading">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { alignSelf: "flex-start", maxWidth: "100%", paddingRight: 24 },
});
