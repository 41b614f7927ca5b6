import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { MIN_TOUCH_SIZE, RADII } from "../theme/metrics";
import { useLayoutClass } from "../theme/useLayoutClass";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Also called when the selected option is pressed again. */
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const hasEqualWidths = useLayoutClass() === "regular";
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasEqualWidths && styles.equalTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="captionStrong" color={isSelected ? "accentText" : "textMuted"}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADII.tab, backgroundColor: colors.surfaceMuted },
  // In a column, Yoga would grow a tall segment to the whole height that the screen offers.
  target: { flexDirection: "row", flexGrow: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  equalTarget: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    borderRadius: RADII.tile,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
