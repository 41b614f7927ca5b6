import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { MIN_TOUCH_SIZE, RADII } from "../theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "style" | "children"> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isHighlighted?: boolean;
}

export function Chip({ label, icon, trailingIcon, isHighlighted = false, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isHighlighted ? "accentText" : "text";
  return (
    <Touchable style={styles.target} {...props}>
      <View style={[styles.pill, isHighlighted && styles.highlightedPill]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: 240, justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    minHeight: 34,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlightedPill: { borderColor: colors.accentSurface, backgroundColor: colors.accentSurface },
  label: { flexShrink: 1 },
}));
