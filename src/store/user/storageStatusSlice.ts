import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type StorageProblem = "readDelayed" | "readFailed" | "corrupt" | "newerVersion" | "writeFailed";

export type StorageStatus = "reading" | "ready" | StorageProblem;

export const storageStatusSlice = createSlice({
  name: "storageStatus",
  initialState: "reading" as StorageStatus,
  reducers: {
    storageStatusChanged: (_status, { payload }: PayloadAction<StorageStatus>) => payload,
    readTimedOut: (status) => (status === "reading" ? "readDelayed" : status),
  },
});

export const { storageStatusChanged, readTimedOut } = storageStatusSlice.actions;
