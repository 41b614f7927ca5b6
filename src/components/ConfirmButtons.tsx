import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics";
import { Button } from "./Button";

interface ConfirmButtonsProps {
  confirmLabel: string;
  confirmVariant?: "primary" | "destructive";
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmButtons({
  confirmLabel,
  confirmVariant,
  onConfirm,
  onCancel,
}: ConfirmButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.cancelButton} />
      <Button label={confirmLabel} variant={confirmVariant} onPress={onConfirm} style={styles.confirmButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap, paddingTop: 4 },
  cancelButton: { flexGrow: 1 },
  confirmButton: { flexGrow: 2 },
});
