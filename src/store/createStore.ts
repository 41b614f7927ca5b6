import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { AxiosInstance } from "axios";
import type { Adapters } from "../adapters/types";
import { createApiClient } from "../modules/api/client";
import { createFileCache, type FileCache } from "../modules/cache/fileCache";
import { networkSlice } from "./networkSlice";
import { resourcesSlice } from "./resources/resourcesSlice";
import { settingsSlice } from "./user/settingsSlice";

interface ThunkServices {
  adapters: Adapters;
  apiClient: AxiosInstance;
  fileCache: FileCache;
}

const rootReducer = combineReducers({
  network: networkSlice.reducer,
  resources: resourcesSlice.reducer,
  settings: settingsSlice.reducer,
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
  };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // The development checks would walk every observation on every action.
        immutableCheck: { ignoredPaths: ["resources.entries"] },
        serializableCheck: {
          ignoredPaths: ["resources.entries"],
          ignoredActions: Object.values(resourcesSlice.actions).map((action) => action.type),
        },
      }),
  });
}
