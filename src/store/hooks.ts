import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { useAdapters } from "../adapters/AdaptersContext";
import { toIsoDate, type IsoDate } from "../modules/series/period";
import type { AppDispatch, RootState } from "./createStore";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useSettings(): RootState["settings"] {
  return useAppSelector((state) => state.settings);
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Renders the caller again if the date has changed when the app returns from the background. */
export function useToday(): IsoDate {
  const { getCurrentTime } = useAdapters();
  return useSyncExternalStore(subscribeToAppState, () => toIsoDate(getCurrentTime()));
}
