import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo } from "react";
import { Platform } from "react-native";
import { useCrew, useLocation } from "../hooks/useCrew.js";
import { manageScreen } from "../screens/Manage/deferredParts.js";
import RecipeScreen from "../screens/Recipes/RecipeScreen.js";
import LocationPickerScreen from "../screens/SignIn/LocationPickerScreen.js";
import SignInScreen from "../screens/SignIn/SignInScreen.js";
import TimersScreen from "../screens/Timers/TimersScreen.js";
import NoticesScreen from "../screens/Updates/NoticesScreen.js";
import UseByScreen from "../screens/UseBy/UseByScreen.js";
import MainTabs from "./MainTabs.js";
import { sceneLayout } from "./Scene.js";

const Stack = createNativeStackNavigator();

const OPTIONS = {
  headerShown: false,
  // A wipe across the glass must not close a half-made recipe.
  fullScreenGestureEnabled: false,
  // A browser would give a covered list no size, and it would then mount every row.
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
};

const MANAGE_ROUTES = Object.entries({
  PrintLog: "manager",
  Discards: "manager",
  Acknowledgements: "manager",
  Templates: "manager",
  Export: "manager",
  RecipeEditor: "admin",
  RecipeHistory: "admin",
  Import: "admin",
  Review: "admin",
  Devices: "admin",
}).map(([name, role]) => ({ name, component: manageScreen(`${name}Screen`, role) }));

function RootNavigator() {
  const isSignedIn = useCrew((crew) => crew.currentId !== null);
  const locationId = useLocation()?.id;

  return (
    <Stack.Navigator screenOptions={OPTIONS} screenLayout={sceneLayout}>
      {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {isSignedIn && !locationId && (
        <Stack.Screen name="ChooseLocation" component={LocationPickerScreen} />
      )}
      {locationId && (
        <Stack.Group navigationKey={locationId}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="Recipe" component={RecipeScreen} />
          <Stack.Screen name="RunningTimers" component={TimersScreen} />
          <Stack.Screen name="UseBy" component={UseByScreen} />
          <Stack.Screen name="Notices" component={NoticesScreen} />
          <Stack.Screen name="Locations" component={LocationPickerScreen} />
          {MANAGE_ROUTES.map((route) => (
            <Stack.Screen key={route.name} {...route} />
          ))}
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}

export default memo(RootNavigator);
