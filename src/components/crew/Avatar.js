import { View } from "react-native";
import { themedStyles } from "../../theme.js";
import { hueOf } from "../../utils/hues.js";
import { initialsOf } from "../../utils/text.js";
import Text from "../Text.js";

export default function Avatar({ name }) {
  const hue = hueOf(name);
  return (
    <View aria-hidden style={[useStyles().disc, { backgroundColor: hue.fill }]}>
      <Text bold color={hue.ink}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ sizes }) => ({
  disc: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: sizes.target / 2,
    alignItems: "center",
    justifyContent: "center",
  },
}));
