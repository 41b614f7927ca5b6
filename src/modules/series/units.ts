import type { SeriesRef } from "../api/types";
import { joinParts } from "../format/text";
import { countDistinct } from "./seriesList";

export function isInDomesticCurrency(series: SeriesRef): boolean {
  return series.currency === "XDC";
}

/** Amounts are comparable if this label is equal. Domestic currency is a different unit in each area. */
export function getComparableUnit(series: SeriesRef): string {
  return joinParts(isInDomesticCurrency(series) && (series.area?.name ?? series.key), series.baseUnit);
}

export function countUnits(seriesList: SeriesRef[]): number {
  return countDistinct(seriesList, getComparableUnit);
}
