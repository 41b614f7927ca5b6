import { useEffect, useState, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useAdapters } from "../../../adapters/AdaptersContext";
import type { DatePickerProps } from "../../../adapters/datePicker";
import { Button } from "../../../components/Button";
import { RowGroup } from "../../../components/Card";
import { Chip } from "../../../components/Chip";
import { Text } from "../../../components/Text";
import { addToDate, type DateInterval } from "../../../modules/series/period";
import { SPACING } from "../../../theme/metrics";

const REVERSED_RANGE_MESSAGE = "The start date is after the end date. Choose an earlier start or a later end.";

/** Each sets the start by counting back from the end. */
const SHORTCUTS = [
  { label: "1 month", monthCount: 1 },
  { label: "6 months", monthCount: 6 },
  { label: "2 years", monthCount: 24 },
];

interface CustomRangeFormProps {
  initialInterval: DateInterval;
  onSubmit: (interval: DateInterval) => void;
}

function DateRow(props: DatePickerProps): ReactElement {
  const { DatePicker } = useAdapters();
  return (
    <View style={styles.dateRow}>
      <Text variant="bodyStrong">{props.label}</Text>
      <DatePicker {...props} />
    </View>
  );
}

export function CustomRangeForm({ initialInterval, onSubmit }: CustomRangeFormProps): ReactElement {
  const [start, setStart] = useState(initialInterval.start);
  const [end, setEnd] = useState(initialInterval.end);
  const isReversed = start > end;

  useEffect(() => {
    if (isReversed) AccessibilityInfo.announceForAccessibility(REVERSED_RANGE_MESSAGE);
  }, [isReversed]);

  return (
    <>
      <RowGroup>
        <DateRow label="Start date" value={start} onChange={setStart} />
        <DateRow label="End date" value={end} onChange={setEnd} />
      </RowGroup>
      {isReversed && (
        <Text role="alert" variant="caption" color="error">
          {REVERSED_RANGE_MESSAGE}
        </Text>
      )}
      <View style={styles.shortcuts}>
        {SHORTCUTS.map(({ label, monthCount }) => {
          const shortcutStart = addToDate(addToDate(end, { days: 1 }), { months: -monthCount });
          return (
            <Chip
              key={label}
              label={label}
              aria-label={`${label} to the end date`}
              aria-selected={start === shortcutStart}
              isHighlighted={start === shortcutStart}
              onPress={() => setStart(shortcutStart)}
            />
          );
        })}
      </View>
      <Button label="Apply" disabled={isReversed} onPress={() => onSubmit({ start, end })} />
    </>
  );
}

const styles = StyleSheet.create({
  dateRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.gap,
    paddingLeft: SPACING.card,
    paddingRight: 8,
    paddingVertical: 8,
  },
  shortcuts: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
