import Slider from "@react-native-community/slider";
import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useAdapters } from "../../../adapters/AdaptersContext";
import { Text } from "../../../components/Text";
import { formatPeriod } from "../../../modules/format/date";
import { MIN_TOUCH_SIZE, SPACING } from "../../../theme/metrics";
import { useTheme } from "../../../theme/ThemeContext";

/** An upper bound for the mean character width of a period's label, in points. */
const CHARACTER_WIDTH = 7.8;

interface PeriodSliderProps {
  /** Ascending, and at least two. */
  periods: string[];
  period: string;
  isLatest: boolean;
  onChange: (period: string) => void;
}

export function PeriodSlider({ periods, period, isLatest, onChange }: PeriodSliderProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { playSelectionHaptic } = useAdapters();
  // Setting `value` moves the thumb. During a drag, a render that lags would pull it back from under the finger.
  const [dragStartIndex, setDragStartIndex] = useState<number | null>(null);
  const periodIndex = periods.indexOf(period);
  const periodLabel = formatPeriod(period);

  function selectIndex(index: number): void {
    const selectedPeriod = periods[index];
    if (selectedPeriod === undefined || selectedPeriod === period) return;
    playSelectionHaptic();
    onChange(selectedPeriod);
  }

  // The native slider announces a percentage and skips periods, so the row stands in for it in screen readers.
  return (
    <View
      accessible
      // On iOS, role="slider" does not set the trait that lets VoiceOver adjust the value.
      accessibilityRole="adjustable"
      aria-label="Period"
      aria-valuetext={periodLabel}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(periodIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
      }
      style={styles.row}
    >
      <Text variant="small" color="textMuted">
        {periods[0]?.slice(0, "yyyy".length)}
      </Text>
      <View aria-hidden style={styles.track}>
        <Slider
          value={dragStartIndex ?? periodIndex}
          maximumValue={periods.length - 1}
          step={1}
          tapToSeek
          onSlidingStart={() => setDragStartIndex(periodIndex)}
          onValueChange={selectIndex}
          onSlidingComplete={(index) => {
            selectIndex(index);
            setDragStartIndex(null);
          }}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.seriesMuted}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
      <Text
        variant="smallStrong"
        style={[styles.label, { minWidth: periodLabel.length * CHARACTER_WIDTH * fontScale }]}
      >
        {isLatest ? "Latest" : periodLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, paddingHorizontal: SPACING.card },
  track: { flexGrow: 1, flexBasis: 120 },
  slider: { height: MIN_TOUCH_SIZE },
  label: { marginLeft: "auto", textAlign: "right" },
});
