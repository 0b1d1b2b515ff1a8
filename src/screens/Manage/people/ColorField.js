import { useState } from "react";
import { View } from "react-native";
import ColorWheel from "react-native-wheel-color-picker";
import IconButton from "../../../components/controls/IconButton.js";
import TextField from "../../../components/controls/TextField.js";
import Stack from "../../../components/layout/Stack.js";
import { LOCATION_COLORS } from "../../../constants/colors.js";
import { headerColorsOn } from "../../../hooks/useHeaderColors.js";
import { useWords } from "../../../hooks/useWords.js";
import { themedStyles } from "../../../theme.js";

/** A swatch, the wheel or a brand's exact code. `shown` is the value, or a stand-by while it is mistyped. */
export default function ColorField({ value, shown, error, onChange }) {
  const { t } = useWords();
  const styles = useStyles();
  const [wheelStart, setWheelStart] = useState(null);
  // The wheel reports a rounded colour as it opens, which must not replace a brand's exact one.
  const [wasTouched, setWasTouched] = useState(false);

  function toggleWheel() {
    setWasTouched(false);
    setWheelStart(wheelStart ? null : shown);
  }

  return (
    <>
      <TextField
        label={t("locations.color")}
        autoCapitalize="characters"
        autoCorrect={false}
        value={value}
        error={error}
        onChangeText={onChange}
      />
      <Stack wrap gap="tight">
        {LOCATION_COLORS.map((color) => (
          <IconButton
            key={color}
            icon="check"
            label={color}
            color={color === shown ? headerColorsOn(color).text : color}
            onPress={() => onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          />
        ))}
        <IconButton
          icon="palette"
          label={t("locations.wheel")}
          onPress={toggleWheel}
          style={styles.swatch}
        />
      </Stack>
      {wheelStart && (
        <View aria-hidden testID="color-wheel" style={styles.wheel}>
          <ColorWheel
            color={wheelStart}
            swatches={false}
            thumbSize={40}
            sliderSize={40}
            onInteractionStart={() => setWasTouched(true)}
            onColorChangeComplete={(color) => wasTouched && onChange(color.toUpperCase())}
          />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors, sizes }) => ({
  swatch: { borderRadius: sizes.target / 2, backgroundColor: colors.surfaceVariant },
  wheel: { height: 300 },
}));
