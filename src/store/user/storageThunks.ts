import type { AppThunk } from "../createStore";
import { STORAGE_KEY } from "./persistence";
import { storageStatusChanged } from "./storageStatusSlice";
import { parseStoredState } from "./storedState";

/**
 * Reads stored state into the store. Nothing is written until this has succeeded.
 * With `resetIfCorrupt`, corrupt text is copied to a backup key, and the app starts with empty state.
 */
export function loadStoredState({ resetIfCorrupt = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters, persistence }) => {
    try {
      const text = await adapters.stateStorage.getItem(STORAGE_KEY);
      let result = await parseStoredState(text);
      if (text !== null && result.status === "corrupt" && resetIfCorrupt) {
        await adapters.stateStorage.setItem(`${STORAGE_KEY}:backup:${adapters.getCurrentTime()}`, text);
        result = { status: "ready" };
      }
      if (result.status === "ready") await persistence.startWriting(result.state);
      dispatch(storageStatusChanged(result.status));
    } catch (error) {
      console.warn(`state read failed for key "${STORAGE_KEY}"`, error);
      dispatch(storageStatusChanged("readFailed"));
    }
  };
}
