import type { Frequency, Observation, Series, SeriesRef } from "../api/types";
import { addToDate, parsePeriod, type DateInterval, type IsoDate } from "./period";

export type ValuedObservation = Observation & { value: number };

export interface LatestPair {
  latest: ValuedObservation;
  previous: ValuedObservation | null;
}

const PROJECTION_THRESHOLD_DAYS = 7;
const DISCONTINUED_AFTER_DAYS: Record<Frequency, number> = { D: 14, W: 35, M: 120, Q: 270, H: 730, A: 730 };

// The ECB ran variable rate tenders in this interval, so no fixed rate applied. The series has no row that says so.
const FIXED_RATE_SUSPENSION: DateInterval = { start: "2000-06-28", end: "2008-10-14" };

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

function findLastPair(
  observations: Observation[],
  isEligible: (observation: Observation) => observation is ValuedObservation,
): LatestPair | null {
  const latest = observations.findLast(isEligible);
  if (!latest) return null;
  const previous = observations.slice(0, observations.lastIndexOf(latest)).findLast(isEligible);
  return { latest, previous: previous ?? null };
}

/** Returns the last two values that are not projections, or the last two projections if there is nothing else. */
export function findLatestPair(observations: Observation[], today: IsoDate): LatestPair | null {
  const projectionCutoff = getProjectionCutoff(today);
  const isActual = (observation: Observation): observation is ValuedObservation =>
    hasValue(observation) && !isProjection(observation, projectionCutoff);
  return findLastPair(observations, isActual) ?? findLastPair(observations, hasValue);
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

export function isDiscontinued(series: SeriesRef, latestPeriod: string, today: IsoDate): boolean {
  const deadline = addToDate(parsePeriod(latestPeriod).end, { days: DISCONTINUED_AFTER_DAYS[series.frequency] });
  return !series.isEventSeries && deadline < today;
}
