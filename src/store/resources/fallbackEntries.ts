import { buildSeriesEntries, getRequestKey, type Route } from "../../modules/api/resources";
import type { Series } from "../../modules/api/types";
import { isFetchedLater, type CacheEntry } from "../../modules/cache/cacheEntry";
import { containsKeyPattern } from "../../modules/series/keys";
import { toLatestSeries } from "../../modules/series/latestSeries";
import { toIsoDate } from "../../modules/series/period";
import { resolveEntries } from "./entries";
import type { EntryByRequestKey } from "./resourcesSlice";

/** Returns the history entries of `id`, or of a key pattern that contains it. */
function findHistoryEntries(entries: EntryByRequestKey, id: string): CacheEntry[] {
  const containingKey = Object.keys(entries).find(
    (requestKey) =>
      containsKeyPattern(requestKey, getRequestKey("series", id)) && resolveEntries(entries, requestKey).length > 0,
  );
  return containingKey ? resolveEntries(entries, containingKey) : [];
}

/**
 * Derives from cached histories the entries that a failed request to a series route would have added or updated.
 * Their lifetime is 0, so the next load repeats the request.
 */
export function deriveFallbackEntries(
  entries: EntryByRequestKey,
  route: Route,
  id: string,
  currentTime: number,
): CacheEntry[] {
  const historyEntries = findHistoryEntries(entries, id);
  if (!historyEntries[0]) return [];
  const histories = historyEntries.map(({ payload }) => payload as Series);
  const seriesList =
    route === "latest"
      ? histories.flatMap((series) => toLatestSeries(series, toIsoDate(currentTime)) ?? [])
      : histories;
  return buildSeriesEntries(route, [id], seriesList, historyEntries[0].sourceName)
    .map((entry) => ({ ...entry, cachedAt: currentTime, lifetimeMs: 0 }))
    .filter((entry) => {
      const cachedEntry = entries[entry.requestKey];
      return !cachedEntry || isFetchedLater(entry, cachedEntry);
    });
}
