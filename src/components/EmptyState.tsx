import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { RADII, SPACING } from "../theme/metrics";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-live="polite" collapsable={false} style={styles.container}>
      <View style={styles.topSpacer} />
      <View style={styles.iconCircle}>
        <Icon name={icon} size={34} color="accentText" />
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.button} />}
      <View style={styles.bottomSpacer} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexGrow: 1, alignItems: "center", gap: SPACING.gap, padding: SPACING.screen },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 2 },
  iconCircle: {
    width: 76,
    height: 76,
    marginBottom: 4,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accentSurface,
  },
  text: { maxWidth: 320, textAlign: "center" },
  button: { minWidth: 160, marginTop: 14 },
}));
