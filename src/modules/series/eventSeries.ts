import type { Observation, Series } from "../api/types";
import { getSuspension, hasValue } from "./observations";
import { addToDate, type DateInterval, type IsoDate } from "./period";

type EventSeries = Omit<Series, "datasetName" | "updatedAt">;

/** Returns the last day on which the observation at `index` was in force. */
export function getLastDayInForce(series: EventSeries, index: number, today: IsoDate): IsoDate {
  const [start = today, nextStart] = series.observations.slice(index, index + 2).map(({ period }) => period);
  const suspensionStart = getSuspension(series)?.start;
  const isSuspended = suspensionStart && start < suspensionStart && suspensionStart < (nextStart ?? today);
  const expiryDate = isSuspended ? suspensionStart : nextStart;
  if (expiryDate) return addToDate(expiryDate, { days: -1 });
  return start > today ? start : today;
}

/**
 * Returns the corners of an event series' step line inside `interval`.
 * A value that no other value directly follows is repeated on its last day in force, and a null ends the line there.
 */
export function expandEventSeries(series: EventSeries, interval: DateInterval, today: IsoDate): Observation[] {
  return series.observations.flatMap((observation, index): Observation[] => {
    const lastDay = getLastDayInForce(series, index, today);
    const start = observation.period > interval.start ? observation.period : interval.start;
    const end = lastDay < interval.end ? lastDay : interval.end;
    if (!hasValue(observation) || start > end) return [];

    const next = series.observations[index + 1];
    const isContinued = next && hasValue(next) && next.period === addToDate(end, { days: 1 });
    if (isContinued) return [{ ...observation, period: start }];
    const corners = [...new Set([start, end])].map((period) => ({ ...observation, period }));
    return [...corners, { ...observation, period: end, value: null }];
  });
}
