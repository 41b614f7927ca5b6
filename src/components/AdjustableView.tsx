import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

const STEP_ACTIONS = [
  { name: "increment", label: "Next period" },
  { name: "decrement", label: "Previous period" },
];

interface AdjustableViewProps extends Pick<ViewProps, "style" | "children"> {
  label: string;
  valueText: string | undefined;
  onStep: (direction: 1 | -1) => void;
}

/** Presents its children to screen readers as one control that steps through periods. */
export function AdjustableView({ label, valueText, onStep, ...props }: AdjustableViewProps): ReactElement {
  return (
    <View
      accessible
      // On iOS, role="slider" does not give a view the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === "increment" ? 1 : -1)}
      {...props}
    />
  );
}
