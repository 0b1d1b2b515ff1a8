import { themedStyles } from "../../theme.js";
import Icon from "../Icon.js";
import Touchable from "./Touchable.js";

export default function IconButton({ icon, label, color, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[useStyles().button, style]} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ sizes }) => ({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: "center",
    justifyContent: "center",
  },
}));
