import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { RADII, SPACING } from "../theme/metrics";
import { useTheme } from "../theme/ThemeContext";
import { useLayoutClass } from "../theme/useLayoutClass";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

interface CalloutProps {
  icon: IconName | "spinner";
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A tinted card that qualifies the list below it. */
export function Callout({ icon, title, message, action }: CalloutProps): ReactElement {
  const styles = useStyles();
  const isStacked = useLayoutClass() === "stacked";
  const { colors } = useTheme();
  return (
    <View style={styles.card}>
      {icon === "spinner" ? (
        <ActivityIndicator aria-hidden color={colors.accentText} />
      ) : (
        <Icon name={icon} size={24} color="accentText" />
      )}
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption">{message}</Text>
      </View>
      {action && <TextButton {...action} style={isStacked && styles.stackedAction} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    columnGap: 12,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.card,
    backgroundColor: colors.accentSurface,
  },
  texts: { flex: 1, paddingVertical: 13 },
  stackedAction: { width: "100%" },
}));
