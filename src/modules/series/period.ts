import type { Duration } from "date-fns";
import { add } from "date-fns/add";
import { millisecondsInDay } from "date-fns/constants";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import type { Frequency } from "../api/types";

/** A calendar day as `yyyy-MM-dd`. It has no time zone, and its string order is its chronological order. */
export type IsoDate = string;

/** Both bounds are inclusive. */
export interface DateInterval {
  start: IsoDate;
  end: IsoDate;
}

export interface ParsedPeriod extends DateInterval {
  frequency: Frequency;
}

const PERIOD_DURATIONS: Record<Frequency, Duration> = {
  A: { months: 12 },
  H: { months: 6 },
  Q: { months: 3 },
  M: { months: 1 },
  W: { weeks: 1 },
  D: { days: 1 },
};

/** Returns the calendar day of `date` in the device's time zone. */
export function toIsoDate(date: Date | number): IsoDate {
  return formatISO(date, { representation: "date" });
}

export function addToDate(date: IsoDate, duration: Duration): IsoDate {
  return toIsoDate(add(parseISO(date), duration));
}

export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return (Date.parse(end) - Date.parse(start)) / millisecondsInDay;
}

function parsePeriodStart(period: string): { frequency: Frequency; start: Date } {
  const yearStart = parseISO(period.slice(0, 4));
  const index = Number(period.slice(6)) - 1;
  switch (period[5]) {
    case undefined:
      return { frequency: "A", start: yearStart };
    case "S":
      return { frequency: "H", start: add(yearStart, { months: 6 * index }) };
    case "Q":
      return { frequency: "Q", start: add(yearStart, { months: 3 * index }) };
    case "W":
      return { frequency: "W", start: parseISO(period) };
    default:
      return { frequency: "M", start: parseISO(period) };
  }
}

// The series of a selection share their periods, so each one is parsed once.
const parsedPeriods = new Map<string, ParsedPeriod>();

/** Parses `2026`, `2026-S1`, `2026-Q1`, `2026-01`, `2026-W01` or `2026-01-01`. */
export function parsePeriod(period: string): ParsedPeriod {
  if (period.length === "yyyy-MM-dd".length) return { frequency: "D", start: period, end: period };
  let parsedPeriod = parsedPeriods.get(period);
  if (!parsedPeriod) {
    const { frequency, start } = parsePeriodStart(period);
    const end = add(start, { ...PERIOD_DURATIONS[frequency], days: -1 });
    parsedPeriod = { frequency, start: toIsoDate(start), end: toIsoDate(end) };
    parsedPeriods.set(period, parsedPeriod);
  }
  return parsedPeriod;
}
