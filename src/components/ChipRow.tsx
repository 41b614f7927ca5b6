import type { ReactElement } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import { SPACING } from "../theme/metrics";

/** A scrolling row of chips that spans the screen's column from edge to edge. */
export function ChipRow({ style, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.chips}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: SPACING.screen },
});
