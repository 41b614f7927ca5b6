import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { MIN_TOUCH_SIZE, RADII } from "../theme/metrics";
import { useLayoutClass } from "../theme/useLayoutClass";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SEGMENT_INSET = 3;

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
  target: { flexGrow: 1, justifyContent: "center", minWidth: MIN_TOUCH_SIZE, padding: SEGMENT_INSET },
  equalTarget: { flexBasis: 0 },
  segment: {
    // With `flexGrow`, Yoga would give a tall segment the whole height that the screen offers.
    minHeight: MIN_TOUCH_SIZE - 2 * SEGMENT_INSET,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    borderRadius: RADII.tile,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
