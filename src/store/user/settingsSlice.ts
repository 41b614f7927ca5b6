import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";
import { RANGE_PRESETS } from "../../modules/selection/selection";

/** A stored setting that is missing or invalid takes its default, whatever the others hold. */
export const settingsSchema = v.object({
  scheme: v.fallback(v.picklist(["published", "all"]), "published"),
  defaultRange: v.fallback(v.picklist(RANGE_PRESETS), "5Y"),
  decimalSeparator: v.fallback(v.picklist(["dot", "comma"]), "dot"),
  appearance: v.fallback(v.picklist(["system", "light", "dark"]), "system"),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.getFallbacks(settingsSchema);

export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
