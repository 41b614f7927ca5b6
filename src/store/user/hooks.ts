import type { SavedSelection } from "../../modules/saved/savedSelection";
import { useAppSelector } from "../hooks";
import type { RecentSeries } from "./recentSeriesSlice";
import type { StorageProblem } from "./storageStatusSlice";

export function useSavedSelectionCount(): number {
  return useAppSelector((state) => state.savedSelections.records.length);
}

export function useSavedSelection(id: string | undefined): SavedSelection | undefined {
  return useAppSelector((state) => state.savedSelections.records.find((record) => record.id === id));
}

/** Newest first. */
export function useRecentSeries(): RecentSeries[] {
  return useAppSelector((state) => state.recentSeries);
}

export function useStorageProblem(): StorageProblem | null {
  const status = useAppSelector((state) => state.storageStatus);
  return status === "reading" || status === "ready" ? null : status;
}
