import type { Facet, SearchResponse, Series, SeriesRef } from "../../src/modules/api/types";
import { findBasketItem } from "../../src/modules/baskets/baskets";
import { EURO_AREA_CODES } from "../../src/modules/series/countries";
import { matchesKeyPattern, normalizeKey } from "../../src/modules/series/keys";
import { DATASETS, findDataset } from "./datasets";

const MAX_RESULT_COUNT = 200;
const MAX_SUGGESTION_COUNT = 5;

type SearchParameters = Partial<Record<"query" | "keyPattern" | "frequency" | "area" | "scheme", string>>;

function matchesQuery(texts: string[], query = ""): boolean {
  const text = texts.join(" ").toLowerCase();
  return query
    .toLowerCase()
    .split(/[\s/]+/)
    .every((word) => text.includes(word));
}

function matchesList(codes: string[], commaSeparatedCodes?: string): boolean {
  return !commaSeparatedCodes || commaSeparatedCodes.split(",").some((code) => codes.includes(code));
}

function matchesSearch(series: Series, { query, keyPattern, frequency, area, scheme }: SearchParameters): boolean {
  const areaCode = series.area?.code ?? "";
  return (
    (scheme === "all" || series.published) &&
    (!keyPattern || keyPattern === series.datasetId || matchesKeyPattern(series.key, keyPattern)) &&
    matchesList([series.frequency], frequency) &&
    matchesList(EURO_AREA_CODES.includes(areaCode) ? [areaCode, "U2"] : [areaCode], area) &&
    matchesQuery([series.key, series.title, ...series.dimensions.map(({ label }) => label)], query)
  );
}

function countCodes(codes: { code: string; label: string }[]): Facet["codes"] {
  const labelByCode = new Map(codes.map(({ code, label }) => [code, label]));
  return [...labelByCode].map(([id, label]) => ({
    id,
    label,
    seriesCount: codes.filter(({ code }) => code === id).length,
  }));
}

export function countDimensionCodes(seriesList: Series[], dimensionId: string): Facet["codes"] {
  return countCodes(seriesList.flatMap((series) => series.dimensions.filter(({ id }) => id === dimensionId)));
}

function buildFacets(seriesList: Series[], parameters: SearchParameters & { keyPattern: string }): Facet[] {
  const findMatches = (keyPattern: string): Series[] =>
    seriesList.filter((series) => matchesSearch(series, { ...parameters, keyPattern }));
  const dataset = findDataset(parameters.keyPattern);
  if (!dataset) {
    const codes = findMatches("").map((series) => ({ code: series.datasetId, label: series.datasetName }));
    return [{ dimensionId: "DATASET", codes: countCodes(codes) }];
  }
  return dataset.dimensions.map(({ id, position }) => {
    const segments = parameters.keyPattern.split(".").map((segment, index) => (index === position ? "" : segment));
    return { dimensionId: id, codes: countDimensionCodes(findMatches(segments.join(".")), id) };
  });
}

function findDatasetIds({ query, keyPattern, scheme }: SearchParameters): string[] {
  if (keyPattern || !query) return [];
  const datasets = DATASETS.filter(({ published }) => published || scheme === "all");
  return datasets.filter(({ id, name }) => matchesQuery([id, name], query)).map(({ id }) => id);
}

function toSeriesRef({ observations, datasetName, updatedAt, fetchedAt, isStale, ...seriesRef }: Series): SeriesRef {
  return seriesRef;
}

export function searchSeries(
  seriesList: Series[],
  rawParameters: SearchParameters,
): Omit<SearchResponse, "sourceName" | "fetchedAt"> {
  const parameters = { ...rawParameters, keyPattern: normalizeKey(rawParameters.keyPattern ?? "") };
  const matches = seriesList.filter((series) => matchesSearch(series, parameters)).map(toSeriesRef);
  const refinements = { facets: buildFacets(seriesList, parameters), datasetIds: findDatasetIds(parameters) };
  if (matches.length > MAX_RESULT_COUNT) {
    const basketSeries = matches.filter(({ key }) => findBasketItem(key)?.key === key);
    return { status: "limit_exceeded", series: basketSeries.slice(0, MAX_SUGGESTION_COUNT), ...refinements };
  }
  const status = parameters.scheme === "all" && !parameters.keyPattern ? "partial" : "complete";
  return { status, series: matches, ...refinements };
}
