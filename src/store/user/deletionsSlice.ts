import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { SavedSelection } from "../../modules/saved/savedSelection";
import { selectionInserted } from "./savedSelectionsSlice";

export const UNDO_DURATION_MS = 5_000;

export interface Deletion {
  record: SavedSelection;
  index: number;
  deletedAt: number;
}

/** The deletions since the app started that were not undone, newest first. */
const initialState: Deletion[] = [];

export const deletionsSlice = createSlice({
  name: "deletions",
  initialState,
  reducers: {
    deletionStored: (state, { payload: deletion }: PayloadAction<Deletion>) => [deletion, ...state],
  },
  extraReducers: (builder) =>
    builder.addCase(selectionInserted, (state, { payload }) =>
      state.filter(({ record }) => record.id !== payload.record.id),
    ),
});

export const { deletionStored } = deletionsSlice.actions;
