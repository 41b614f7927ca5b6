import { greatest } from "d3-array";
import type { LatestSeries } from "../api/types";
import { EU_COUNTRIES } from "../series/countries";
import { compileKeyPattern, normalizeKey } from "../series/keys";
import bundledBaskets from "./baskets.json";

export interface BasketItem {
  key: string;
  title: string;
  /** The same indicator for another composition of the euro area. */
  alternateKey?: string;
  /** The key of a country's series, with `{area}` in the position of the country code. */
  countryPattern?: string;
}

export type BasketId =
  "key_indicators" | "exchange_rates" | "prices" | "government_finance" | "monetary_aggregates" | "bank_interest_rates";

export interface Basket {
  id: BasketId;
  title: string;
  /** The first item is the headline. */
  series: [BasketItem, ...BasketItem[]];
}

export const BASKETS = bundledBaskets as Basket[];

const BASKET_ITEMS = BASKETS.flatMap((basket) => basket.series);
const EU_COUNTRY_CODES = EU_COUNTRIES.map((country) => country.code);

export function getBasket(basketId: BasketId): Basket {
  const basket = BASKETS.find(({ id }) => id === basketId);
  if (!basket) throw new Error(`basketId "${basketId}" is not a bundled basket`);
  return basket;
}

export function getItemKeys({ key, alternateKey }: BasketItem): string[] {
  return alternateKey ? [key, alternateKey] : [key];
}

export function fillCountryPattern(countryPattern: string, areaCodes: string[] = EU_COUNTRY_CODES): string {
  return normalizeKey(countryPattern.replace("{area}", areaCodes.join("+")));
}

const ITEM_MATCHERS = BASKET_ITEMS.map((item) => {
  const countryKeys = item.countryPattern ? [fillCountryPattern(item.countryPattern)] : [];
  return { item, matchers: [...getItemKeys(item), ...countryKeys].map(compileKeyPattern) };
});

/** Finds the item whose key, alternate key or country pattern covers `seriesKey`. */
export function findBasketItem(seriesKey: string): BasketItem | undefined {
  return ITEM_MATCHERS.find(({ matchers }) => matchers.some((matcher) => matcher.test(seriesKey)))?.item;
}

/** Picks the series of `item` with the later period. On a tie, the current composition of the euro area wins. */
export function pickItemSeries(item: BasketItem, seriesList: LatestSeries[]): LatestSeries | undefined {
  const candidates = seriesList.filter((series) => getItemKeys(item).includes(series.key));
  const latestPeriod = greatest(candidates.map((series) => series.latest.period));
  const newest = candidates.filter((series) => series.latest.period === latestPeriod);
  return newest.find((series) => series.area?.code === "I10") ?? newest[0];
}
