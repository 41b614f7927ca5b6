import type { ReactElement } from "react";
import { isUnlisted } from "../../modules/search/resultItems";
import { MAX_RESULT_COUNT } from "../../modules/search/searchRequest";
import type { SearchResult } from "../../store/resources/useSearch";
import { Callout } from "../Callout";

interface StatusCalloutProps {
  result: SearchResult;
  /** The start of a sentence that says how to get fewer matches here. */
  narrowingAdvice?: string;
  partialMessage?: string;
}

/** Explains why a list does not hold every match. */
export function StatusCallout({
  result: { query, response },
  narrowingAdvice = "Narrow the filters",
  partialMessage = "Not every series was searched.",
}: StatusCalloutProps): ReactElement | null {
  switch (response.status) {
    case "limit_exceeded":
      return (
        <Callout
          icon="funnel-outline"
          title={
            query !== "" && isUnlisted(response)
              ? "Too many series to search"
              : `More than ${MAX_RESULT_COUNT} series match`
          }
          message={`${narrowingAdvice} to see the list.`}
        />
      );
    case "loading":
      return (
        <Callout
          icon="spinner"
          title="Getting the list from the ECB"
          message={`${narrowingAdvice} to get it sooner.`}
        />
      );
    case "partial":
      return <Callout icon="layers-outline" title="More series may match" message={partialMessage} />;
    case "complete":
      return null;
  }
}
