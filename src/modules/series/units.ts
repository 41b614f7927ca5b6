import type { SeriesRef } from "../api/types";
import { countDistinct } from "../collections";
import { joinParts } from "../format/text";
import { EURO_AREA_CODES, findEuCountry, NON_EURO_COUNTRY_CODES } from "./countries";

export function isInDomesticCurrency(series: SeriesRef): boolean {
  return series.currency === "XDC";
}

function reportsInEuros(areaCode: string): boolean {
  const country = findEuCountry(areaCode);
  // Bulgaria adopted the euro in 2026, and a dataset can still hold its amounts in leva.
  return country ? ![...NON_EURO_COUNTRY_CODES, "BG"].includes(country.code) : EURO_AREA_CODES.includes(areaCode);
}

function getCurrencyAreaName({ area, key }: SeriesRef): string {
  if (!area) return key;
  return reportsInEuros(area.code) ? "EUR" : area.name;
}

/** Series share an axis if this label is equal. Domestic currency is a different unit in each currency area. */
export function getAxisUnit(series: SeriesRef): string {
  return joinParts(isInDomesticCurrency(series) && getCurrencyAreaName(series), series.baseUnit);
}

export function countUnits(seriesList: SeriesRef[]): number {
  return countDistinct(seriesList, getAxisUnit);
}
