import { Pressable, StyleSheet } from "react-native";

/**
 * Anything that can be tapped. `onPress` gets no event, so that any function can be passed.
 * While `resting` it takes no tap, and looks no different.
 */
export default function Touchable({
  role = "button",
  style,
  onPress,
  disabled,
  resting,
  ...props
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled || resting}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
