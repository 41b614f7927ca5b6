import { useDispatch, useSelector } from "react-redux";
import { useAdapters } from "../adapters/AdaptersContext";
import { toIsoDate, type IsoDate } from "../modules/series/period";
import type { AppDispatch, RootState } from "./createStore";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useSettings(): RootState["settings"] {
  return useAppSelector((state) => state.settings);
}

export function useToday(): IsoDate {
  return toIsoDate(useAdapters().getCurrentTime());
}
