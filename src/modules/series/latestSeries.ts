import type { LatestSeries, Series } from "../api/types";
import { resolveRange, sliceObservations } from "../selection/range";
import { findLatestPair } from "./observations";
import { parsePeriod, type IsoDate } from "./period";

/** Reduces a history to what /latest gives for it. Null if it has no value. */
export function toLatestSeries(series: Series, today: IsoDate): LatestSeries | null {
  const latestPair = findLatestPair(series.observations, today);
  if (!latestPair) return null;
  const sparklineRange = ["D", "W"].includes(series.frequency) && !series.isPolicyRate ? "1Y" : "5Y";
  const { start } = resolveRange(sparklineRange, [series], today);
  const sparkline = sliceObservations(series, { start, end: parsePeriod(latestPair.latest.period).end }, today);
  return { ...series, ...latestPair, sparkline };
}
