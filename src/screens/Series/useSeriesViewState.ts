import { useMemo, useState } from "react";
import type { Series } from "../../modules/api/types";
import { getMapUnavailableReason } from "../../modules/map/availability";
import type { Selection } from "../../modules/selection/selection";
import { buildSelectionData } from "../../modules/selection/selectionData";
import { findUnresolvedKeys } from "../../modules/series/keys";
import type { SeriesParams } from "../../routes/types";
import { useSettings, useToday } from "../../store/hooks";
import { useResources, type Resources } from "../../store/resources/useResources";
import { useRecordVisit } from "./save/useRecordVisit";
import type { SeriesViewState } from "./types";

interface SeriesViewResult extends Pick<SeriesViewState, "changeSelection"> {
  seriesKeys: string[];
  resources: Resources<Series>;
  /** Null until every key has loaded or failed, so that a part never passes for the whole selection. */
  viewState: SeriesViewState | null;
}

export function useSeriesViewState(params: SeriesParams): SeriesViewResult {
  const today = useToday();
  const { defaultRange } = useSettings();
  const [requestedSelection, setRequestedSelection] = useState<Selection>({
    seriesKeys: params.seriesKeys,
    range: params.range ?? defaultRange,
    view: params.view ?? "chart",
    transformation: params.transformation ?? "level",
  });
  const [pickedKeys, setPickedKeys] = useState<string[] | null>(null);
  const [mapPeriod, setMapPeriod] = useState<string | null>(null);

  const { seriesKeys, range, view, transformation } = requestedSelection;
  const resources = useResources("series", seriesKeys);
  const { items: sourceSeries, origin, getFailure } = resources;
  useRecordVisit(params.savedSelectionId, seriesKeys, sourceSeries);

  const missingKeys = findUnresolvedKeys(sourceSeries, seriesKeys);
  const hasLoadFailure = missingKeys.some((key) => getFailure(key)?.reason !== "no_data");
  const isReady = sourceSeries.length > 0 && missingKeys.every(getFailure);
  const data = useMemo(
    () => (isReady ? buildSelectionData(sourceSeries, { range, transformation }, today) : null),
    [isReady, sourceSeries, range, transformation, today],
  );

  function changeSelection(changes: Partial<Selection>): void {
    // A transformation that no longer suits the series must not come back with other keys.
    const appliedFields = changes.seriesKeys && data ? { transformation: data.transformation } : {};
    setRequestedSelection((current) => ({ ...current, ...appliedFields, ...changes }));
  }

  if (!data || !origin) return { seriesKeys, changeSelection, resources, viewState: null };

  const mapUnavailableReason = getMapUnavailableReason(data.seriesList);
  const isMapFallback = view === "map" && mapUnavailableReason !== null;
  const viewState: SeriesViewState = {
    selection: { seriesKeys, range, view: isMapFallback ? "chart" : view, transformation: data.transformation },
    changeSelection,
    data,
    origin,
    sourceSeries,
    missingKeys,
    hasLoadFailure,
    mapUnavailableReason,
    isMapFallback,
    pickedKeys,
    setPickedKeys,
    mapPeriod,
    setMapPeriod,
  };
  return { seriesKeys, changeSelection, resources, viewState };
}
