import { millisecondsInDay } from "date-fns/constants";
import type { Frequency } from "../api/types";
import type { IsoDate, ParsedPeriod } from "../series/period";

/** Days since 1970-01-01: the coordinate of the time axis. It is a calendar count, so no time zone shifts it. */
export type EpochDay = number;

/** The nominal length of a period. */
export const PERIOD_DAY_COUNTS: Record<Frequency, number> = { D: 1, W: 7, M: 30, Q: 90, H: 180, A: 360 };

export function toEpochDay(date: IsoDate): EpochDay {
  return Date.parse(date) / millisecondsInDay;
}

export function fromEpochDay(day: EpochDay): IsoDate {
  return new Date(day * millisecondsInDay).toISOString().slice(0, "yyyy-MM-dd".length);
}

/** An observation is drawn at the centre of its period, which keeps 2023 apart from January 2023. */
export function getPeriodCenter({ start, frequency }: Omit<ParsedPeriod, "end">): EpochDay {
  return Math.floor(toEpochDay(start) + PERIOD_DAY_COUNTS[frequency] / 2);
}

/** Returns the largest distance between two observations that a line still joins. */
export function getMaxGapDays(frequency: Frequency): number {
  // Daily series skip weekends and holidays.
  return frequency === "D" ? 10 : PERIOD_DAY_COUNTS[frequency] * 1.5;
}
