import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useId, useMemo } from "react";
import { AppState } from "react-native";
import { shallowEqual } from "react-redux";
import type { RequestFailure } from "../../modules/api/client";
import { getRequestKey, type PayloadByRoute, type Route } from "../../modules/api/resources";
import type { DataOrigin } from "../../modules/api/types";
import { findOldestFetch } from "../../modules/series/fetchTime";
import { useAppDispatch, useAppSelector } from "../hooks";
import { isSuperseded, resolveEntries } from "./entries";
import { subscriptionEnded, subscriptionStarted } from "./resourcesSlice";
import { loadResources } from "./thunks";

const STALE_REFETCH_DELAY_MS = 15_000;

export interface LoadState {
  /** Null while there is no data to show. */
  origin: DataOrigin | null;
  /** A request is under way, whether or not cached data is shown meanwhile. */
  isLoading: boolean;
  isOffline: boolean;
  isStale: boolean;
  failure: RequestFailure | null;
  /** Fetches again, bypassing the device cache. */
  refresh: () => Promise<void>;
}

export interface Resources<Payload> extends LoadState {
  /** The payloads of all ids, in their order, without repeats. A key pattern has one for each of its series. */
  items: Payload[];
  getFailure: (id: string) => RequestFailure | null;
}

/** Keeps the entries of `ids` in memory while the caller is mounted. */
function useSubscription(route: Route, ids: string[]): void {
  const dispatch = useAppDispatch();
  const subscriptionId = useId();
  useEffect(() => {
    dispatch(subscriptionStarted({ id: subscriptionId, requestKeys: ids.map((id) => getRequestKey(route, id)) }));
    return () => void dispatch(subscriptionEnded(subscriptionId));
  }, [dispatch, subscriptionId, route, ids]);
}

/** Loads on focus, on return from the background and when the connection changes. */
function useAutomaticLoad(route: Route, ids: string[], isStale: boolean, hasSupersededEntry: boolean): void {
  const dispatch = useAppDispatch();
  // `useIsFocused` would re-render the whole screen in the frame in which another one covers or reveals it.
  const navigation = useNavigation();
  const isOnline = useAppSelector((state) => state.network.isOnline);
  const loadIfFocused = useCallback(() => {
    if (navigation.isFocused()) void dispatch(loadResources(route, ids));
  }, [dispatch, navigation, route, ids]);

  useEffect(loadIfFocused, [loadIfFocused, isOnline, hasSupersededEntry]);

  useEffect(() => navigation.addListener("focus", loadIfFocused), [navigation, loadIfFocused]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") loadIfFocused();
    });
    return () => subscription.remove();
  }, [loadIfFocused]);

  useEffect(() => {
    if (!isStale) return;
    const timer = setTimeout(loadIfFocused, STALE_REFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [loadIfFocused, isStale]);
}

/** The one way in which screens read server data. `PayloadByRoute` says what an id is for each route. */
export function useResources<R extends Route>(route: R, requestedIds: string[]): Resources<PayloadByRoute[R]> {
  const dispatch = useAppDispatch();
  // Callers build the list on every render; only its content may trigger a load.
  const serializedIds = JSON.stringify([...new Set(requestedIds)]);
  const ids = useMemo(() => JSON.parse(serializedIds) as string[], [serializedIds]);
  const requestKeys = ids.map((id) => getRequestKey(route, id));

  const entries = useAppSelector(
    ({ resources }) => [...new Set(requestKeys.flatMap((requestKey) => resolveEntries(resources.entries, requestKey)))],
    shallowEqual,
  );
  const requests = useAppSelector(
    ({ resources }) => requestKeys.map((requestKey) => resources.requests[requestKey]),
    shallowEqual,
  );
  const hasSupersededEntry = useAppSelector(({ resources }) =>
    entries.some((entry) => isSuperseded(resources.entries, route, entry)),
  );
  const isOffline = useAppSelector((state) => !state.network.isOnline);
  const isStale = entries.some((entry) => entry.isStale);
  useSubscription(route, ids);
  useAutomaticLoad(route, ids, isStale, hasSupersededEntry);

  const items = useMemo(() => entries.map((entry) => entry.payload as PayloadByRoute[R]), [entries]);
  const refresh = useCallback(() => dispatch(loadResources(route, ids, { bypassCache: true })), [dispatch, route, ids]);
  const failures = requests.flatMap((request) => request?.failure ?? []);

  return {
    items,
    origin: findOldestFetch(entries),
    isLoading: requests.some((request) => !request || request.pendingLoadId !== null),
    isOffline,
    isStale,
    failure: failures.find(({ reason }) => reason !== "no_data") ?? failures[0] ?? null,
    getFailure: (id) => requests[ids.indexOf(id)]?.failure ?? null,
    refresh,
  };
}

export function useDatasetList(): Resources<PayloadByRoute["datasets"]> {
  return useResources("datasets", ["all"]);
}

/** Returns the source's name as the server last gave it, or null before any response. */
export function useSourceName(): string | null {
  return useAppSelector(({ resources }) => Object.values(resources.entries)[0]?.sourceName ?? null);
}
