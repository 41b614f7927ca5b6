import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { DecimalSeparator } from "../../modules/format/number";
import type { RangePreset } from "../../modules/selection/selection";

export interface Settings {
  scheme: "published" | "all";
  defaultRange: RangePreset;
  decimalSeparator: DecimalSeparator;
  appearance: "system" | "light" | "dark";
}

const initialState: Settings = {
  scheme: "published",
  defaultRange: "5Y",
  decimalSeparator: "dot",
  appearance: "system",
};

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
