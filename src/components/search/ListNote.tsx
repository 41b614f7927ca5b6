import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../theme/metrics";
import { Text } from "../Text";

/** Says why a list in a sheet is empty. */
export function ListNote({ text }: { text: string }): ReactElement {
  return (
    <Text accessibilityLiveRegion="polite" color="textMuted" style={styles.note}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { padding: SPACING.screen, textAlign: "center" },
});
