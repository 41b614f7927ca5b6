import type { Observation, Series } from "../api/types";
import type { DateInterval, IsoDate } from "../series/period";
import { applyTransformation, isApplicable, type LabelledSeries } from "../transformation/transformation";
import { resolveRange, sliceObservations } from "./range";
import type { Selection, Transformation } from "./selection";

/** A series after the selection's transformation, with `observations` limited to the selection's range. */
export interface DisplayedSeries extends LabelledSeries {
  /** Every observation, whatever the range. */
  history: Observation[];
}

/** The one input of the chart, the table, the map and the exports. */
export interface SelectionData {
  title: string;
  /** The one that was applied: "level" if the selection's does not suit its series. */
  transformation: Transformation;
  seriesList: DisplayedSeries[];
  interval: DateInterval;
  today: IsoDate;
}

export function buildSelectionData(
  sourceSeries: Series[],
  selection: Pick<Selection, "range" | "transformation">,
  today: IsoDate,
): SelectionData {
  const transformation = isApplicable(selection.transformation, sourceSeries) ? selection.transformation : "level";
  const sourceInterval = resolveRange(selection.range, sourceSeries, today);
  const { title, seriesList } = applyTransformation(transformation, sourceSeries, sourceInterval);
  // A difference ends with the earlier of its two series, which can be before `sourceInterval` starts.
  const interval = transformation === "difference" ? resolveRange(selection.range, seriesList, today) : sourceInterval;
  return {
    title,
    transformation,
    seriesList: seriesList.map((series) => ({
      ...series,
      history: series.observations,
      observations: sliceObservations(series, interval, today),
    })),
    interval,
    today,
  };
}
