import { StyleSheet } from "react-native";
import { DARK_COLORS, LIGHT_COLORS, type Colors } from "./colors";
import { useTheme } from "./ThemeContext";

/** Builds a component's styles for both themes, and returns the hook that picks the current ones. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
