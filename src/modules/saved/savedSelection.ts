import * as v from "valibot";
import type { Series, SeriesRef } from "../api/types";
import { selectionSchema } from "../selection/selection";
import { findOldestFetch } from "../series/fetchTime";
import { findUnresolvedKeys, matchesKeyPattern } from "../series/keys";
import { findLatestPair } from "../series/observations";
import type { IsoDate } from "../series/period";

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const savedSelectionSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  name: v.pipe(v.string(), v.nonEmpty()),
  ...selectionSchema.entries,
  /** The series that `seriesKeys` resolved to when they were last loaded. A key pattern stands for several. */
  seriesCount: v.number(),
  /** The latest period of each series when the selection was last opened. */
  viewedPeriodByKey: v.record(v.string(), v.string()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  lastRefreshedAt: v.nullable(timestampSchema),
});

export type SavedSelection = v.InferOutput<typeof savedSelectionSchema>;

export type VisitSummary = Pick<SavedSelection, "seriesCount" | "viewedPeriodByKey" | "lastRefreshedAt">;

/** Returns the series of `seriesList` that `seriesKeys` cover, in the order of the keys and without repeats. */
export function filterSeriesByKeys<Item extends SeriesRef>(seriesList: Item[], seriesKeys: string[]): Item[] {
  return [...new Set(seriesKeys.flatMap((key) => seriesList.filter((series) => matchesKeyPattern(series.key, key))))];
}

function getLatestPeriodByKey(seriesList: Series[], today: IsoDate): Record<string, string> {
  return Object.fromEntries(
    seriesList.flatMap(({ key, observations }) => {
      const latestPair = findLatestPair(observations, today);
      return latestPair ? [[key, latestPair.latest.period]] : [];
    }),
  );
}

/** `seriesList` holds every series of a selection, untransformed. */
export function summarizeVisit(seriesList: Series[], today: IsoDate): VisitSummary {
  return {
    seriesCount: seriesList.length,
    viewedPeriodByKey: getLatestPeriodByKey(seriesList, today),
    lastRefreshedAt: findOldestFetch(seriesList)?.fetchedAt ?? null,
  };
}

/** `viewedSeries` can lack series that failed to load or were removed, and hold others that were added since. */
export function applyVisit(saved: SavedSelection, viewedSeries: Series[], today: IsoDate): SavedSelection {
  const seriesList = filterSeriesByKeys(viewedSeries, saved.seriesKeys);
  const isComplete = findUnresolvedKeys(seriesList, saved.seriesKeys).length === 0;
  const summary = summarizeVisit(seriesList, today);
  return {
    ...saved,
    ...(isComplete && summary),
    viewedPeriodByKey: { ...saved.viewedPeriodByKey, ...summary.viewedPeriodByKey },
  };
}
