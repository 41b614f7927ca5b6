import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { SavedSelection } from "../../modules/saved/savedSelection";

export interface SavedSelectionsState {
  /** Newest first. */
  records: SavedSelection[];
  /** Stored records that failed validation. They are written back unchanged and validated again at each start. */
  invalidRecords: unknown[];
}

const initialState: SavedSelectionsState = { records: [], invalidRecords: [] };

export const savedSelectionsSlice = createSlice({
  name: "savedSelections",
  initialState,
  reducers: {
    selectionInserted({ records }, { payload }: PayloadAction<{ record: SavedSelection; index: number }>) {
      if (!records.some(({ id }) => id === payload.record.id)) records.splice(payload.index, 0, payload.record);
    },
    selectionUpdated(state, { payload: updatedRecord }: PayloadAction<SavedSelection>) {
      state.records = state.records.map((record) => (record.id === updatedRecord.id ? updatedRecord : record));
    },
    selectionRemoved(state, { payload: id }: PayloadAction<string>) {
      state.records = state.records.filter((record) => record.id !== id);
    },
  },
});

export const { selectionInserted, selectionUpdated, selectionRemoved } = savedSelectionsSlice.actions;
