import Slider from "@react-native-community/slider";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAdapters } from "../../../adapters/AdaptersContext";
import { AdjustableView } from "../../../components/AdjustableView";
import { Text } from "../../../components/Text";
import { formatPeriod } from "../../../modules/format/date";
import { useFontScale } from "../../../theme/fontScale";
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
  const fontScale = useFontScale();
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
    <AdjustableView
      label="Period"
      valueText={periodLabel}
      onStep={(direction) => selectIndex(periodIndex + direction)}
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
    </AdjustableView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, paddingHorizontal: SPACING.card },
  track: { flexGrow: 1, flexBasis: 120 },
  slider: { height: MIN_TOUCH_SIZE },
  label: { marginLeft: "auto", textAlign: "right" },
});
