import type { Series } from "../api/types";
import { formatPeriod } from "../format/date";
import type { Transformation } from "../selection/selection";
import { findOldestFetch } from "../series/fetchTime";
import type { DateInterval } from "../series/period";
import { getDistinguishingLabels, getIndicatorTitle, getSelectionTitle } from "../series/titles";
import { isInDomesticCurrency } from "../series/units";
import {
  computeDifferences,
  computeIndex,
  computePeriodChanges,
  computeYearOnYearChanges,
  findIndexBase,
  findIndexBaseDate,
} from "./calculations";

export interface LabelledSeries extends Series {
  /** Tells the series apart from the others of the selection. */
  label: string;
}

interface TitledSeriesList {
  title: string;
  seriesList: LabelledSeries[];
}

const RATIO_DECIMALS = 2;
const PER_EURO_SUFFIX = " per euro";

function isPair<Item>(items: Item[]): items is [Item, Item] {
  return items.length === 2;
}

/** A ratio of two percentages, or of values that can be negative, has no useful meaning. */
function supportsRatios(series: Series): boolean {
  return !series.isPercentage && series.observations.every(({ value }) => value === null || value >= 0);
}

function supportsDifference([first, second]: [Series, Series]): boolean {
  // Even two euro countries can state earlier amounts in their former currencies.
  const isSameCurrency = !isInDomesticCurrency(first) || first.area?.code === second.area?.code;
  return first.unit === second.unit && first.frequency === second.frequency && isSameCurrency;
}

export function isApplicable(transformation: Transformation, seriesList: Series[]): boolean {
  if (transformation === "level") return true;
  // An event series has no regular periods to match.
  if (seriesList.some((series) => series.isEventSeries)) return false;
  if (transformation === "difference") return isPair(seriesList) && supportsDifference(seriesList);
  return transformation === "change" || seriesList.every(supportsRatios);
}

/** The unit of a subtraction: "Change in percentage points", "Difference in EUR million". */
function getSubtractionFormat(series: Series, noun: "Change" | "Difference"): Partial<Series> {
  function describeUnit(unit: string): string {
    if (series.isPercentage) return `${noun} in percentage points`;
    return `${noun} in ${unit.startsWith("Index") ? "index points" : unit}`;
  }
  return {
    unit: describeUnit(series.unit),
    baseUnit: describeUnit(series.baseUnit),
    isPercentage: false,
    isPolicyRate: false,
  };
}

function getRatioFormat(unit: string): Partial<Series> {
  return { unit, baseUnit: unit, unitMultiplier: 0, currency: null, decimals: RATIO_DECIMALS };
}

/** A ratio drops the unit, and "US dollar, −10%" would then read as a fall of the dollar instead of the euro. */
function addQuotationBase(name: string, seriesList: Series[]): string {
  const arePerEuro = seriesList.every(({ unit }) => unit.endsWith(PER_EURO_SUFFIX));
  return arePerEuro && !name.includes("Euro") ? name + PER_EURO_SUFFIX : name;
}

function nameQuotationBases({ title, seriesList }: TitledSeriesList): TitledSeriesList {
  return {
    title: addQuotationBase(title, seriesList),
    seriesList: seriesList.map((series) => ({ ...series, label: addQuotationBase(series.label, [series]) })),
  };
}

function transformEach(
  { title, seriesList }: TitledSeriesList,
  description: string,
  getChanges: (series: Series) => Partial<Series>,
): TitledSeriesList {
  return {
    title: `${title}, ${description}`,
    seriesList: seriesList.map((series) => ({
      ...series,
      title: `${series.title}, ${description}`,
      ...getChanges(series),
    })),
  };
}

function formatIndexUnit(basePeriods: string[]): string {
  return `Index, ${[...new Set(basePeriods)].map(formatPeriod).join(" or ")} = 100`;
}

function transformToIndex(source: TitledSeriesList, interval: DateInterval): TitledSeriesList {
  const baseDate = findIndexBaseDate(source.seriesList, interval);
  // Series of different frequencies have different base periods, but one unit, so that they share an axis.
  const basePeriods = source.seriesList.flatMap((series) => findIndexBase(series, baseDate)?.period ?? []);
  const unit = formatIndexUnit(basePeriods.length > 0 ? basePeriods : [baseDate]);
  return transformEach(source, "rebased", (series) => ({
    ...getRatioFormat(unit),
    observations: computeIndex(series, baseDate),
  }));
}

function transformToDifference([first, second]: [LabelledSeries, LabelledSeries]): TitledSeriesList {
  const label = `${first.label} minus ${second.label}`;
  const indicator = getIndicatorTitle(first);
  const title = indicator === getIndicatorTitle(second) ? `${indicator}, ${label}` : label;
  const area = first.area?.code === second.area?.code ? first.area : null;
  const listDistinct = (field: "datasetId" | "datasetName"): string =>
    [...new Set([first[field], second[field]])].join(" and ");
  const difference: LabelledSeries = {
    ...first,
    ...getSubtractionFormat(first, "Difference"),
    key: `${first.key} minus ${second.key}`,
    title: `${first.title} minus ${second.title}`,
    indicator: title,
    label,
    area,
    datasetId: listDistinct("datasetId"),
    datasetName: listDistinct("datasetName"),
    dimensions: [],
    published: first.published && second.published,
    successorDatasetId: first.successorDatasetId ?? second.successorDatasetId,
    updatedAt: null,
    fetchedAt: findOldestFetch([first, second])!.fetchedAt,
    isStale: first.isStale || second.isStale,
    decimals: Math.max(first.decimals, second.decimals),
    observations: computeDifferences(first, second),
  };
  return { title, seriesList: [difference] };
}

/** Requires `isApplicable`. The titles and units of the result say what was calculated. */
export function applyTransformation(
  transformation: Transformation,
  sourceSeries: Series[],
  interval: DateInterval,
): TitledSeriesList {
  const labels = getDistinguishingLabels(sourceSeries);
  const seriesList = sourceSeries.map((series, index) => ({ ...series, label: labels[index] ?? series.title }));
  const source = { title: getSelectionTitle(sourceSeries), seriesList };
  switch (transformation) {
    case "level":
      return source;
    case "change":
      return transformEach(source, "change on the previous period", (series) => ({
        ...getSubtractionFormat(series, "Change"),
        observations: computePeriodChanges(series),
      }));
    case "yearOnYear":
      return transformEach(nameQuotationBases(source), "change on a year earlier", (series) => ({
        ...getRatioFormat("% year on year"),
        isPercentage: true,
        observations: computeYearOnYearChanges(series),
      }));
    case "index":
      return transformToIndex(nameQuotationBases(source), interval);
    case "difference":
      if (!isPair(seriesList)) throw new Error(`a difference needs 2 series; sourceSeries has ${seriesList.length}`);
      return transformToDifference(seriesList);
  }
}
