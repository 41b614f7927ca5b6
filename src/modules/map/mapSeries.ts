import { greatest } from "d3-array";
import type { SeriesRef } from "../api/types";
import { findBasketItem } from "../baskets/baskets";
import { countDistinct } from "../collections";
import { EURO_AREA_CODES, findEuCountry, type Country } from "../series/countries";
import { findDimension } from "../series/dimensions";

export interface AreaSeries<S extends SeriesRef> {
  area: Pick<Country, "code" | "name">;
  series: S;
}

export interface MapSeries<S extends SeriesRef> {
  /** The geography dimension that holds the countries. It can be a secondary one, such as the counterpart area. */
  dimensionId: string | undefined;
  countries: AreaSeries<S>[];
  /** The same indicator for the euro area, in the order of EURO_AREA_CODES. */
  euroAreas: AreaSeries<S>[];
}

export function countAreas(areaSeriesList: AreaSeries<SeriesRef>[]): number {
  return countDistinct(areaSeriesList, ({ area }) => area.code);
}

function listCountrySeries<S extends SeriesRef>(seriesList: S[], dimensionId: string | undefined): AreaSeries<S>[] {
  return seriesList.flatMap((series) => {
    const area = findEuCountry(findDimension(series, dimensionId)?.code ?? "");
    return area ? { area, series } : [];
  });
}

function isSameIndicator(series: SeriesRef, countrySeries: SeriesRef, dimensionId: string | undefined): boolean {
  if (series.unit !== countrySeries.unit || series.frequency !== countrySeries.frequency) return false;
  // A basket's country pattern can differ from its euro area key in further dimensions.
  const basketItem = findBasketItem(series.key);
  if (basketItem && basketItem === findBasketItem(countrySeries.key)) return true;
  return (
    series.datasetId === countrySeries.datasetId &&
    series.dimensions.every(({ id, code }) => id === dimensionId || code === findDimension(countrySeries, id)?.code)
  );
}

/** Picks the series of a selection that a map shows. Other countries and other aggregates are left out. */
export function pickMapSeries<S extends SeriesRef>(seriesList: S[]): MapSeries<S> {
  const geographyDimensionIds = new Set(
    seriesList.flatMap(({ dimensions }) => dimensions.filter(({ isGeography }) => isGeography).map(({ id }) => id)),
  );
  const dimensionId = greatest(geographyDimensionIds, (id) => countAreas(listCountrySeries(seriesList, id)));
  const countries = listCountrySeries(seriesList, dimensionId);
  const euroAreas = EURO_AREA_CODES.flatMap((code) =>
    seriesList.flatMap((series) => {
      const dimension = findDimension(series, dimensionId);
      const isReference =
        dimension?.code === code && countries.some((country) => isSameIndicator(series, country.series, dimensionId));
      return isReference ? { area: { code, name: dimension.label }, series } : [];
    }),
  );
  return { dimensionId, countries, euroAreas };
}
