import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { RADII } from "../theme/metrics";
import { useTheme } from "../theme/ThemeContext";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANT_COLORS = {
  primary: { background: "button", text: "buttonText" },
  secondary: { background: "surfaceMuted", text: "text" },
  destructive: { background: "errorSurface", text: "error" },
} as const;

const DISABLED_COLORS = { background: "surfaceMuted", text: "textMuted" } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = "primary", disabled, style }: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, text } = disabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      <Text variant="bodyStrong" color={text} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADII.control,
    justifyContent: "center",
  },
  label: { textAlign: "center" },
});
