import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "../../../theme/metrics";

interface MetadataRowProps {
  label: string;
  value: string;
  action?: { icon: IconName; hint: string; onPress: () => void };
}

/** A label and its value on one line, or on two if they do not fit. */
export function MetadataRow({ label, value, action }: MetadataRowProps): ReactElement {
  const texts = (
    <View style={styles.texts}>
      <Text variant="caption" color="textMuted" style={styles.text}>
        {label}
      </Text>
      <Text variant="captionStrong" style={styles.text}>
        {value}
      </Text>
    </View>
  );
  if (!action) {
    return (
      <View accessible style={styles.row}>
        {texts}
      </View>
    );
  }
  return (
    <Touchable accessibilityHint={action.hint} onPress={action.onPress} style={styles.row}>
      {texts}
      <Icon name={action.icon} size={16} color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.screen,
  },
  text: { maxWidth: "100%" },
});
