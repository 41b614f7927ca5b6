import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { useState, type ReactElement } from "react";
import { TextInput } from "react-native";
import type { DatePickerProps } from "../../src/adapters/datePicker";
import { formatPeriod } from "../../src/modules/format/date";
import { toIsoDate, type IsoDate } from "../../src/modules/series/period";
import { createStylesHook } from "../../src/theme/createStylesHook";
import { MIN_TOUCH_SIZE, RADII } from "../../src/theme/metrics";
import { TEXT_STYLES } from "../../src/theme/typography";

const DATE_PATTERNS = ["d MMM yyyy", "yyyy-MM-dd"];

function parseTypedDate(text: string): IsoDate | null {
  const date = DATE_PATTERNS.map((pattern) => parse(text.trim(), pattern, 0)).find(isValid);
  // A year of fewer than four digits is still being typed.
  return date && date.getFullYear() >= 1000 ? toIsoDate(date) : null;
}

/** Takes a typed date, such as "8 Jan 2022" or "2022-01-08". */
export function FakeDatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  const styles = useStyles();
  const [typedText, setTypedText] = useState<string | null>(null);
  const isInvalid = typedText !== null && parseTypedDate(typedText) === null;

  function handleChangeText(text: string): void {
    setTypedText(text);
    const date = parseTypedDate(text);
    if (date) onChange(date);
  }

  return (
    <TextInput
      aria-label={label}
      value={typedText ?? formatPeriod(value)}
      onChangeText={handleChangeText}
      onBlur={() => setTypedText(null)}
      selectTextOnFocus
      maxFontSizeMultiplier={1.3}
      style={[styles.field, isInvalid && styles.invalidField]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    ...TEXT_STYLES.bodyStrong,
    width: 132,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
    outlineColor: colors.accent,
    textAlign: "center",
  },
  invalidField: { color: colors.error, outlineColor: colors.error },
}));
