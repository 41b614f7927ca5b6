import { nanoid } from "@reduxjs/toolkit";
import { classifyRequestError, type RequestFailure } from "../../modules/api/client";
import {
  fetchBatch,
  getRequestKey,
  isSeriesRoute,
  splitIntoBatches,
  type Batch,
  type Route,
} from "../../modules/api/resources";
import type { Series } from "../../modules/api/types";
import { isFetchedLater, type CacheEntry } from "../../modules/cache/cacheEntry";
import type { AppThunk } from "../createStore";
import { needsFetch, resolveEntries } from "./entries";
import { deriveFallbackEntries } from "./fallbackEntries";
import { entriesRestored, loadFinished, loadStarted, resourcesCleared, type LoadOutcome } from "./resourcesSlice";

function getRequestKeys(route: Route, ids: string[]): string[] {
  return ids.map((id) => getRequestKey(route, id));
}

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

/** A history is restored with its latest figure, which expires it if that is newer. */
function restoreResources(route: Route, ids: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const requestKeys = getRequestKeys(route, ids);
    await dispatch(restoreEntries(requestKeys));
    if (route !== "series") return;
    const seriesKeys = requestKeys
      .flatMap((requestKey) => resolveEntries(getState().resources.entries, requestKey))
      .map(({ payload }) => (payload as Series).key);
    await dispatch(restoreEntries(getRequestKeys("latest", seriesKeys)));
  };
}

function createFailedOutcome(route: Route, ids: Batch, failure: RequestFailure): LoadOutcome {
  const failures = getRequestKeys(route, ids).map((requestKey) => [requestKey, failure]);
  return { entries: [], failureByRequestKey: Object.fromEntries(failures) };
}

function requestBatch(route: Route, ids: Batch): AppThunk<Promise<LoadOutcome>> {
  return async (_dispatch, getState, { apiClient, adapters }) => {
    if (!getState().network.isOnline) return createFailedOutcome(route, ids, { reason: "offline" });
    const initialEntries = getState().resources.entries;
    // A concurrent request, such as one for a member of a key pattern, can bring a newer copy first.
    function isOutdated(entry: CacheEntry): boolean {
      const storedEntry = getState().resources.entries[entry.requestKey];
      return !!storedEntry && storedEntry !== initialEntries[entry.requestKey] && isFetchedLater(storedEntry, entry);
    }
    try {
      const { entries, failureByRequestKey } = await fetchBatch(apiClient, route, ids);
      const cachedAt = adapters.getCurrentTime();
      const fetchedEntries = entries.map((entry) => ({ ...entry, cachedAt }));
      return { entries: fetchedEntries.filter((entry) => !isOutdated(entry)), failureByRequestKey };
    } catch (error) {
      const failure: RequestFailure = getState().network.isOnline ? classifyRequestError(error) : { reason: "offline" };
      return createFailedOutcome(route, ids, failure);
    }
  };
}

function loadFallbackEntries(route: Route, failedIds: string[]): AppThunk<Promise<CacheEntry[]>> {
  return async (dispatch, getState, { adapters }) => {
    if (!isSeriesRoute(route)) return [];
    await dispatch(restoreResources("series", failedIds));
    const { entries } = getState().resources;
    return failedIds.flatMap((id) => deriveFallbackEntries(entries, route, id, adapters.getCurrentTime()));
  };
}

function refreshBatch(loadId: string, route: Route, ids: Batch): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileCache }) => {
    const requestKeys = getRequestKeys(route, ids);
    const { entries, failureByRequestKey } = await dispatch(requestBatch(route, ids));
    const isCacheCleared = !requestKeys.some((requestKey) => requestKey in getState().resources.requests);
    if (isCacheCleared) return;

    const failedIds = ids.filter((id) => getRequestKey(route, id) in failureByRequestKey);
    const fallbackEntries = await dispatch(loadFallbackEntries(route, failedIds));
    dispatch(loadFinished({ loadId, requestKeys, entries: [...fallbackEntries, ...entries], failureByRequestKey }));
    try {
      await fileCache.writeEntries(entries.filter((entry) => entry.lifetimeMs > 0));
    } catch (error) {
      // The figures are already on screen; a full disk only costs their offline copy.
      console.warn(`cache write failed for route "${route}"`, error);
    }
  };
}

/** Shows the cached entries of `ids`, then fetches those that have expired, or all of them with `bypassCache`. */
export function loadResources(route: Route, ids: string[], { bypassCache = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters }) => {
    const { network, resources } = getState();
    // A pending load may be only a cache read, and one that has lost its connection would wait for its timeout.
    const replacesPendingLoads = bypassCache || !network.isOnline;
    const ownIds = ids.filter(
      (id) => replacesPendingLoads || !resources.requests[getRequestKey(route, id)]?.pendingLoadId,
    );
    const loadId = nanoid();
    dispatch(loadStarted({ loadId, requestKeys: getRequestKeys(route, ownIds) }));
    await dispatch(restoreResources(route, ownIds));

    const { entries } = getState().resources;
    const expiredIds = ownIds.filter((id) => bypassCache || needsFetch(entries, route, id, adapters.getCurrentTime()));
    const freshIds = ownIds.filter((id) => !expiredIds.includes(id));
    dispatch(
      loadFinished({ loadId, requestKeys: getRequestKeys(route, freshIds), entries: [], failureByRequestKey: {} }),
    );
    await Promise.all(splitIntoBatches(route, expiredIds).map((batch) => dispatch(refreshBatch(loadId, route, batch))));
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
