import { groups } from "d3-array";
import type { LatestSeries, SeriesRef } from "../api/types";
import { BASKETS, findBasketItem, getItemKeys, pickItemSeries } from "../baskets/baskets";
import { joinParts } from "../format/text";
import { getCountryKey, getCountryPattern, getEuroAreaKey, isEuroArea } from "../selection/countryKeys";
import { EU_COUNTRIES } from "../series/countries";
import { findUnresolvedKeys } from "../series/keys";
import { getIndicatorTitle } from "../series/titles";
import { getSuccessorNote } from "./catalog";
import { buildResultItems } from "./resultItems";

export interface CompareOption {
  /** The series key or key pattern that the option adds. */
  key: string;
  /** Further keys that count as this option: the same series for another composition of the euro area. */
  equivalentKeys?: string[];
  label: string;
  description?: string;
  /** Whose flag the row shows: an area's, or that of a series. */
  areaCode?: string;
  series?: SeriesRef;
}

export interface CompareSection {
  title: string;
  options: CompareOption[];
}

/** The keys whose latest periods decide between a basket item's key and its alternate key. */
export const ALTERNATE_ITEM_KEYS = BASKETS.flatMap((basket) => basket.series)
  .filter((item) => item.alternateKey)
  .flatMap(getItemKeys);

function resolveAlternateKey(key: string, latestSeries: LatestSeries[]): Pick<CompareOption, "key" | "equivalentKeys"> {
  const item = findBasketItem(key);
  return item ? { key: pickItemSeries(item, latestSeries)?.key ?? key, equivalentKeys: getItemKeys(item) } : { key };
}

export function listBasketSections(latestSeries: LatestSeries[]): CompareSection[] {
  return BASKETS.map(({ id, title, series }) => ({
    title: joinParts(title, id !== "exchange_rates" && "Euro area"),
    options: series.map((item) => ({ ...resolveAlternateKey(item.key, latestSeries), label: item.title })),
  }));
}

function listCountryOptions(series: SeriesRef): CompareOption[] {
  return EU_COUNTRIES.flatMap((country) => {
    const key = getCountryKey(series, country);
    return key ? { key, label: country.name, areaCode: country.code } : [];
  });
}

/** Returns the euro area and the EU countries for each indicator of `seriesList` that has country series. */
export function listCountrySections(seriesList: SeriesRef[], latestSeries: LatestSeries[]): CompareSection[] {
  return groups(seriesList, getCountryPattern).flatMap(([, indicatorSeries]) => {
    // A loaded euro area series knows its own key; from a country's series it can only be guessed.
    const series = indicatorSeries.find(isEuroArea) ?? indicatorSeries[0];
    const euroAreaKey = series && getEuroAreaKey(series);
    if (!euroAreaKey) return [];
    const euroAreaOption = { ...resolveAlternateKey(euroAreaKey, latestSeries), label: "Euro area", areaCode: "U2" };
    return { title: getIndicatorTitle(series), options: [euroAreaOption, ...listCountryOptions(series)] };
  });
}

export function listSeriesOptions(seriesList: SeriesRef[]): CompareOption[] {
  return buildResultItems(seriesList).map(({ series, title, description }) => ({
    key: series.key,
    label: title,
    description: joinParts(description, getSuccessorNote(series)),
    series,
  }));
}

/** Lists the loaded series of a selection, and the keys that have none, so that those can be removed too. */
export function listAddedOptions(seriesKeys: string[], seriesList: SeriesRef[]): CompareOption[] {
  const unloadedOptions = findUnresolvedKeys(seriesList, seriesKeys).map((key) => ({
    key,
    label: key,
    description: "Not loaded",
  }));
  return [...listSeriesOptions(seriesList), ...unloadedOptions];
}
