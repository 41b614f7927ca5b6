import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { formatPeriod } from "../../../modules/format/date";
import { MIN_TOUCH_SIZE } from "../../../theme/metrics";

interface ClearReadoutButtonProps {
  period: string;
  onPress: () => void;
}

/** Names the period that is read out, and returns to the latest figures. */
export function ClearReadoutButton({ period, onPress }: ClearReadoutButtonProps): ReactElement {
  const label = formatPeriod(period);
  return (
    <Touchable aria-label={`Clear ${label}`} onPress={onPress} style={styles.button}>
      <Text variant="captionStrong" color="accentText" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Icon name="close-circle" size={16} color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: 4, height: MIN_TOUCH_SIZE },
});
