import type { Reducer, Store } from "@reduxjs/toolkit";
import { KEY_PREFIX, persistReducer, persistStore, type Persistor } from "redux-persist";
import type { StateStorageAdapter } from "../../adapters/types";
import { storageStatusChanged } from "./storageStatusSlice";
import { STORED_STATE_VERSION, type StoredState } from "./storedState";

const PERSIST_KEY = "user";
const PERSISTED_SLICE_NAMES: (keyof StoredState)[] = ["settings", "savedSelections", "recentSeries"];

export const STORAGE_KEY = KEY_PREFIX + PERSIST_KEY;

export interface Persistence {
  wrapReducer<State>(reducer: Reducer<State>): Reducer<State>;
  /** Loads `state` into the store, and writes every change from then on. Calls after the first do nothing. */
  startWriting(state: StoredState | undefined): Promise<void>;
  /** Writes pending changes, and resolves to whether the storage now holds them. */
  flushChanges(): Promise<boolean>;
}

/**
 * redux-persist overwrites stored state after a read that times out, rejects or is not JSON. It is therefore
 * given no read of its own: it starts only when `startWriting` hands it state that was read successfully.
 */
export function createPersistence(storage: StateStorageAdapter, getStore: () => Store): Persistence {
  let storedState: StoredState | undefined;
  let persistor: Persistor | undefined;
  let isLastWriteStored = false;

  async function writeItem(key: string, text: string): Promise<void> {
    try {
      await storage.setItem(key, text);
      isLastWriteStored = true;
    } catch (error) {
      console.warn(`state write failed for key "${key}"`, error);
      isLastWriteStored = false;
    }
    getStore().dispatch(storageStatusChanged(isLastWriteStored ? "ready" : "writeFailed"));
  }

  const config = {
    key: PERSIST_KEY,
    version: STORED_STATE_VERSION,
    whitelist: PERSISTED_SLICE_NAMES,
    storage: { ...storage, setItem: writeItem },
    getStoredState: async () => storedState,
    timeout: 0,
  };

  return {
    wrapReducer: (reducer) => persistReducer(config, reducer) as Reducer,

    async startWriting(state) {
      if (persistor) return;
      storedState = state;
      await new Promise<void>((resolve) => {
        persistor = persistStore(getStore(), null, resolve);
      });
    },

    async flushChanges() {
      await persistor?.flush();
      return isLastWriteStored;
    },
  };
}
