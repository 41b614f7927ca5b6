import type { Observation, Series } from "../api/types";
import type { DateInterval, IsoDate } from "../series/period";
import { getDistinguishingLabels, getSelectionTitle } from "../series/titles";
import { resolveRange, sliceObservations } from "./range";
import type { Selection } from "./selection";

/** A series after the selection's transformation, with `observations` limited to the selection's range. */
export interface DisplayedSeries extends Series {
  /** Tells the series apart from the others of the selection. */
  label: string;
  /** Every observation, whatever the range. */
  history: Observation[];
}

/** The one input of the chart, the table, the map and the exports. */
export interface SelectionData {
  title: string;
  seriesList: DisplayedSeries[];
  interval: DateInterval;
  today: IsoDate;
}

export function buildSelectionData(
  sourceSeries: Series[],
  { range }: Pick<Selection, "range" | "transformation">,
  today: IsoDate,
): SelectionData {
  const interval = resolveRange(range, sourceSeries, today);
  const labels = getDistinguishingLabels(sourceSeries);
  const seriesList = sourceSeries.map((series, index) => ({
    ...series,
    label: labels[index] ?? series.title,
    history: series.observations,
    observations: sliceObservations(series, interval),
  }));
  return { title: getSelectionTitle(sourceSeries), seriesList, interval, today };
}
