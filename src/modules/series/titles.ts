import { group, rollup } from "d3-array";
import type { SeriesRef } from "../api/types";
import { findBasketItem } from "../baskets/baskets";
import { countDistinct } from "../collections";
import { joinParts } from "../format/text";
import { findDimension } from "./dimensions";

type PartGetter = (series: SeriesRef) => string | undefined;

/** Returns the basket's short title if the series has one, else the ECB's. Neither names the area. */
export function getIndicatorTitle(series: SeriesRef): string {
  return findBasketItem(series.key)?.title ?? series.indicator;
}

/** A short title that stands alone, such as "Core inflation · Italy". */
export function getTitleWithArea(series: SeriesRef): string {
  return joinParts(getIndicatorTitle(series), series.area?.name);
}

/**
 * Among countries, the area alone tells series of one title apart, and would hide that their sectors or maturities
 * differ too. Geography and currency follow the country, and a basket's series differ in nothing that matters.
 */
function describeBreakdown(series: SeriesRef, sameTitleSeries: SeriesRef[]): string {
  if (findBasketItem(series.key) || countDistinct(sameTitleSeries, ({ area }) => area?.name) === 1) return "";
  const varyingDimensions = series.dimensions
    .filter(({ id, isGeography }) => !isGeography && !id.includes("CURRENCY"))
    .filter(({ id }) => countDistinct(sameTitleSeries, (other) => findDimension(other, id)?.label) > 1);
  return joinParts(...varyingDimensions.map(({ label }) => label));
}

/**
 * Returns one label per series, made of what differs between them: "Germany" among countries,
 * "Core inflation · Italy" among indicators and countries. Labels are distinct if the keys are.
 */
export function getDistinguishingLabels(seriesList: SeriesRef[]): string[] {
  if (seriesList.length === 1) return seriesList.map(getIndicatorTitle);

  const leadingParts = [seriesList.map(getIndicatorTitle), seriesList.map((series) => series.area?.name)].filter(
    (parts) => new Set(parts).size > 1,
  );
  const seriesByTitle = group(seriesList, getIndicatorTitle);
  let labels = seriesList.map((series, index) =>
    joinParts(
      ...leadingParts.map((parts) => parts[index]),
      describeBreakdown(series, seriesByTitle.get(getIndicatorTitle(series)) ?? []),
    ),
  );

  const dimensionIds = new Set(seriesList.flatMap((series) => series.dimensions.map(({ id }) => id)));
  const dimensionGetters = [...dimensionIds].map(
    (dimensionId): PartGetter =>
      (series) =>
        findDimension(series, dimensionId)?.label,
  );
  for (const getPart of [...dimensionGetters, (series: SeriesRef) => series.key]) {
    const countByLabel = rollup(
      labels,
      (equalLabels) => equalLabels.length,
      (label) => label,
    );
    if (countByLabel.size === labels.length) break;
    const extendedLabels = seriesList.map((series, index) => {
      const label = labels[index] ?? "";
      return joinParts(label, countByLabel.get(label) !== 1 && getPart(series));
    });
    if (new Set(extendedLabels).size > countByLabel.size) labels = extendedLabels;
  }
  return labels;
}

export function getSelectionTitle(seriesList: SeriesRef[]): string {
  const titles = [...new Set(seriesList.map(getIndicatorTitle))];
  const parts = titles.length > 3 ? [...titles.slice(0, 2), `${titles.length - 2} more`] : titles;
  const lastPart = parts.pop() ?? "";
  return parts.length === 0 ? lastPart : `${parts.join(", ")} and ${lastPart}`;
}
