import { greatest, least } from "d3-array";
import type { Observation, Series } from "../api/types";
import { formatPeriod } from "../format/date";
import {
  findLatestPair,
  getSuspension,
  hasValue,
  isStillInForce,
  periodEndBisector,
  periodStartBisector,
} from "../series/observations";
import { addToDate, parsePeriod, type DateInterval, type IsoDate } from "../series/period";
import type { Range, RangePreset } from "./selection";

const PRESET_YEAR_COUNTS = { "1Y": 1, "5Y": 5, "10Y": 10 };
const PRESET_DESCRIPTIONS: Record<RangePreset, string> = {
  "1Y": "last year",
  "5Y": "last 5 years",
  "10Y": "last 10 years",
  Max: "whole history",
};

interface SeriesExtent extends DateInterval {
  /** The last day that has an actual figure. Projections lie between it and `end`. */
  latestDate: IsoDate | undefined;
}

function getSeriesExtent(series: Series, today: IsoDate): SeriesExtent | null {
  const [first, last] = [series.observations.at(0), series.observations.at(-1)];
  if (!first || !last) return null;
  const start = parsePeriod(first.period).start;
  const end = parsePeriod(last.period).end;
  if (isStillInForce(series) && end < today) return { start, end: today, latestDate: today };
  const latest = findLatestPair(series.observations, today)?.latest;
  return { start, end, latestDate: latest && parsePeriod(latest.period).end };
}

/** Turns a range into dates. A preset counts back from the latest observation of `seriesList`, not from today. */
export function resolveRange(range: Range, seriesList: Series[], today: IsoDate): DateInterval {
  if (typeof range !== "string") return range;
  const extents = seriesList.flatMap((series) => getSeriesExtent(series, today) ?? []);
  const start = least(extents.map((extent) => extent.start)) ?? today;
  const end = greatest(extents.map((extent) => extent.end)) ?? today;
  if (range === "Max") return { start, end };
  const latestDate = greatest(extents.flatMap((extent) => extent.latestDate ?? [])) ?? end;
  const presetStart = addToDate(addToDate(latestDate, { days: 1 }), { years: -PRESET_YEAR_COUNTS[range] });
  return { start: presetStart > start ? presetStart : start, end };
}

function isInForceOn(series: Series, observation: Observation, date: IsoDate, today: IsoDate): boolean {
  const suspension = getSuspension(series);
  const isSuspended = suspension !== null && suspension.start <= date && date <= suspension.end;
  return series.isEventSeries && hasValue(observation) && !isSuspended && date <= today;
}

/**
 * Returns the observations whose periods overlap `interval`.
 * For an event series, that includes the earlier observation that is still in force on the first day.
 */
export function sliceObservations(series: Series, interval: DateInterval, today: IsoDate): Observation[] {
  const { observations } = series;
  const startIndex = periodEndBisector.left(observations, interval.start);
  const endIndex = periodStartBisector.right(observations, interval.end);
  const earlier = observations[startIndex - 1];
  const includesEarlier =
    earlier &&
    observations[startIndex]?.period !== interval.start &&
    isInForceOn(series, earlier, interval.start, today);
  return observations.slice(includesEarlier ? startIndex - 1 : startIndex, endIndex);
}

export function describeRange(range: Range): string {
  if (typeof range === "string") return PRESET_DESCRIPTIONS[range];
  return `${formatPeriod(range.start)} – ${formatPeriod(range.end)}`;
}
