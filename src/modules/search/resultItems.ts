import type { SearchResponse, SeriesRef } from "../api/types";
import { FREQUENCY_LABELS } from "../format/date";
import { joinParts } from "../format/text";
import { getDistinguishingLabels, getIndicatorTitle } from "../series/titles";

export interface ResultItem {
  series: SeriesRef;
  /** What tells the series apart from the other results. */
  title: string;
  /** Its indicator, area, unit and frequency, less those that `title` holds. */
  description: string;
}

export function buildResultItems(seriesList: SeriesRef[]): ResultItem[] {
  const titles = seriesList.length > 1 ? getDistinguishingLabels(seriesList) : [];
  return seriesList.map((series, index) => {
    const nameParts = [getIndicatorTitle(series), series.area?.name];
    const title = titles[index] ?? joinParts(...nameParts);
    const titleParts: (string | undefined)[] = title.split(" · ");
    const parts = [...nameParts, series.unit, FREQUENCY_LABELS[series.frequency]];
    return { series, title, description: joinParts(...parts.filter((part) => !titleParts.includes(part))) };
  });
}

/** An empty list means "no match" only once the server has finished and has not withheld the list for its length. */
export function hasNoMatch({ status, series }: Pick<SearchResponse, "status" | "series">): boolean {
  return series.length === 0 && (status === "complete" || status === "partial");
}

/** The server counts no facet of a dataset that is too large to list, and has not searched its series either. */
export function isUnlisted({ facets }: Pick<SearchResponse, "facets">): boolean {
  return facets.every(({ codes }) => codes.every(({ seriesCount }) => seriesCount === null));
}

export function getResultsTitle({ status, series }: SearchResponse): string {
  if (status === "limit_exceeded") return "Suggested series";
  return status === "complete" ? `${series.length} series` : "Found so far";
}
