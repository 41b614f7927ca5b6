import type { IsoDate } from "../modules/series/period";

/** A compact control that shows a date and lets the user choose another. */
export interface DatePickerProps {
  /** The accessible name. */
  label: string;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}
