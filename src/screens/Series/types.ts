import type { DataOrigin, Series } from "../../modules/api/types";
import type { Selection } from "../../modules/selection/selection";
import type { SelectionData } from "../../modules/selection/selectionData";

/** The state of a loaded Series view. A read-out is not part of it, so it keeps its identity during a drag. */
export interface SeriesViewState {
  /** What is shown, saved and exported. Its view and transformation can differ from those that were requested. */
  selection: Selection;
  changeSelection: (changes: Partial<Selection>) => void;
  /** `data.seriesList` is never empty. */
  data: SelectionData;
  origin: DataOrigin;
  /** The loaded series, before any transformation. */
  sourceSeries: Series[];
  /** The keys that have no series to show. */
  missingKeys: string[];
  /** A missing key failed to load, as opposed to having no data. */
  hasLoadFailure: boolean;
  mapUnavailableReason: string | null;
  /** The chart is shown because the requested map is unavailable. */
  isMapFallback: boolean;
  /** Null stands for the chart's default picks. */
  pickedKeys: string[] | null;
  setPickedKeys: (pickedKeys: string[]) => void;
  /** Null shows each country's latest value. */
  mapPeriod: string | null;
  setMapPeriod: (period: string | null) => void;
}

export interface SeriesViewProps {
  viewState: SeriesViewState;
}
