import { bisector, greatest } from "d3-array";
import type { Observation, Series } from "../api/types";
import { computePercentChange, subtractValues } from "../series/change";
import { hasValue } from "../series/observations";
import { countDaysBetween, parsePeriod, type DateInterval, type IsoDate } from "../series/period";

/** The longest run of days on which markets are closed: Good Friday to Easter Monday. */
const MAX_CLOSURE_DAYS = 4;

const periodBisector = bisector((observation: Observation) => observation.period);

type Operation = (value: number, baseValue: number) => number | null;

/** In a daily series an adjacent trading day stands in for a closed one. Other periods must match exactly. */
function getToleranceDays(series: Series): number {
  return series.frequency === "D" ? MAX_CLOSURE_DAYS : 0;
}

function omitHolidays(observations: Observation[]): Observation[] {
  return observations.filter((observation) => observation.status !== "H");
}

function deriveObservation(
  { period, value, status }: Observation,
  baseValue: number | null | undefined,
  operation: Operation,
): Observation {
  return {
    period,
    status,
    value: value !== null && typeof baseValue === "number" ? operation(value, baseValue) : null,
  };
}

export function computePeriodChanges(series: Series): Observation[] {
  const candidates = omitHolidays(series.observations);
  const maxDistanceDays = 1 + getToleranceDays(series);
  return series.observations.map((observation) => {
    const base = candidates[periodBisector.left(candidates, observation.period) - 1];
    const isAdjacent =
      base && countDaysBetween(parsePeriod(base.period).end, parsePeriod(observation.period).start) <= maxDistanceDays;
    return deriveObservation(observation, isAdjacent ? base.value : null, subtractValues);
  });
}

/** 29 February is compared with 28 February. Week 53 has no counterpart a year earlier, so it is a gap. */
export function computeYearOnYearChanges(series: Series): Observation[] {
  const candidates = omitHolidays(series.observations);
  return series.observations.map((observation) => {
    const { period } = observation;
    const basePeriod = `${Number(period.slice(0, 4)) - 1}${period.slice(4)}`.replace("-02-29", "-02-28");
    const base = candidates[periodBisector.right(candidates, basePeriod) - 1];
    const isMatch =
      base &&
      (series.frequency === "D"
        ? countDaysBetween(base.period, basePeriod) <= MAX_CLOSURE_DAYS
        : base.period === basePeriod);
    return deriveObservation(observation, isMatch ? base.value : null, computePercentChange);
  });
}

/** Returns the start of `interval`, or the later day on which the last of the series begins, so that all share a base. */
export function findIndexBaseDate(seriesList: Series[], interval: DateInterval): IsoDate {
  const startDates = seriesList
    .flatMap((series) => series.observations.find(hasValue) ?? [])
    .map((observation) => parsePeriod(observation.period).start);
  return greatest(startDates.filter((date) => interval.start < date && date <= interval.end)) ?? interval.start;
}

export function findIndexBase(series: Series, baseDate: IsoDate): Observation | undefined {
  const base = omitHolidays(series.observations).find(({ period }) => parsePeriod(period).end >= baseDate);
  const isMatch = base && countDaysBetween(baseDate, parsePeriod(base.period).start) <= getToleranceDays(series);
  return isMatch ? base : undefined;
}

export function computeIndex(series: Series, baseDate: IsoDate): Observation[] {
  const base = findIndexBase(series, baseDate);
  const divideByBase: Operation = (value, baseValue) => (baseValue === 0 ? null : (value / baseValue) * 100);
  return series.observations.map((observation) => deriveObservation(observation, base?.value, divideByBase));
}

/** Returns one observation for each period that both series have. */
export function computeDifferences(minuend: Series, subtrahend: Series): Observation[] {
  const subtrahendByPeriod = new Map(subtrahend.observations.map((observation) => [observation.period, observation]));
  return minuend.observations.flatMap((first) => {
    const second = subtrahendByPeriod.get(first.period);
    if (!second) return [];
    // Status precedence: forecast, then any other status that is not normal.
    const statuses = [first.status, second.status].filter((status) => status && status !== "A");
    const status = statuses.includes("F") ? "F" : (statuses[0] ?? "A");
    return deriveObservation({ ...first, status }, second.value, subtractValues);
  });
}
