import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics";
import type { TextVariant } from "../theme/typography";
import { useLayoutClass } from "../theme/useLayoutClass";
import { Icon, type IconName } from "./Icon";
import { RowLabel } from "./RowLabel";
import { Touchable, type TouchableProps } from "./Touchable";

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
  titleVariant,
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
      {!isStacked && leading}
      <RowLabel title={title} titleVariant={titleVariant} description={description}>
        {isStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
      </RowLabel>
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
  stackedTrailing: { alignItems: "flex-start" },
});
