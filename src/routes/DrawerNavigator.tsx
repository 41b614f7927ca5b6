import { createDrawerNavigator } from "@react-navigation/drawer";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { ExplorerScreen } from "../screens/Explorer/ExplorerScreen";
import { HomeScreen } from "../screens/Home/HomeScreen";
import { SavedSelectionsScreen } from "../screens/SavedSelections/SavedSelectionsScreen";
import { SettingsScreen } from "../screens/Settings/SettingsScreen";
import { MIN_TOUCH_SIZE, RADII } from "../theme/metrics";
import { SideMenu } from "./SideMenu";
import type { DrawerParamList } from "./types";
import { useIncomingLinks } from "./useIncomingLinks";

const MAX_DRAWER_WIDTH = 304;

const Drawer = createDrawerNavigator<DrawerParamList>();

export function DrawerNavigator(): ReactElement {
  const width = Math.min(useWindowDimensions().width - MIN_TOUCH_SIZE, MAX_DRAWER_WIDTH);
  useIncomingLinks();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <SideMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        drawerStyle: [styles.drawer, { width }],
        overlayAccessibilityLabel: "Close menu",
      }}
    >
      <Drawer.Screen name="Home" component={HomeScreen} />
      <Drawer.Screen name="Explorer" component={ExplorerScreen} />
      <Drawer.Screen name="SavedSelections" component={SavedSelectionsScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  drawer: { borderTopRightRadius: RADII.sheet, borderBottomRightRadius: RADII.sheet },
});
