import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useHasRole } from "../hooks/useCrew.js";
import HomeScreen from "../screens/Home/HomeScreen.js";
import { manageScreen } from "../screens/Manage/deferredParts.js";
import PrepScreen from "../screens/Prep/PrepScreen.js";
import RecipesScreen from "../screens/Recipes/RecipesScreen.js";
import TimersScreen from "../screens/Timers/TimersScreen.js";
import { sceneLayout } from "./Scene.js";
import TabBar from "./TabBar.js";

const Tabs = createBottomTabNavigator();
const ManageScreen = manageScreen("ManageScreen", "manager");
const OPTIONS = { headerShown: false };
const tabBar = (props) => <TabBar {...props} />;

export default function MainTabs() {
  const isManager = useHasRole("manager");
  return (
    <Tabs.Navigator
      tabBar={tabBar}
      backBehavior="history"
      screenOptions={OPTIONS}
      screenLayout={sceneLayout}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Recipes" component={RecipesScreen} />
      <Tabs.Screen name="Prep" component={PrepScreen} />
      <Tabs.Screen name="Timers" component={TimersScreen} />
      {isManager && <Tabs.Screen name="Manage" component={ManageScreen} />}
    </Tabs.Navigator>
  );
}
