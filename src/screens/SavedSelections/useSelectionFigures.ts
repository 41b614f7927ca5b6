import { useMemo } from "react";
import type { RequestFailure } from "../../modules/api/client";
import type { LatestSeries, Series } from "../../modules/api/types";
import { filterSeriesByKeys, type SavedSelection } from "../../modules/saved/savedSelection";
import { pickFigure, pickTransformedFigure, type SelectionFigure } from "../../modules/saved/selectionFigure";
import { findOldestFetch } from "../../modules/series/fetchTime";
import { findUnresolvedKeys } from "../../modules/series/keys";
import { useToday } from "../../store/hooks";
import { useResources, type LoadState, type Resources } from "../../store/resources/useResources";

export interface FigureSources extends LoadState {
  latestFigures: Resources<LatestSeries>;
  /** A transformed figure is calculated from whole histories. */
  histories: Resources<Series>;
}

/** While the figure is loading, `figure` and `failureReason` are both null. */
export interface FigureState {
  figure: SelectionFigure | null;
  failureReason: RequestFailure["reason"] | null;
  refreshedAt: string | null;
}

/** Loads what all the cards need, so that their latest figures take one request. */
export function useFigureSources(records: SavedSelection[]): FigureSources {
  const levelKeys = records.flatMap((record) => (record.transformation === "level" ? record.seriesKeys : []));
  const transformedKeys = records.flatMap((record) => (record.transformation === "level" ? [] : record.seriesKeys));
  const latestFigures = useResources("latest", levelKeys);
  const histories = useResources("series", transformedKeys);

  const states = [latestFigures, histories];
  const origins = states.flatMap((state) => state.origin ?? []);
  const failures = states.flatMap((state) => state.failure ?? []);
  return {
    latestFigures,
    histories,
    origin: findOldestFetch(origins),
    isLoading: states.some((state) => state.isLoading),
    isOffline: latestFigures.isOffline,
    isStale: states.some((state) => state.isStale),
    // A selection with no data says so in its own card.
    failure: failures.find(({ reason }) => reason !== "no_data") ?? null,
    async refresh() {
      await Promise.all(states.map((state) => state.refresh()));
    },
  };
}

export function useFigureState(record: SavedSelection, { latestFigures, histories }: FigureSources): FigureState {
  const today = useToday();
  const isLevel = record.transformation === "level";
  const levelSeries = filterSeriesByKeys(latestFigures.items, record.seriesKeys);
  const sourceSeries = useMemo(() => filterSeriesByKeys(histories.items, record.seriesKeys), [histories.items, record]);
  const seriesList = isLevel ? levelSeries : sourceSeries;

  const { getFailure } = isLevel ? latestFigures : histories;
  const reasons = findUnresolvedKeys(seriesList, record.seriesKeys).map((key) => getFailure(key)?.reason ?? null);
  // With a series still missing, "Highest" could name the wrong country.
  const blockingReasons = reasons.filter((reason) => reason !== "no_data");
  const isComplete = blockingReasons.length === 0;

  const transformedFigure = useMemo(
    () => (isComplete && !isLevel ? pickTransformedFigure(record, sourceSeries, today) : null),
    [isComplete, isLevel, record, sourceSeries, today],
  );
  const figure = isComplete && isLevel ? pickFigure(record, levelSeries) : transformedFigure;
  if (figure)
    return {
      figure,
      failureReason: null,
      refreshedAt: findOldestFetch<LatestSeries | Series>(seriesList)?.fetchedAt ?? null,
    };
  const [failureReason = "no_data"] = blockingReasons;
  return { figure, failureReason, refreshedAt: record.lastRefreshedAt };
}
