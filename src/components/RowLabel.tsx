import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { TextVariant } from "../theme/typography";
import { Text } from "./Text";

interface RowLabelProps {
  title: string;
  titleVariant?: TextVariant;
  description?: string;
  children?: ReactNode;
}

/** A title above a muted description, filling the free width of a row. */
export function RowLabel({ title, titleVariant = "bodyStrong", description, children }: RowLabelProps): ReactElement {
  return (
    <View style={styles.label}>
      <Text variant={titleVariant}>{title}</Text>
      {Boolean(description) && (
        <Text variant="small" color="textMuted">
          {description}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
