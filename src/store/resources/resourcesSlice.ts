import { createSlice, freeze, type PayloadAction } from "@reduxjs/toolkit";
import type { RequestFailure } from "../../modules/api/client";
import type { CacheEntry } from "../../modules/cache/cacheEntry";

/** Entries that no mounted screen uses leave memory beyond this count. Their files remain. */
const MAX_UNUSED_ENTRY_COUNT = 60;

export type EntryByRequestKey = Record<string, CacheEntry>;

interface RequestState {
  /** The newest load of the request key, until it finishes. */
  pendingLoadId: string | null;
  /** The outcome of the last finished load. */
  failure: RequestFailure | null;
}

interface ResourcesState {
  entries: EntryByRequestKey;
  requests: Record<string, RequestState>;
  /** The request keys of each mounted `useResources`. */
  subscriptions: Record<string, string[]>;
}

interface Load {
  loadId: string;
  requestKeys: string[];
}

export interface LoadOutcome {
  entries: CacheEntry[];
  failureByRequestKey: Record<string, RequestFailure>;
}

const initialState: ResourcesState = { entries: {}, requests: {}, subscriptions: {} };

function storeEntries(state: ResourcesState, entries: CacheEntry[]): void {
  // Immer would walk every observation of an entry that is not frozen yet.
  for (const entry of entries) state.entries[entry.requestKey] = freeze(entry);
}

function evictUnusedEntries({ entries, requests, subscriptions }: ResourcesState): void {
  const subscribedKeys = Object.values(subscriptions).flat();
  const usedKeys = new Set(subscribedKeys.flatMap((key) => [key, ...(entries[key]?.memberKeys ?? [])]));
  // Keys are in order of insertion, so the oldest come first.
  const unusedKeys = Object.keys(entries).filter((key) => !usedKeys.has(key) && !requests[key]?.pendingLoadId);
  for (const requestKey of unusedKeys.slice(0, -MAX_UNUSED_ENTRY_COUNT)) {
    delete entries[requestKey];
    delete requests[requestKey];
  }
}

export const resourcesSlice = createSlice({
  name: "resources",
  initialState,
  reducers: {
    loadStarted({ requests }, { payload: { loadId, requestKeys } }: PayloadAction<Load>) {
      for (const requestKey of requestKeys) {
        requests[requestKey] = { pendingLoadId: loadId, failure: requests[requestKey]?.failure ?? null };
      }
    },
    entriesRestored(state, { payload: entries }: PayloadAction<CacheEntry[]>) {
      // A response that arrived while the files were being read is newer than they are.
      const absentEntries = entries.filter((entry) => !(entry.requestKey in state.entries));
      storeEntries(state, absentEntries);
    },
    loadFinished(state, { payload }: PayloadAction<Load & LoadOutcome>) {
      storeEntries(state, payload.entries);
      for (const requestKey of payload.requestKeys) {
        if (state.requests[requestKey]?.pendingLoadId !== payload.loadId) continue;
        state.requests[requestKey] = { pendingLoadId: null, failure: payload.failureByRequestKey[requestKey] ?? null };
      }
    },
    subscriptionStarted(state, { payload: { id, requestKeys } }: PayloadAction<{ id: string; requestKeys: string[] }>) {
      state.subscriptions[id] = requestKeys;
      evictUnusedEntries(state);
    },
    subscriptionEnded({ subscriptions }, { payload: id }: PayloadAction<string>) {
      delete subscriptions[id];
    },
    resourcesCleared(state) {
      state.entries = {};
      state.requests = {};
    },
  },
});

export const { loadStarted, entriesRestored, loadFinished, subscriptionStarted, subscriptionEnded, resourcesCleared } =
  resourcesSlice.actions;
