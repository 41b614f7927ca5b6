import type { AxiosInstance } from "axios";
import { range } from "d3-array";
import { DEFAULT_LIFETIME_MS, getSeriesLifetime, type CacheEntry } from "../cache/cacheEntry";
import { countKeyCombinations, matchesKeyPattern } from "../series/keys";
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

/** A result that the server's index is still extending expires early. A lifetime of 0 is never written to a file. */
const SEARCH_LIFETIMES_MS: Record<SearchResponse["status"], number> = {
  loading: 0,
  partial: 60_000,
  complete: DEFAULT_LIFETIME_MS,
  limit_exceeded: DEFAULT_LIFETIME_MS,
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

/** One entry per series, and one more for each requested pattern, which lists its series. */
function splitSeriesResponse(route: Route, ids: string[], response: SeriesResponse | LatestResponse): FetchedEntry[] {
  const { sourceName } = response;
  return ids.flatMap((id) => {
    const entries = response.series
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
    case "series": {
      const { data } = await client.get<SeriesResponse>("/series", { params: { key: id } });
      return { entries: splitSeriesResponse(route, ids, data), failureByRequestKey: {} };
    }
    case "latest": {
      const { data } = await client.get<LatestResponse>("/latest", { params: { keys: ids.join(",") } });
      const failures = data.failures.map(({ key, reason }) => [getRequestKey(route, key), { reason }]);
      return { entries: splitSeriesResponse(route, ids, data), failureByRequestKey: Object.fromEntries(failures) };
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
