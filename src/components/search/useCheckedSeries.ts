import { useCallback, useState } from "react";
import { useAdapters } from "../../adapters/AdaptersContext";
import { toggleId } from "../../modules/search/filters";
import { MAX_SELECTION_KEY_COUNT } from "../../modules/selection/selection";
import { showSeriesLimitToast } from "./showSeriesLimitToast";

export interface CheckedSeries {
  seriesKeys: string[];
  toggleKey: (seriesKey: string) => void;
  clearKeys: () => void;
}

/** The results that the user has ticked. They outlast a search, so that a comparison can draw on several. */
export function useCheckedSeries(): CheckedSeries {
  const { playSelectionHaptic } = useAdapters();
  const [seriesKeys, setSeriesKeys] = useState<string[]>([]);

  const toggleKey = useCallback(
    (seriesKey: string) => {
      const nextKeys = toggleId(seriesKeys, seriesKey);
      if (nextKeys.length > MAX_SELECTION_KEY_COUNT) return showSeriesLimitToast();
      playSelectionHaptic();
      setSeriesKeys(nextKeys);
    },
    [seriesKeys, playSelectionHaptic],
  );

  return { seriesKeys, toggleKey, clearKeys: () => setSeriesKeys([]) };
}
