import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";
import { isValidKey } from "../../modules/series/keys";

const MAX_RECENT_SERIES_COUNT = 5;

export const recentSeriesSchema = v.object({ key: v.pipe(v.string(), v.check(isValidKey)), title: v.string() });

export type RecentSeries = v.InferOutput<typeof recentSeriesSchema>;

/** Newest first. */
const initialState: RecentSeries[] = [];

export const recentSeriesSlice = createSlice({
  name: "recentSeries",
  initialState,
  reducers: {
    seriesViewed(state, { payload: viewedSeries }: PayloadAction<RecentSeries[]>) {
      const earlierSeries = state.filter((recent) => !viewedSeries.some(({ key }) => key === recent.key));
      return [...viewedSeries, ...earlierSeries].slice(0, MAX_RECENT_SERIES_COUNT);
    },
  },
});

export const { seriesViewed } = recentSeriesSlice.actions;
