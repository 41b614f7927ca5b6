import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { useAppDispatch, useAppSelector } from "../hooks";
import { readTimedOut } from "./storageStatusSlice";
import { loadStoredState } from "./storageThunks";

/** After this time the app opens with default settings, and the read goes on. */
const READ_TIMEOUT_MS = 3_000;

// Inside a component, this call could come after the splash screen has gone.
void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until stored state is read, so that the first frame has the user's theme. */
export function StoredStateGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const isReading = useAppSelector((state) => state.storageStatus === "reading");

  useEffect(() => {
    if (!isReading) return SplashScreen.hide();
    void dispatch(loadStoredState());
    const timer = setTimeout(() => dispatch(readTimedOut()), READ_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isReading]);

  return isReading ? null : children;
}
