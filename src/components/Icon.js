import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { useTheme } from "react-native-paper";

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export default function Icon({ name, color, scale = 1 }) {
  const { colors, sizes } = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={Math.round(sizes.icon * scale)}
      color={color ?? colors.onSurface}
    />
  );
}
