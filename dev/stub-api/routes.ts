import type { URL } from "node:url";
import type {
  DatasetResponse,
  DatasetsResponse,
  LatestResponse,
  SearchResponse,
  Series,
  SeriesResponse,
} from "../../src/modules/api/types";
import { isValidKey, matchesKeyPattern, normalizeKey } from "../../src/modules/series/keys";
import { hasValue } from "../../src/modules/series/observations";
import { parsePeriod } from "../../src/modules/series/period";
import { buildLatestSeries } from "../fixtures/series";
import { CATEGORIES, DATASETS, findDataset } from "./datasets";
import { countDimensionCodes, searchSeries } from "./search";

type Body<Response> = Response extends unknown ? Omit<Response, "sourceName" | "fetchedAt"> : never;
type QueryParameters = Partial<Record<string, string>>;

export class HttpError extends Error {
  readonly status: number;

  constructor(status: number, detail: string) {
    super(detail);
    this.status = status;
  }
}

function findSeries(seriesList: Series[], key: string): Series[] {
  if (!isValidKey(key)) throw new HttpError(422, `key '${key}' is not a series key or a + pattern`);
  return seriesList.filter((series) => matchesKeyPattern(series.key, key));
}

function getSeries(
  seriesList: Series[],
  { key = "", start = "1900", end = "2999" }: QueryParameters,
): Body<SeriesResponse> {
  const isInRange = (period: string): boolean =>
    parsePeriod(period).end >= parsePeriod(start).start && parsePeriod(period).start <= parsePeriod(end).end;
  const series = findSeries(seriesList, normalizeKey(key)).map((match) => ({
    ...match,
    observations: match.observations.filter(({ period }) => isInRange(period)),
  }));
  if (series.length === 0) throw new HttpError(404, `key '${key}' has no data`);
  return { series, isStale: series.some(({ isStale }) => isStale) };
}

function getLatest(seriesList: Series[], { keys = "" }: QueryParameters): Body<LatestResponse> {
  const results = [...new Set(keys.split(",").map(normalizeKey))].map((key) => ({
    key,
    matches: findSeries(seriesList, key).filter(({ observations }) => observations.some(hasValue)),
  }));
  const series = results.flatMap(({ matches }) => matches.map(buildLatestSeries));
  if (series.length === 0) throw new HttpError(404, `keys '${keys}' have no data`);
  return {
    series,
    failures: results.filter(({ matches }) => matches.length === 0).map(({ key }) => ({ key, reason: "no_data" })),
    isStale: series.some(({ isStale }) => isStale),
  };
}

function getDataset(seriesList: Series[], datasetId: string): Body<DatasetResponse> {
  const dataset = findDataset(datasetId);
  if (!dataset) throw new HttpError(404, `dataset '${datasetId}' does not exist`);
  const members = seriesList.filter((series) => series.datasetId === datasetId);
  const dimensions = dataset.dimensions.map((dimension) => ({
    ...dimension,
    codes: countDimensionCodes(members, dimension.id).map(({ id, label }) => ({ id, label })),
  }));
  return { ...dataset, dimensions };
}

/** Throws HttpError for a request that the server would reject. */
export function getResponseBody(
  seriesList: Series[],
  { pathname, searchParams }: URL,
): Body<SeriesResponse | LatestResponse | DatasetsResponse | DatasetResponse | SearchResponse> {
  const parameters = Object.fromEntries(searchParams);
  const [, route, datasetId] = pathname.split("/");
  switch (route) {
    case "series":
      return getSeries(seriesList, parameters);
    case "latest":
      return getLatest(seriesList, parameters);
    case "datasets":
      return datasetId ? getDataset(seriesList, datasetId) : { categories: CATEGORIES, datasets: DATASETS };
    case "search":
      return searchSeries(seriesList, parameters);
    default:
      throw new HttpError(404, `path '${pathname}' does not exist`);
  }
}
