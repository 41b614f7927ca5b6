import { millisecondsInHour } from "date-fns/constants";
import * as v from "valibot";
import type { Frequency } from "../api/types";

export const cacheEntrySchema = v.object({
  requestKey: v.string(),
  /** Null in the entry of a key pattern, whose series have their own entries. */
  payload: v.unknown(),
  /** The request keys of a key pattern's series; null in every other entry. */
  memberKeys: v.nullable(v.array(v.string())),
  sourceName: v.string(),
  fetchedAt: v.string(),
  /** The server answered with a stored copy that the ECB has not confirmed. */
  isStale: v.boolean(),
  cachedAt: v.number(),
  lifetimeMs: v.number(),
});

export type CacheEntry = v.InferOutput<typeof cacheEntrySchema>;

export const DEFAULT_LIFETIME_MS = 6 * millisecondsInHour;
const LOW_FREQUENCY_LIFETIME_MS = 24 * millisecondsInHour;

export function getSeriesLifetime(frequency: Frequency): number {
  return ["A", "H", "Q"].includes(frequency) ? LOW_FREQUENCY_LIFETIME_MS : DEFAULT_LIFETIME_MS;
}

export function isExpired(entry: CacheEntry, currentTime: number): boolean {
  const ageMs = currentTime - entry.cachedAt;
  // A negative age means that the device clock was set back, so the true age is unknown.
  return entry.isStale || ageMs < 0 || ageMs >= entry.lifetimeMs;
}

export function isFetchedLater(entry: CacheEntry, otherEntry: CacheEntry): boolean {
  return Date.parse(entry.fetchedAt) > Date.parse(otherEntry.fetchedAt);
}
