import { getRequestKey, isSeriesRoute, type Route } from "../../modules/api/resources";
import type { LatestSeries, Observation, Series, SeriesRef } from "../../modules/api/types";
import { isExpired, isFetchedLater, type CacheEntry } from "../../modules/cache/cacheEntry";
import { findLatestPair } from "../../modules/series/observations";
import { toIsoDate } from "../../modules/series/period";
import type { EntryByRequestKey } from "./resourcesSlice";

/** Returns the entries that hold the payloads of `requestKey`. A pattern with a missing series has none. */
export function resolveEntries(entries: EntryByRequestKey, requestKey: string): CacheEntry[] {
  const entry = entries[requestKey];
  if (!entry?.memberKeys) return entry ? [entry] : [];
  const members = entry.memberKeys.flatMap((memberKey) => entries[memberKey] ?? []);
  return members.length === entry.memberKeys.length ? members : [];
}

function isSameFigure(a: Observation | null | undefined, b: Observation | null): boolean {
  return a?.period === b?.period && a?.value === b?.value && a?.status === b?.status;
}

/** Whether the other series route has a later fetch of the same series, with different figures. */
export function isSuperseded(entries: EntryByRequestKey, route: Route, entry: CacheEntry): boolean {
  if (!isSeriesRoute(route)) return false;
  const { key } = entry.payload as SeriesRef;
  const historyEntry = entries[getRequestKey("series", key)];
  const latestEntry = entries[getRequestKey("latest", key)];
  if (!historyEntry || !latestEntry) return false;

  const otherEntry = route === "series" ? latestEntry : historyEntry;
  if (!isFetchedLater(otherEntry, entry)) return false;
  const historyPair = findLatestPair((historyEntry.payload as Series).observations, toIsoDate(otherEntry.cachedAt));
  const { latest, previous } = latestEntry.payload as LatestSeries;
  return !isSameFigure(historyPair?.latest, latest) || !isSameFigure(historyPair?.previous, previous);
}

export function needsFetch(entries: EntryByRequestKey, route: Route, id: string, currentTime: number): boolean {
  const requestKey = getRequestKey(route, id);
  const entry = entries[requestKey];
  const members = resolveEntries(entries, requestKey);
  if (!entry || members.length === 0 || isExpired(entry, currentTime)) return true;
  return members.some((member) => isExpired(member, currentTime) || isSuperseded(entries, route, member));
}
