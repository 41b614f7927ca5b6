import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { useSettings } from "../store/hooks";
import { DARK_THEME, LIGHT_THEME, ThemeContext } from "./ThemeContext";

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { appearance } = useSettings();
  const systemAppearance = useColorScheme();
  const isDark = (appearance === "system" ? systemAppearance : appearance) === "dark";
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
