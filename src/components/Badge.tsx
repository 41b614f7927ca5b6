import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "../theme/metrics";
import { useTheme } from "../theme/ThemeContext";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const TONE_COLORS = {
  neutral: { background: "surfaceMuted", text: "textMuted" },
  accent: { background: "accentSurface", text: "accentText" },
  decrease: { background: "decreaseSurface", text: "decreaseText" },
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, text } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={10} color={text} />}
      <Text variant="smallStrong" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    maxWidth: "100%",
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
  label: { flexShrink: 1 },
});
