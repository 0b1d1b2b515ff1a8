import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "../../constants/limits.js";
import { useWords } from "../../hooks/useWords.js";
import IconButton from "./IconButton.js";
import TextField from "./TextField.js";

export default function PasswordField({ isNew, ...field }) {
  const { t } = useWords();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      hint={isNew && t("signIn.passwordRule", { min: LIMITS.passwordMin })}
      end={
        <View style={styles.eye}>
          <IconButton
            icon={isShown ? "visibility-off" : "visibility"}
            label={t(isShown ? "signIn.hide" : "signIn.show")}
            onPress={() => setIsShown(!isShown)}
          />
        </View>
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  eye: { position: "absolute", top: 2, right: 2 },
});
