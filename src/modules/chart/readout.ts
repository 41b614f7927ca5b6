import { least } from "d3-array";
import type { Observation } from "../api/types";
import type { DisplayedSeries, SelectionData } from "../selection/selectionData";
import { getLastDayInForce } from "../series/eventSeries";
import { hasValue } from "../series/observations";
import { countDaysBetween, parsePeriod, type IsoDate } from "../series/period";
import { fromEpochDay, getMaxGapDays, PERIOD_DAY_COUNTS, type EpochDay } from "./days";
import { findPeriodIndex } from "./periodSearch";

export interface Readout {
  period: string;
  /** One entry per series of the selection, in its order; null where a series has no observation. */
  observations: (Observation | null)[];
}

/** Returns the observation that applies on `date`. For a daily series on a Sunday, that is Friday's. */
function findObservationOn(series: DisplayedSeries, date: IsoDate, today: IsoDate): Observation | null {
  const index = findPeriodIndex(series.observations, date);
  const observation = series.observations[index];
  if (!observation) return null;
  if (series.isEventSeries) return date <= getLastDayInForce(series, index, today) ? observation : null;
  const ageDays = countDaysBetween(parsePeriod(observation.period).end, date);
  return ageDays <= (series.frequency === "D" ? getMaxGapDays("D") : 0) ? observation : null;
}

/** Reads every series at `day`, an entry of the chart's timeline. */
export function buildReadout({ seriesList, today }: SelectionData, day: EpochDay): Readout {
  const date = fromEpochDay(day);
  const observations = seriesList.map((series) => findObservationOn(series, date, today));
  const currentPeriods = observations
    .flatMap((observation) => (observation && hasValue(observation) ? observation.period : []))
    .filter((period) => parsePeriod(period).end >= date);
  const shortestPeriod = least(currentPeriods, (period) => PERIOD_DAY_COUNTS[parsePeriod(period).frequency]);
  return { period: shortestPeriod ?? date, observations };
}
