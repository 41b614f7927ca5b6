import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { AxiosInstance } from "axios";
import { FLUSH, PERSIST } from "redux-persist";
import type { Adapters } from "../adapters/types";
import { createApiClient } from "../modules/api/client";
import { createFileCache, type FileCache } from "../modules/cache/fileCache";
import { networkSlice } from "./networkSlice";
import { resourcesSlice } from "./resources/resourcesSlice";
import { deletionsSlice } from "./user/deletionsSlice";
import { createPersistence, type Persistence } from "./user/persistence";
import { recentSeriesSlice } from "./user/recentSeriesSlice";
import { savedSelectionsSlice } from "./user/savedSelectionsSlice";
import { settingsSlice } from "./user/settingsSlice";
import { storageStatusSlice } from "./user/storageStatusSlice";

interface ThunkServices {
  adapters: Adapters;
  apiClient: AxiosInstance;
  fileCache: FileCache;
  persistence: Persistence;
}

const rootReducer = combineReducers({
  network: networkSlice.reducer,
  resources: resourcesSlice.reducer,
  settings: settingsSlice.reducer,
  savedSelections: savedSelectionsSlice.reducer,
  recentSeries: recentSeriesSlice.reducer,
  deletions: deletionsSlice.reducer,
  storageStatus: storageStatusSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(adapters: Adapters, apiUrl: string): AppStore {
  const services: ThunkServices = {
    adapters,
    apiClient: createApiClient(apiUrl),
    fileCache: createFileCache(adapters.cacheFiles, apiUrl),
    persistence: createPersistence(adapters.stateStorage, () => store),
  };
  const store: AppStore = configureStore({
    reducer: services.persistence.wrapReducer<RootState>(rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // The development checks would walk every observation on every action.
        immutableCheck: { ignoredPaths: ["resources.entries"] },
        serializableCheck: {
          ignoredPaths: ["resources.entries"],
          ignoredActions: [PERSIST, FLUSH, ...Object.values(resourcesSlice.actions).map((action) => action.type)],
        },
      }),
  });
  return store;
}
