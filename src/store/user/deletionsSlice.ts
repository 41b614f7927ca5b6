import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { SavedSelection } from "../../modules/saved/savedSelection";
import { selectionInserted } from "./savedSelectionsSlice";

export const UNDO_DURATION_MS = 5_000;

export interface Deletion {
  record: SavedSelection;
  index: number;
  undoDeadline: number;
}

/** The deletions that the latest Undo notice covers, newest first. */
const initialState: Deletion[] = [];

export const deletionsSlice = createSlice({
  name: "deletions",
  initialState,
  reducers: {
    deletionsStored: (_state, { payload }: PayloadAction<Deletion[]>) => payload,
  },
  extraReducers: (builder) =>
    builder.addCase(selectionInserted, (state, { payload }) =>
      state.filter(({ record }) => record.id !== payload.record.id),
    ),
});

export const { deletionsStored } = deletionsSlice.actions;
