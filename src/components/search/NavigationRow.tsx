import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/metrics";
import type { TextVariant } from "../../theme/typography";
import { useLayoutClass } from "../../theme/useLayoutClass";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Touchable, type TouchableProps } from "../Touchable";

export interface NavigationRowProps extends Omit<TouchableProps, "children"> {
  title: string;
  titleVariant?: TextVariant;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: IconName;
}

/** A row of a card that leads to a screen, a sheet or further rows. */
export function NavigationRow({
  title,
  titleVariant = "bodyStrong",
  description,
  leading,
  trailing,
  chevron = "chevron-forward",
  style,
  ...props
}: NavigationRowProps): ReactElement {
  const isStacked = useLayoutClass() === "stacked";
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.texts}>
        <Text variant={titleVariant}>{title}</Text>
        {Boolean(description) && (
          <Text variant="small" color="textMuted">
            {description}
          </Text>
        )}
        {isStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isStacked && trailing}
      <Icon name={chevron} size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    minHeight: 52,
    paddingHorizontal: SPACING.card,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
  stackedTrailing: { alignItems: "flex-start" },
});
