import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { TextButton } from "../../../components/TextButton";
import { Touchable } from "../../../components/Touchable";
import { useCopyText } from "../../../components/useCopyText";
import { MIN_TOUCH_SIZE, SPACING } from "../../../theme/metrics";

interface KeyPatternBarProps {
  keyPattern: string;
  onReset: () => void;
}

export function KeyPatternBar({ keyPattern, onReset }: KeyPatternBarProps): ReactElement {
  const copyText = useCopyText();
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`Copy key ${keyPattern}`}
        onPress={() => copyText(keyPattern, "Key")}
        style={styles.copyButton}
      >
        <Icon name="key-outline" size={15} color="textMuted" />
        <Text variant="small" color="textMuted" numberOfLines={1} ellipsizeMode="middle" style={styles.keyPattern}>
          {keyPattern}
        </Text>
        <Icon name="copy-outline" size={15} color="textMuted" />
      </Touchable>
      <TextButton label="Reset" onPress={onReset} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin takes up the chip bar's padding, since the touch targets bring their own.
  bar: { flexDirection: "row", gap: SPACING.gap, marginTop: -5, paddingHorizontal: SPACING.screen },
  copyButton: { flex: 1, flexDirection: "row", alignItems: "center", gap: 8, minHeight: MIN_TOUCH_SIZE },
  keyPattern: { flexShrink: 1 },
});
