import type { ReactElement, ReactNode } from "react";
import { createStylesHook } from "../theme/createStylesHook";
import { RADII, SPACING } from "../theme/metrics";
import { Icon } from "./Icon";
import { RowLabel } from "./RowLabel";
import { Touchable } from "./Touchable";

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <Icon name="checkmark-circle" size={24} color="accent" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="textMuted" />
  );
}

interface OptionRowProps {
  /** A button ends in a chevron; a checkbox or a radio ends in a check mark. */
  role?: "button" | "checkbox" | "radio";
  label: string;
  description?: string;
  leading?: ReactNode;
  /** Replaces the chevron or check mark. */
  trailing?: ReactNode;
  isChecked?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** An outlined row: the choices and actions of a sheet. */
export function OptionRow({
  role = "button",
  label,
  description,
  leading,
  trailing,
  isChecked,
  disabled,
  onPress,
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  const indicator =
    role === "button" ? (
      <Icon name="chevron-forward" size={18} color="textMuted" />
    ) : (
      <CheckMark isChecked={isChecked ?? false} />
    );
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, isChecked && styles.checkedRow]}
    >
      {leading}
      <RowLabel title={label} description={description} />
      {trailing ?? indicator}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 50,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  checkedRow: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
