import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "../../../theme/metrics";

export function Cell({ width, ...props }: ViewProps & { width: number }): ReactElement {
  return <View accessible style={[styles.cell, { width }]} {...props} />;
}

const styles = StyleSheet.create({
  cell: { alignItems: "flex-end", justifyContent: "center", paddingRight: SPACING.card, paddingVertical: 4 },
});
