import type { AxiosInstance } from "axios";
import { range } from "d3-array";
import { DEFAULT_LIFETIME_MS, getSeriesLifetime, type CacheEntry } from "../cache/cacheEntry";
import { countKeyCombinations, findUnresolvedKeys, matchesKeyPattern } from "../series/keys";
import type { RequestFailure } from "./client";
import type {
  DatasetResponse,
  DatasetsResponse,
  LatestResponse,
  LatestSeries,
  SearchResponse,
  Series,
  SeriesResponse,
} from "./types";

const MAX_LATEST_KEY_COUNT = 100;

/** Only a complete result is final; the others expire early. A lifetime of 0 is never written to a file. */
const SEARCH_LIFETIMES_MS: Record<SearchResponse["status"], number> = {
  loading: 0,
  partial: 60_000,
  complete: DEFAULT_LIFETIME_MS,
  limit_exceeded: 60_000,
};

/** A resource is addressed by its route and an id, which the comments name. */
export interface PayloadByRoute {
  /** A normalised series key or key pattern. */
  series: Series;
  /** A normalised series key or key pattern. */
  latest: LatestSeries;
  /** Any constant. */
  datasets: DatasetsResponse;
  /** A dataset id. */
  dataset: DatasetResponse;
  /** A URL query string. */
  search: SearchResponse;
}

export type Route = keyof PayloadByRoute;

type FetchedEntry = Omit<CacheEntry, "cachedAt">;

export interface FetchResult {
  entries: FetchedEntry[];
  failureByRequestKey: Record<string, RequestFailure>;
}

export function getRequestKey(route: Route, id: string): string {
  return `${route}/${id}`;
}

export function isSeriesRoute(route: Route): boolean {
  return route === "series" || route === "latest";
}

/** One entry per series, and one more for each requested pattern, which lists its series. */
export function buildSeriesEntries(
  route: Route,
  ids: string[],
  seriesList: (Series | LatestSeries)[],
  sourceName: string,
): FetchedEntry[] {
  return ids.flatMap((id) => {
    const entries = seriesList
      .filter((series) => matchesKeyPattern(series.key, id))
      .map((series) => ({
        requestKey: getRequestKey(route, series.key),
        payload: series,
        memberKeys: null,
        sourceName,
        fetchedAt: series.fetchedAt,
        isStale: series.isStale,
        lifetimeMs: getSeriesLifetime(series.frequency),
      }));
    const [firstEntry] = entries;
    if (!firstEntry || countKeyCombinations(id) === 1) return entries;
    const memberKeys = entries.map((entry) => entry.requestKey);
    return [...entries, { ...firstEntry, requestKey: getRequestKey(route, id), payload: null, memberKeys }];
  });
}

/** An id with no series in `response` gets a failure, so that no screen waits for it. */
function splitSeriesResponse(route: Route, ids: string[], response: SeriesResponse | LatestResponse): FetchResult {
  const reportedFailures = "failures" in response ? response.failures : [];
  const failures = findUnresolvedKeys(response.series, ids).map((id) => [
    getRequestKey(route, id),
    { reason: reportedFailures.find(({ key }) => key === id)?.reason ?? "no_data" },
  ]);
  return {
    entries: buildSeriesEntries(route, ids, response.series, response.sourceName),
    failureByRequestKey: Object.fromEntries(failures),
  };
}

function wrapResponse(
  requestKey: string,
  response: DatasetsResponse | DatasetResponse | SearchResponse,
  lifetimeMs: number = DEFAULT_LIFETIME_MS,
): FetchResult {
  const { sourceName, fetchedAt } = response;
  return {
    entries: [{ requestKey, payload: response, memberKeys: null, sourceName, fetchedAt, isStale: false, lifetimeMs }],
    failureByRequestKey: {},
  };
}

/** The ids that one HTTP request asks for. */
export type Batch = [string, ...string[]];

export function splitIntoBatches(route: Route, ids: string[]): Batch[] {
  const batchSize = route === "latest" ? MAX_LATEST_KEY_COUNT : 1;
  return range(0, ids.length, batchSize).map((start) => ids.slice(start, start + batchSize) as Batch);
}

export async function fetchBatch(client: AxiosInstance, route: Route, ids: Batch): Promise<FetchResult> {
  const [id] = ids;
  const requestKey = getRequestKey(route, id);
  switch (route) {
    case "series":
      return splitSeriesResponse(
        route,
        ids,
        (await client.get<SeriesResponse>("/series", { params: { key: id } })).data,
      );
    case "latest": {
      const { data } = await client.get<LatestResponse>("/latest", { params: { keys: ids.join(",") } });
      return splitSeriesResponse(route, ids, data);
    }
    case "datasets":
      return wrapResponse(requestKey, (await client.get<DatasetsResponse>("/datasets")).data);
    case "dataset":
      return wrapResponse(requestKey, (await client.get<DatasetResponse>(`/datasets/${encodeURIComponent(id)}`)).data);
    case "search": {
      const { data } = await client.get<SearchResponse>(`/search?${id}`);
      return wrapResponse(requestKey, data, SEARCH_LIFETIMES_MS[data.status]);
    }
  }
}
