import { format } from "date-fns/format";
import { subDays } from "date-fns/subDays";
import { subMonths } from "date-fns/subMonths";
import { subQuarters } from "date-fns/subQuarters";
import { subYears } from "date-fns/subYears";

/** Ascending periods by the ECB's frequency code. */
export type Calendars = Record<string, string[]>;

function listPeriods(periodCount: number, getPeriod: (age: number) => string): string[] {
  return Array.from({ length: periodCount }, (_, index) => getPeriod(periodCount - index));
}

/** Each calendar ends with the last period that is complete at `now`. */
export function buildCalendars(now: number): Calendars {
  const days = listPeriods(30, (age) => format(subDays(now, age), "yyyy-MM-dd"));
  return {
    B: days,
    D: days,
    M: listPeriods(24, (age) => format(subMonths(now, age), "yyyy-MM")),
    Q: listPeriods(12, (age) => format(subQuarters(now, age), "yyyy-QQQ")),
    A: listPeriods(8, (age) => format(subYears(now, age), "yyyy")),
  };
}
