import type { SeriesRef } from "../api/types";
import { matchesKeyPattern } from "../series/keys";

/** Returns disjoint patterns that together match what `keyPattern` does, except `seriesKey`. */
function subtractKey(keyPattern: string, seriesKey: string): string[] {
  const codes = seriesKey.split(".");
  const segments = keyPattern.split(".");
  return segments.flatMap((segment, index) => {
    const otherCodes = segment.split("+").filter((code) => code !== codes[index]);
    if (otherCodes.length === 0) return [];
    return [...codes.slice(0, index), otherCodes.join("+"), ...segments.slice(index + 1)].join(".");
  });
}

/** Removes one series from a selection's keys, also when it is a member of a key pattern. */
export function removeSeriesKey(
  seriesKeys: string[],
  removedSeriesKey: string,
  seriesList: Pick<SeriesRef, "key">[],
): string[] {
  const hasSeries = (keyPattern: string): boolean => seriesList.some(({ key }) => matchesKeyPattern(key, keyPattern));
  return seriesKeys.flatMap((keyPattern) =>
    matchesKeyPattern(removedSeriesKey, keyPattern)
      ? subtractKey(keyPattern, removedSeriesKey).filter(hasSeries)
      : keyPattern,
  );
}
