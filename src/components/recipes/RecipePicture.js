import { View } from "react-native";
import { useTheme } from "react-native-paper";
import { useServices } from "../../context/ServicesContext.js";
import { useImageUri } from "../../hooks/useImageUri.js";
import { themedStyles } from "../../theme.js";
import { hueOf } from "../../utils/hues.js";
import Icon from "../Icon.js";

const TYPE_ICONS = { prep: "soup-kitchen", plated: "restaurant", cocktail: "local-bar" };

/** A recipe's photo, or a tile in its category's colour. */
export default function RecipePicture({ recipe, fileId, size }) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { Photo } = useServices().views;
  const uri = useImageUri(fileId);
  const hue = hueOf(recipe.category);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: hue.fill }]}>
      {uri ? (
        <Photo uri={uri} />
      ) : (
        <Icon name={TYPE_ICONS[recipe.type]} color={hue.ink} scale={(size * 0.48) / sizes.icon} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ sizes }) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: sizes.radius,
  },
}));
