import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { loadAsync as loadFonts } from "expo-font";
import { useLayoutEffect } from "react";
import { Dimensions, useWindowDimensions } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import Waiting from "./src/components/status/Waiting.js";
import { LanguageProvider } from "./src/context/LanguageContext.js";
import { ServicesContext } from "./src/context/ServicesContext.js";
import { createI18n } from "./src/data/i18n.js";
import { openKitchen, runKitchen } from "./src/data/kitchen.js";
import { createOverlays } from "./src/data/overlays.js";
import { useModule } from "./src/hooks/useLoaded.js";
import AppFrame from "./src/navigation/AppFrame.js";
import { isTabletSized, themeFor } from "./src/theme.js";
import { lazyModule } from "./src/utils/lazyModule.js";
import { reportFailure } from "./src/utils/reportFailure.js";

const isTablet = (window) => isTabletSized({ screen: Dimensions.get("screen"), window });

/** The whole app on a set of services, which `src/data/services.js` describes. */
export function createApp(services) {
  const i18n = createI18n();
  const startUp = lazyModule(async () => {
    const [kitchen] = await Promise.all([
      openKitchen(services, { isTablet: isTablet(Dimensions.get("window")) }),
      loadFonts({ Inter_400Regular, Inter_700Bold, ...MaterialIcons.font }).catch(
        reportFailure("load the fonts"),
      ),
    ]);
    return { services, kitchen, overlays: createOverlays() };
  });
  startUp.preload();

  return function App({ children }) {
    const theme = themeFor(isTablet(useWindowDimensions()));
    const { value: context, error, retry } = useModule(startUp);
    useLayoutEffect(
      () => (context ? runKitchen(context.kitchen, services, i18n) : undefined),
      [context],
    );

    return (
      <LanguageProvider i18n={i18n}>
        <ThemeProvider theme={theme}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            {context && (
              <ServicesContext value={context}>
                <AppFrame />
                {children}
              </ServicesContext>
            )}
            {error && <Waiting error={{ code: "no_storage" }} onRetry={retry} />}
          </SafeAreaProvider>
        </ThemeProvider>
      </LanguageProvider>
    );
  };
}
