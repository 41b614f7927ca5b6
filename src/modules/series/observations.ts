import { bisector } from "d3-array";
import { parseISO } from "date-fns/parseISO";
import type { Frequency, LatestSeries, Observation, Series, SeriesRef } from "../api/types";
import { addToDate, parsePeriod, toIsoDate, type DateInterval, type IsoDate } from "./period";

export type ValuedObservation = Observation & { value: number };

export type ValueFilter = (observation: Observation) => observation is ValuedObservation;

export interface LatestPair {
  latest: ValuedObservation;
  previous: ValuedObservation | null;
}

const PROJECTION_THRESHOLD_DAYS = 7;
const DISCONTINUED_AFTER_DAYS: Record<Frequency, number> = { D: 14, W: 35, M: 120, Q: 270, H: 730, A: 730 };

// The ECB ran variable rate tenders in this interval, so no fixed rate applied. The series has no row that says so.
const FIXED_RATE_SUSPENSION: DateInterval = { start: "2000-06-28", end: "2008-10-14" };

export const periodStartBisector = bisector((observation: Observation) => parsePeriod(observation.period).start);
export const periodEndBisector = bisector((observation: Observation) => parsePeriod(observation.period).end);

export function hasValue(observation: Observation): observation is ValuedObservation {
  return observation.value !== null;
}

/** Returns the last day on which a period can end without being a projection. */
export function getProjectionCutoff(today: IsoDate): IsoDate {
  return addToDate(today, { days: PROJECTION_THRESHOLD_DAYS });
}

export function isProjection(observation: Observation, projectionCutoff: IsoDate): boolean {
  return observation.status === "F" || parsePeriod(observation.period).end > projectionCutoff;
}

/** Returns a filter for the observations that have a value and are not projections. */
export function createActualValueFilter(today: IsoDate): ValueFilter {
  const projectionCutoff = getProjectionCutoff(today);
  return (observation): observation is ValuedObservation =>
    hasValue(observation) && !isProjection(observation, projectionCutoff);
}

function findLastPair(observations: Observation[], isEligible: ValueFilter): LatestPair | null {
  const latest = observations.findLast(isEligible);
  if (!latest) return null;
  const previous = observations.slice(0, observations.lastIndexOf(latest)).findLast(isEligible);
  return { latest, previous: previous ?? null };
}

/** Returns the last two values that are not projections, or the last two projections if there is nothing else. */
export function findLatestPair(observations: Observation[], today: IsoDate): LatestPair | null {
  return findLastPair(observations, createActualValueFilter(today)) ?? findLastPair(observations, hasValue);
}

/** Whether `series` is an event series whose last value holds until today. */
export function isStillInForce(series: Series): boolean {
  const lastObservation = series.observations.at(-1);
  return series.isEventSeries && lastObservation !== undefined && hasValue(lastObservation);
}

/** Returns the interval in which the rate of an event series did not apply although no observation ends it. */
export function getSuspension(series: SeriesRef): DateInterval | null {
  return series.isEventSeries && series.key.includes(".MRR_FR.") ? FIXED_RATE_SUSPENSION : null;
}

/** Judged on the day of the fetch: an old cached copy does not show that the ECB has published nothing since. */
export function isDiscontinued(series: Series | LatestSeries, latestPeriod: string): boolean {
  const deadline = addToDate(parsePeriod(latestPeriod).end, { days: DISCONTINUED_AFTER_DAYS[series.frequency] });
  return !series.isEventSeries && deadline < toIsoDate(parseISO(series.fetchedAt));
}
