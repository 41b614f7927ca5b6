import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "../../../theme/metrics";

export function Cell(props: ViewProps): ReactElement {
  return <View accessible style={styles.cell} {...props} />;
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: "flex-end", justifyContent: "center", paddingRight: SPACING.card, paddingVertical: 4 },
});
