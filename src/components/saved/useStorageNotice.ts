import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { hideMessage } from "react-native-flash-message";
import { useAppDispatch } from "../../store/hooks";
import { useStorageProblem } from "../../store/user/hooks";
import type { StorageProblem } from "../../store/user/storageStatusSlice";
import { loadStoredState } from "../../store/user/storageThunks";
import type { NoticeProps } from "../Notice";
import { showToast } from "../Toast";

type StorageNotice = NoticeProps & Required<Pick<NoticeProps, "icon">>;

const TOAST_DURATION_MS = 6_000;

const PROBLEM_NOTICES: Record<StorageProblem, StorageNotice> = {
  readDelayed: {
    icon: "time-outline",
    message: "Your selections and settings are still loading.",
    detail: "Changes are not saved meanwhile. If this lasts, restart the app.",
  },
  readFailed: {
    icon: "alert-circle-outline",
    message: "Your selections and settings could not be read.",
    detail: "They are still on this device. Changes are not saved meanwhile.",
  },
  corrupt: {
    icon: "alert-circle-outline",
    message: "Your selections and settings are damaged.",
    detail: "Reset them to save again. A copy stays on this device.",
  },
  newerVersion: {
    icon: "alert-circle-outline",
    message: "Your selections and settings need a newer Eurogauge.",
    detail: "Update the app to use them. Changes are not saved meanwhile.",
  },
  writeFailed: {
    icon: "alert-circle-outline",
    message: "Your changes could not be saved.",
    detail: "Your device may be out of space.",
  },
};

/** Announces each storage problem once, on whichever screen is open. */
export function useStorageProblemToast(): void {
  const problem = useStorageProblem();
  useEffect(() => {
    if (problem) showToast(PROBLEM_NOTICES[problem], TOAST_DURATION_MS);
  }, [problem]);
}

/** Describes a storage problem for as long as it lasts, with the action that can end it. */
export function useStorageNotice(): StorageNotice | null {
  const dispatch = useAppDispatch();
  const problem = useStorageProblem();
  const isFocused = useIsFocused();
  // The toast says the same, and can cover the action on a small screen.
  useEffect(() => {
    if (problem && isFocused) hideMessage();
  }, [problem, isFocused]);
  if (!problem) return null;
  const actions: Partial<Record<StorageProblem, NoticeProps["action"]>> = {
    readFailed: { label: "Retry", onPress: () => void dispatch(loadStoredState()) },
    corrupt: { label: "Reset", onPress: () => void dispatch(loadStoredState({ resetIfCorrupt: true })) },
  };
  return { ...PROBLEM_NOTICES[problem], action: actions[problem] };
}
