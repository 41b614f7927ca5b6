import type { SeriesRef } from "../api/types";
import { MAX_SELECTION_KEY_COUNT } from "../selection/selection";
import { removeSeriesKey } from "../selection/seriesKeys";
import { matchesKeyPattern } from "../series/keys";
import type { CompareOption } from "./compareOptions";

export interface Comparison {
  seriesKeys: string[];
  /** The series of `seriesKeys` that have loaded. */
  seriesList: SeriesRef[];
}

type OptionKeys = Pick<CompareOption, "key" | "equivalentKeys">;

type ToggleOutcome = { seriesKeys: string[] } | { refusal: "limit_reached" | "last_series" };

/** Returns the entries of `seriesKeys` and the loaded series that stand for `option`. */
function findAddedKeys({ seriesKeys, seriesList }: Comparison, { key, equivalentKeys = [] }: OptionKeys): string[] {
  const optionKeys = [key, ...equivalentKeys];
  return [...seriesKeys, ...seriesList.map((series) => series.key)].filter((addedKey) =>
    optionKeys.some((optionKey) => addedKey === optionKey || matchesKeyPattern(addedKey, optionKey)),
  );
}

export function isOptionAdded(comparison: Comparison, option: OptionKeys): boolean {
  return findAddedKeys(comparison, option).length > 0;
}

function removeKeys({ seriesKeys, seriesList }: Comparison, removedKeys: string[]): string[] {
  const otherEntries = seriesKeys.filter((key) => !removedKeys.includes(key));
  return removedKeys.reduce((keys, removedKey) => removeSeriesKey(keys, removedKey, seriesList), otherEntries);
}

export function toggleOption(comparison: Comparison, option: OptionKeys): ToggleOutcome {
  const addedKeys = findAddedKeys(comparison, option);
  const seriesKeys = addedKeys.length > 0 ? removeKeys(comparison, addedKeys) : [...comparison.seriesKeys, option.key];
  if (seriesKeys.length > MAX_SELECTION_KEY_COUNT) return { refusal: "limit_reached" };
  // The other keys may turn out to have no data, so the only loaded series stays until one of them has loaded.
  const removesEveryLoadedSeries =
    addedKeys.length > 0 && comparison.seriesList.every(({ key }) => addedKeys.includes(key));
  return removesEveryLoadedSeries ? { refusal: "last_series" } : { seriesKeys };
}
