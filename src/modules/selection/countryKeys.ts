import type { SeriesRef } from "../api/types";
import { fillCountryPattern, findBasketItem } from "../baskets/baskets";
import { EU_COUNTRIES, EURO_AREA_CODES, type Country } from "../series/countries";
import { matchesKeyPattern } from "../series/keys";

/** Returns the key of the same indicator with `{area}` in the position of the country, or null if there is none. */
export function getCountryPattern({ key, area, dimensions }: SeriesRef): string | null {
  const basketItem = findBasketItem(key);
  if (basketItem) return basketItem.countryPattern ?? null;
  if (!area) return null;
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

/** Outside the baskets this is a key pattern, because each dataset has its own code for the euro area. */
export function getEuroAreaKey(series: SeriesRef): string | null {
  const countryPattern = getCountryPattern(series);
  if (!countryPattern) return null;
  if (series.area && EURO_AREA_CODES.includes(series.area.code)) return series.key;
  return findBasketItem(series.key)?.key ?? fillCountryPattern(countryPattern, EURO_AREA_CODES);
}

/** Returns the keys of the indicator for the EU countries and the euro area, or null if it has no country series. */
export function getByCountryKeys(series: SeriesRef): string[] | null {
  const countryPattern = getCountryPattern(series);
  const euroAreaKey = getEuroAreaKey(series);
  if (!countryPattern || !euroAreaKey) return null;

  const countryCodes = EU_COUNTRIES.map((country) => getCountryCode(series, country));
  const euroAreaCodes = euroAreaKey.split(".")[countryPattern.split(".").indexOf("{area}")]?.split("+") ?? [];
  const keyPattern = fillCountryPattern(countryPattern, [...countryCodes, ...euroAreaCodes]);
  // The euro area's key of some basket series, such as GDP, differs from a country's in more than the area.
  const needsOwnKey = findBasketItem(series.key) && !matchesKeyPattern(euroAreaKey, keyPattern);
  return needsOwnKey ? [fillCountryPattern(countryPattern, countryCodes), euroAreaKey] : [keyPattern];
}
