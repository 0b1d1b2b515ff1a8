import { NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { memo, useEffect, useState } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { drawings } from "../components/drawings/drawings.js";
import OverlayHost from "../components/overlays/OverlayHost.js";
import ErrorBoundary from "../components/status/ErrorBoundary.js";
import { useOverlays } from "../context/ServicesContext.js";
import { useHeaderColors } from "../hooks/useHeaderColors.js";
import { useIsRinging } from "../hooks/useTimers.js";
import { useWords } from "../hooks/useWords.js";
import { gestureParts } from "../screens/Recipes/gestureParts.js";
import AlarmBanner from "../screens/Timers/AlarmBanner.js";
import { isPale } from "../utils/contrast.js";
import InsetBar from "./InsetBar.js";
import { DOCUMENT_TITLE, LINKING } from "./linking.js";
import RootNavigator from "./RootNavigator.js";

const PRELOAD_DELAY_MS = 1200;
const AT_HOME = { routes: [{ name: "Tabs" }] };

/** What surrounds every screen. The alarm's banner lies above the sheets, so none can cover it. */
function AppFrame() {
  const { colors } = useTheme();
  const { language } = useWords();
  const insets = useSafeAreaInsets();
  const overlays = useOverlays();
  const { background } = useHeaderColors();
  const isRinging = useIsRinging();
  const topColor = isRinging ? colors.error : background;
  const [initialState, setInitialState] = useState();

  // A cook's parts come in right after the first screen, before the Wi-Fi has a chance to drop.
  useEffect(() => {
    const preload = () => [drawings, gestureParts].forEach((part) => part.preload());
    const timeout = setTimeout(preload, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  function startOver() {
    overlays.closeAll();
    setInitialState(AT_HOME);
  }

  const edges = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView lang={language} behavior="padding" style={styles.fill}>
      <StatusBar style={isPale(topColor) ? "dark" : "light"} />
      <InsetBar height={insets.top} color={topColor} staysBright={isRinging} />
      <View style={[styles.fill, edges, { backgroundColor: colors.surface }]}>
        <AlarmBanner />
        <ErrorBoundary onRecover={startOver}>
          <NavigationContainer
            linking={LINKING}
            documentTitle={DOCUMENT_TITLE}
            initialState={initialState}
          >
            <OverlayHost>
              <RootNavigator />
            </OverlayHost>
          </NavigationContainer>
        </ErrorBoundary>
      </View>
      <InsetBar height={insets.bottom} color={colors.surface} />
    </KeyboardAvoidingView>
  );
}

export default memo(AppFrame);

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
