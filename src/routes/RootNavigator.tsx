import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useStorageProblemToast } from "../components/saved/useStorageNotice";
import { SheetHost } from "../components/SheetHost";
import { AboutScreen } from "../screens/About/AboutScreen";
import { BasketScreen } from "../screens/Basket/BasketScreen";
import { DatasetScreen } from "../screens/Dataset/DatasetScreen";
import { InvalidLinkScreen } from "../screens/InvalidLink/InvalidLinkScreen";
import { SeriesScreen } from "../screens/Series/SeriesScreen";
import { useTheme, type Theme } from "../theme/ThemeContext";
import { DrawerNavigator } from "./DrawerNavigator";
import type { StackParamList } from "./types";

const Stack = createNativeStackNavigator<StackParamList>();

function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { accent, background, surface, text, border } = colors;
  return {
    dark: isDark,
    colors: { primary: accent, notification: accent, background, card: surface, text, border },
    fonts: DefaultTheme.fonts,
  };
}

export function RootNavigator(): ReactElement {
  useStorageProblemToast();
  return (
    <NavigationContainer theme={toNavigationTheme(useTheme())}>
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Main" component={DrawerNavigator} />
          <Stack.Screen name="Basket" component={BasketScreen} />
          <Stack.Screen name="Dataset" component={DatasetScreen} />
          {/* A back swipe from anywhere, the default since iOS 26, would take over drags on the chart and the slider. */}
          <Stack.Screen name="Series" component={SeriesScreen} options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="InvalidLink" component={InvalidLinkScreen} />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
