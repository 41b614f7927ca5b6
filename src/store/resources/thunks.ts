import { classifyRequestError, type RequestFailure } from "../../modules/api/client";
import { fetchBatch, getRequestKey, splitIntoBatches, type Batch, type Route } from "../../modules/api/resources";
import type { AppThunk } from "../createStore";
import { needsFetch } from "./entries";
import {
  entriesRestored,
  requestsFinished,
  requestsStarted,
  resourcesCleared,
  type RequestOutcome,
} from "./resourcesSlice";

/** Copies the entries that are not in memory yet from their files, followed by the series of any key pattern. */
function restoreEntries(requestKeys: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileCache }) => {
    const absentKeys = requestKeys.filter((requestKey) => !getState().resources.entries[requestKey]);
    const entries = await Promise.all(absentKeys.map((requestKey) => fileCache.readEntry(requestKey)));
    dispatch(entriesRestored(entries.filter((entry) => entry !== null)));
    const memberKeys = requestKeys.flatMap((requestKey) => getState().resources.entries[requestKey]?.memberKeys ?? []);
    if (memberKeys.length > 0) await dispatch(restoreEntries(memberKeys));
  };
}

function createFailedOutcome(requestKeys: string[], failure: RequestFailure): RequestOutcome {
  const failureByRequestKey = Object.fromEntries(requestKeys.map((requestKey) => [requestKey, failure]));
  return { requestKeys, entries: [], failureByRequestKey };
}

function requestBatch(route: Route, ids: Batch): AppThunk<Promise<RequestOutcome>> {
  return async (_dispatch, getState, { apiClient, adapters }) => {
    const requestKeys = ids.map((id) => getRequestKey(route, id));
    if (!getState().network.isOnline) return createFailedOutcome(requestKeys, { reason: "offline" });
    try {
      const { entries, failureByRequestKey } = await fetchBatch(apiClient, route, ids);
      const cachedAt = adapters.getCurrentTime();
      return { requestKeys, entries: entries.map((entry) => ({ ...entry, cachedAt })), failureByRequestKey };
    } catch (error) {
      const failure: RequestFailure = getState().network.isOnline ? classifyRequestError(error) : { reason: "offline" };
      return createFailedOutcome(requestKeys, failure);
    }
  };
}

function refreshBatch(route: Route, ids: Batch): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileCache }) => {
    const outcome = await dispatch(requestBatch(route, ids));
    dispatch(requestsFinished(outcome));
    try {
      await fileCache.writeEntries(outcome.entries.filter((entry) => entry.lifetimeMs > 0));
    } catch (error) {
      // The figures are already on screen; a full disk only costs their offline copy.
      console.warn(`cache write failed for route "${route}"`, error);
    }
  };
}

/** Shows the cached entries of `ids`, then fetches those that have expired, or all of them with `bypassCache`. */
export function loadResources(route: Route, ids: string[], { bypassCache = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters }) => {
    const toRequestKey = (id: string): string => getRequestKey(route, id);
    const idleIds = ids.filter((id) => !getState().resources.requests[toRequestKey(id)]?.isPending);
    dispatch(requestsStarted(idleIds.map(toRequestKey)));
    await dispatch(restoreEntries(idleIds.map(toRequestKey)));

    const { entries } = getState().resources;
    const expiredIds = idleIds.filter((id) => bypassCache || needsFetch(entries, route, id, adapters.getCurrentTime()));
    const freshIds = idleIds.filter((id) => !expiredIds.includes(id));
    dispatch(requestsFinished({ requestKeys: freshIds.map(toRequestKey), entries: [], failureByRequestKey: {} }));
    await Promise.all(splitIntoBatches(route, expiredIds).map((batch) => dispatch(refreshBatch(route, batch))));
  };
}

export function getCacheSize(): AppThunk<number> {
  return (_dispatch, _getState, { fileCache }) => fileCache.getSizeBytes();
}

export function clearCache(): AppThunk<void> {
  return (dispatch, _getState, { fileCache }) => {
    fileCache.deleteEntries();
    dispatch(resourcesCleared());
  };
}
