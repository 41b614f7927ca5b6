import { useMemo } from "react";
import type { Series } from "../../modules/api/types";
import { getMapUnavailableReason } from "../../modules/map/availability";
import type { Selection } from "../../modules/selection/selection";
import { buildSelectionData, type SelectionData } from "../../modules/selection/selectionData";
import { findUnresolvedKeys } from "../../modules/series/keys";
import { useToday } from "../../store/hooks";
import { useResources, type Resources } from "../../store/resources/useResources";

export interface LoadedSelection {
  resources: Resources<Series>;
  /** Null until every key has loaded or failed, so that a part never passes for the whole selection. */
  data: SelectionData | null;
  /** The keys that have no series to show. */
  missingKeys: string[];
  mapUnavailableReason: string | null;
}

export function useLoadedSelection({ seriesKeys, range, transformation }: Selection): LoadedSelection {
  const today = useToday();
  const resources = useResources("series", seriesKeys);
  const { items, getFailure } = resources;
  const missingKeys = findUnresolvedKeys(items, seriesKeys);
  const isReady = items.length > 0 && missingKeys.every(getFailure);
  const data = useMemo(
    () => (isReady ? buildSelectionData(items, { range, transformation }, today) : null),
    [isReady, items, range, transformation, today],
  );
  return { resources, data, missingKeys, mapUnavailableReason: data && getMapUnavailableReason(data.seriesList) };
}
