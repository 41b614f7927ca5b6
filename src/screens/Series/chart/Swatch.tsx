import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../../theme/metrics";
import { useTheme } from "../../../theme/ThemeContext";

/** A sample of a series' line. Without `color` it is the grey of a series that is not picked. */
export function Swatch({ color }: { color: string | undefined }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.swatch, { backgroundColor: color ?? colors.seriesMuted, height: color ? 4 : 2 }]} />;
}

const styles = StyleSheet.create({
  swatch: { width: 14, borderRadius: RADII.pill },
});
