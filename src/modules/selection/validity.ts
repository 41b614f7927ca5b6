import type { Observation } from "../api/types";
import { describePeriod } from "../format/date";
import { getLastDayInForce } from "../series/eventSeries";
import type { IsoDate } from "../series/period";
import { describeRange } from "./range";
import type { DisplayedSeries } from "./selectionData";

/** A rate that ended before `date` also gets its last day, so that it does not read as the one in force. */
export function describeValidity(series: DisplayedSeries, observation: Observation, date: IsoDate): string {
  if (series.isEventSeries) {
    const { history } = series;
    const end = getLastDayInForce({ ...series, observations: history }, history.indexOf(observation), date);
    if (end < date) return describeRange({ start: observation.period, end });
  }
  return describePeriod(series, observation);
}
