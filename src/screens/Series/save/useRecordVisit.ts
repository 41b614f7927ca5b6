import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import type { Series } from "../../../modules/api/types";
import { getTitleWithArea } from "../../../modules/series/titles";
import { useAppDispatch } from "../../../store/hooks";
import { seriesViewed } from "../../../store/user/recentSeriesSlice";
import { recordSelectionVisit } from "../../../store/user/selectionThunks";

/** Records what the user has seen. `seriesList` is untransformed; both lists must be stable between renders. */
export function useRecordVisit(savedSelectionId: string | undefined, seriesKeys: string[], seriesList: Series[]): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      if (seriesList.length === 0) return;
      // The members of a key pattern are left out: 27 countries would displace every other recent series.
      const namedSeries = seriesList.filter((series) => seriesKeys.includes(series.key));
      dispatch(seriesViewed(namedSeries.map((series) => ({ key: series.key, title: getTitleWithArea(series) }))));
      if (savedSelectionId) dispatch(recordSelectionVisit(savedSelectionId, seriesList));
    }, [dispatch, savedSelectionId, seriesKeys, seriesList]),
  );
}
