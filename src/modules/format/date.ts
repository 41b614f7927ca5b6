import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { Frequency, Observation, SeriesRef } from "../api/types";
import { parsePeriod, toIsoDate, type IsoDate } from "../series/period";

const DAY_PATTERN = "d MMM yyyy";

const PERIOD_PATTERNS: Record<Exclude<Frequency, "H">, string> = {
  A: "yyyy",
  Q: "QQQ yyyy",
  M: "MMM yyyy",
  W: "'Week' I, RRRR",
  D: DAY_PATTERN,
};

export const FREQUENCY_LABELS: Record<Frequency, string> = {
  A: "Annual",
  H: "Half-yearly",
  Q: "Quarterly",
  M: "Monthly",
  W: "Weekly",
  D: "Daily",
};

/** Formats a period or an ISO date: `2025`, `H2 2024`, `Q2 2026`, `Dec 2026`, `Week 41, 2026`, `7 Jan 2027`. */
export function formatPeriod(period: string): string {
  const { frequency, start } = parsePeriod(period);
  if (frequency === "H") return `H${period.slice(-1)} ${period.slice(0, 4)}`;
  return format(parseISO(start), PERIOD_PATTERNS[frequency]);
}

/** The period of an event series is the day from which its value applies. */
export function describePeriod(series: SeriesRef, { period }: Observation): string {
  return series.isEventSeries ? `from ${formatPeriod(period)}` : formatPeriod(period);
}

/** Formats the day of an ISO timestamp in the device's time zone. */
export function formatTimestampDate(timestamp: string): string {
  return format(parseISO(timestamp), DAY_PATTERN);
}

export function formatTimestamp(timestamp: string): string {
  return format(parseISO(timestamp), `${DAY_PATTERN}, HH:mm`);
}

/** Formats a timestamp of `today` as its time, and any other as its date. */
export function formatShortTimestamp(timestamp: string, today: IsoDate): string {
  const date = parseISO(timestamp);
  return format(date, toIsoDate(date) === today ? "HH:mm" : DAY_PATTERN);
}
