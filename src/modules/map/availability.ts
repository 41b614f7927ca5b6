import type { SeriesDimension, SeriesRef } from "../api/types";
import { countDistinct } from "../collections";
import { findEuCountry, NON_EURO_COUNTRY_CODES } from "../series/countries";
import { findDimension } from "../series/dimensions";
import { isInDomesticCurrency } from "../series/units";
import { countAreas, pickMapSeries, type AreaSeries } from "./mapSeries";

function isEuCountrySeries({ dimensions }: SeriesRef): boolean {
  return dimensions.some(({ isGeography, code }) => isGeography && findEuCountry(code));
}

function isNationalCurrency(dimension: SeriesDimension, countries: AreaSeries<SeriesRef>[]): boolean {
  return (
    dimension.id.includes("CURRENCY") &&
    countries.every(({ area, series }) => {
      const currency = findDimension(series, dimension.id)?.code;
      // An ISO 4217 currency code starts with the ISO 3166 code of its country.
      return currency === "EUR" ? !NON_EURO_COUNTRY_CODES.includes(area.code) : currency?.startsWith(area.code);
    })
  );
}

/** Returns a sentence that tells the user why `seriesList` cannot be mapped, or null if it can. */
export function getMapUnavailableReason(seriesList: SeriesRef[]): string | null {
  const { dimensionId, countries } = pickMapSeries(seriesList);
  const countryCount = countAreas(countries);
  if (countryCount < 2) return "A map needs the same indicator for at least two EU countries.";
  if (countDistinct(seriesList.filter(isEuCountrySeries), (series) => series.datasetId) > 1) {
    return "A map shows one indicator, but these countries’ series come from different datasets.";
  }
  if (countries.length > countryCount) {
    return "A map shows one figure per country, but this selection has several series for the same country.";
  }
  if (countries.some(({ series }) => isInDomesticCurrency(series))) {
    return "These amounts are in each country’s own currency, so a map cannot compare them.";
  }
  if (countDistinct(countries, ({ series }) => series.unit) > 1) {
    return "These countries’ series have different units, so a map cannot compare them.";
  }
  const varyingDimension = countries[0]?.series.dimensions.find(
    (dimension) =>
      dimension.id !== dimensionId &&
      countDistinct(countries, ({ series }) => findDimension(series, dimension.id)?.code) > 1 &&
      !isNationalCurrency(dimension, countries),
  );
  return varyingDimension
    ? `A map needs series that differ only by country, but these also differ in “${varyingDimension.name}”.`
    : null;
}
