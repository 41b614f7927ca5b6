import { greatest, least } from "d3-array";
import type { LatestSeries, Series } from "../api/types";
import { joinParts } from "../format/text";
import { getMapUnavailableReason } from "../map/availability";
import { pickMapSeries } from "../map/mapSeries";
import { buildSelectionData } from "../selection/selectionData";
import { toLatestSeries } from "../series/latestSeries";
import type { IsoDate } from "../series/period";
import { getIndicatorTitle, getTitleWithArea } from "../series/titles";
import type { SavedSelection } from "./savedSelection";

/** The one figure that stands for a saved selection in the list. */
export interface SelectionFigure {
  series: LatestSeries;
  label: string;
  isNew: boolean;
}

function hasNewPeriod({ viewedPeriodByKey }: SavedSelection, series: LatestSeries): boolean {
  // A difference has no entry of its own: it ended with the earlier of its two series.
  const viewedPeriod = viewedPeriodByKey[series.key] ?? least(Object.values(viewedPeriodByKey)) ?? "";
  return series.latest.period > viewedPeriod;
}

/** Picks the highest of comparable countries; otherwise the first series with a new figure, or the first series. */
export function pickFigure(saved: SavedSelection, seriesList: LatestSeries[]): SelectionFigure | null {
  const firstNewSeries = seriesList.find((series) => hasNewPeriod(saved, series));
  const isNew = firstNewSeries !== undefined;
  const countries = getMapUnavailableReason(seriesList) ? [] : pickMapSeries(seriesList).countries;
  const highest = greatest(countries, ({ series }) => series.latest.value);
  if (highest) {
    const label = joinParts(`Highest: ${highest.area.name}`, getIndicatorTitle(highest.series));
    return { series: highest.series, label, isNew };
  }
  const series = firstNewSeries ?? seriesList[0];
  return series ? { series, label: getTitleWithArea(series), isNew } : null;
}

/** Null if the transformation no longer suits the series, since their level is not what was saved. */
export function pickTransformedFigure(
  saved: SavedSelection,
  sourceSeries: Series[],
  today: IsoDate,
): SelectionFigure | null {
  const { transformation, seriesList } = buildSelectionData(sourceSeries, saved, today);
  if (transformation !== saved.transformation) return null;
  return pickFigure(
    saved,
    seriesList.flatMap((series) => toLatestSeries({ ...series, observations: series.history }, today) ?? []),
  );
}
