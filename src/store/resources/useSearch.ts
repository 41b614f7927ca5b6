import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { SearchResponse } from "../../modules/api/types";
import {
  exceedsQueryLength,
  hasCriteria,
  normalizeQuery,
  serializeSearchRequest,
  type SearchCriteria,
} from "../../modules/search/searchRequest";
import { useSettings } from "../hooks";
import { useResources, type LoadState } from "./useResources";

const DEBOUNCE_DELAY_MS = 250;
const POLL_INTERVAL_MS = 1_000;

export interface SearchResult {
  /** Identifies the criteria that `response` answers. */
  requestId: string;
  query: string;
  response: SearchResponse;
}

export interface Search extends LoadState {
  /** The answer to the current criteria or, while `isPending`, to the preceding ones. */
  result: SearchResult | null;
  /** False while there is neither text nor a filter. */
  isActive: boolean;
  /** The current criteria have no answer yet. */
  isPending: boolean;
  isQueryTooLong: boolean;
}

/** Follows `query` once typing pauses. An emptied field applies at once. */
function useDebouncedQuery(query: string): string {
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  if (query === "" && debouncedQuery !== "") setDebouncedQuery("");
  useEffect(() => {
    if (query === debouncedQuery) return;
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query, debouncedQuery]);
  return debouncedQuery;
}

function usePolling({ isLoading, failure, refresh }: LoadState, response: SearchResponse | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (response?.status !== "loading" || isLoading || failure || !isFocused) return;
    const timer = setTimeout(refresh, POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [response, isLoading, failure, isFocused, refresh]);
}

/**
 * Searches in the scheme from Settings. Each set of criteria is a resource of its own,
 * so a late response to earlier criteria is stored but never shown in place of a newer one.
 */
export function useSearch(typedCriteria: SearchCriteria): Search {
  const { scheme } = useSettings();
  const typedQuery = normalizeQuery(typedCriteria.query);
  const criteria = { ...typedCriteria, query: useDebouncedQuery(typedQuery) };
  const isActive = hasCriteria(criteria);
  const isQueryTooLong = exceedsQueryLength(criteria.query);
  const requestId = serializeSearchRequest(criteria, scheme);
  const { items, getFailure, ...loadState } = useResources("search", isActive && !isQueryTooLong ? [requestId] : []);
  usePolling(loadState, items[0]);

  // A load that failed on the server will not finish, so its interim response gives way to the failure.
  const response = items[0]?.status === "loading" && loadState.failure ? undefined : items[0];
  const awaitsResponse = !response && loadState.isLoading;
  const [result, setResult] = useState<SearchResult | null>(null);
  if (!awaitsResponse && response !== result?.response) {
    setResult(response ? { requestId, query: criteria.query, response } : null);
  }

  return {
    ...loadState,
    origin: result?.response ?? null,
    result,
    isActive,
    isPending: awaitsResponse || typedQuery !== criteria.query,
    isQueryTooLong,
  };
}
