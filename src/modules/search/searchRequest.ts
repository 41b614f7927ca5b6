export const MAX_QUERY_LENGTH = 200;

/** Above this number of matches the server answers `limit_exceeded`. */
export const MAX_RESULT_COUNT = 200;

export interface SearchCriteria {
  query: string;
  /** A dataset id or a key pattern. Without it, the search covers all datasets. */
  keyPattern?: string;
  frequencies?: string[];
  areaCodes?: string[];
}

export function normalizeQuery(text: string): string {
  return text.trim().replace(/\s+/g, " ");
}

/** Counts code points, as the server does. */
export function exceedsQueryLength(query: string): boolean {
  return [...query].length > MAX_QUERY_LENGTH;
}

export function hasCriteria({ query, keyPattern, frequencies = [], areaCodes = [] }: SearchCriteria): boolean {
  return query !== "" || keyPattern !== undefined || frequencies.length > 0 || areaCodes.length > 0;
}

/** Returns the query string of /search. Equal criteria give equal strings, so that they share a cache entry. */
export function serializeSearchRequest(
  { query, keyPattern = "", frequencies = [], areaCodes = [] }: SearchCriteria,
  scheme: string,
): string {
  const parameters = {
    query,
    keyPattern,
    frequency: [...frequencies].sort().join(","),
    area: [...areaCodes].sort().join(","),
    scheme,
  };
  return new URLSearchParams(Object.entries(parameters).filter(([, value]) => value !== "")).toString();
}
