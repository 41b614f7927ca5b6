import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { Chip } from "../../components/Chip";
import { formatPeriod } from "../../modules/format/date";
import { toIsoDate } from "../../modules/series/period";
import { useTheme } from "../../theme/ThemeContext";
import type { DatePickerProps } from "../datePicker";

export function NativeDatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const pickerProps = {
    mode: "date",
    // Noon stays on the same day when Hermes and the system disagree about a past year's UTC offset.
    value: parseISO(`${value}T12:00`),
    onValueChange: (_event: unknown, date: Date) => onChange(toIsoDate(date)),
  } as const;

  if (Platform.OS === "android") {
    return (
      <Chip
        icon="calendar-outline"
        label={formatPeriod(value)}
        aria-label={`${label}, ${formatPeriod(value)}`}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, startOnYearSelection: true })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.accentText}
      themeVariant={isDark ? "dark" : "light"}
    />
  );
}
