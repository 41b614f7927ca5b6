import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const networkSlice = createSlice({
  name: "network",
  initialState: { isOnline: true },
  reducers: {
    connectionChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
  },
});

export const { connectionChanged } = networkSlice.actions;
