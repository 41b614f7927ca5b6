import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { useTheme } from "../../../theme/ThemeContext";

interface ActionButtonProps {
  icon: IconName;
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

/** One of the equal-width buttons in the Series view's bottom bar. */
export function ActionButton({ icon, label, isBusy = false, onPress }: ActionButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-busy={isBusy} onPress={onPress} style={styles.button}>
      <View style={styles.icon}>
        {isBusy ? <ActivityIndicator color={colors.accentText} /> : <Icon name={icon} size={22} color="accentText" />}
      </View>
      <Text variant="smallStrong" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: "center", paddingVertical: 8 },
  icon: { height: 24, justifyContent: "center" },
  label: { textAlign: "center" },
});
