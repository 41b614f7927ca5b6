import { createSlice, freeze, type PayloadAction } from "@reduxjs/toolkit";
import type { RequestFailure } from "../../modules/api/client";
import type { CacheEntry } from "../../modules/cache/cacheEntry";

export type EntryByRequestKey = Record<string, CacheEntry>;

interface RequestState {
  isPending: boolean;
  /** The outcome of the last finished request. */
  failure: RequestFailure | null;
}

interface ResourcesState {
  entries: EntryByRequestKey;
  requests: Record<string, RequestState>;
}

export interface RequestOutcome {
  requestKeys: string[];
  entries: CacheEntry[];
  failureByRequestKey: Record<string, RequestFailure>;
}

const initialState: ResourcesState = { entries: {}, requests: {} };

function storeEntries(state: ResourcesState, entries: CacheEntry[]): void {
  // Immer would walk every observation of an entry that is not frozen yet.
  for (const entry of entries) state.entries[entry.requestKey] = freeze(entry);
}

export const resourcesSlice = createSlice({
  name: "resources",
  initialState,
  reducers: {
    requestsStarted(state, { payload: requestKeys }: PayloadAction<string[]>) {
      for (const requestKey of requestKeys) {
        state.requests[requestKey] = { isPending: true, failure: state.requests[requestKey]?.failure ?? null };
      }
    },
    entriesRestored(state, { payload: entries }: PayloadAction<CacheEntry[]>) {
      // A response that arrived while the files were being read is newer than they are.
      const absentEntries = entries.filter((entry) => !(entry.requestKey in state.entries));
      storeEntries(state, absentEntries);
    },
    requestsFinished(state, { payload: outcome }: PayloadAction<RequestOutcome>) {
      storeEntries(state, outcome.entries);
      for (const requestKey of outcome.requestKeys) {
        state.requests[requestKey] = { isPending: false, failure: outcome.failureByRequestKey[requestKey] ?? null };
      }
    },
    resourcesCleared: () => initialState,
  },
});

export const { requestsStarted, entriesRestored, requestsFinished, resourcesCleared } = resourcesSlice.actions;
