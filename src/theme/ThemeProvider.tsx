import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useAdapters } from "../adapters/AdaptersContext";
import { useSettings } from "../store/hooks";
import { DARK_THEME, LIGHT_THEME, ThemeContext } from "./ThemeContext";

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance } = useSettings();
  const { setNativeAppearance } = useAdapters();
  useEffect(() => setNativeAppearance(appearance), [setNativeAppearance, appearance]);
  const systemAppearance = useColorScheme();
  const isDark = (appearance === "system" ? systemAppearance : appearance) === "dark";
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
