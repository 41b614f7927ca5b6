import type { LatestSeries, SeriesRef } from "../api/types";
import { fillCountryPattern, findBasketItem, pickItemSeries } from "../baskets/baskets";
import { EU_COUNTRIES, EURO_AREA_CODES, type Country } from "../series/countries";

/** Returns the key of the same indicator with `{area}` in the position of the country, or null if there is none. */
export function getCountryPattern({ key, area, dimensions, isPolicyRate }: SeriesRef): string | null {
  const basketItem = findBasketItem(key);
  if (basketItem) return basketItem.countryPattern ?? null;
  if (!area || isPolicyRate) return null;
  // By position, because the area's code can also occur in a counterpart dimension.
  const segmentIndex = dimensions.findIndex(({ id }) => id === area.dimensionId) + 1;
  return key.split(".").with(segmentIndex, "{area}").join(".");
}

function getCountryCode(series: SeriesRef, country: Country): string {
  return series.area?.dimensionId === "AME_REF_AREA" ? country.alpha3Code : country.code;
}

export function getCountryKey(series: SeriesRef, country: Country): string | null {
  const countryPattern = getCountryPattern(series);
  return countryPattern && fillCountryPattern(countryPattern, [getCountryCode(series, country)]);
}

export function isEuroArea({ area }: SeriesRef): boolean {
  return EURO_AREA_CODES.includes(area?.code ?? "");
}

/** Outside the baskets this is a key pattern, because each dataset has its own code for the euro area. */
export function getEuroAreaKey(series: SeriesRef): string | null {
  const countryPattern = getCountryPattern(series);
  if (!countryPattern) return null;
  if (isEuroArea(series)) return series.key;
  return findBasketItem(series.key)?.key ?? fillCountryPattern(countryPattern, EURO_AREA_CODES);
}

/**
 * Returns the keys of the indicator for the EU countries and the euro area, or null if it has no country series.
 * `latestSeries` decides between a basket item's key and its alternate key.
 */
export function getByCountryKeys(series: SeriesRef, latestSeries: LatestSeries[]): string[] | null {
  const countryPattern = getCountryPattern(series);
  if (!countryPattern) return null;
  const countryCodes = EU_COUNTRIES.map((country) => getCountryCode(series, country));
  const basketItem = findBasketItem(series.key);
  if (!basketItem) {
    const euroAreaCodes = series.area && isEuroArea(series) ? [series.area.code] : EURO_AREA_CODES;
    return [fillCountryPattern(countryPattern, [...countryCodes, ...euroAreaCodes])];
  }
  // The server prefetches exactly these two. The euro area's key can differ in more than the area, as it does for GDP.
  const euroAreaSeries = isEuroArea(series) ? series : pickItemSeries(basketItem, latestSeries);
  return [fillCountryPattern(countryPattern, countryCodes), (euroAreaSeries ?? basketItem).key];
}
