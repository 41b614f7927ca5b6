import { range } from "d3-array";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { NoMatchState } from "../../../components/search/NoMatchState";
import { SearchStateView } from "../../../components/search/SearchStateView";
import { StatusCallout } from "../../../components/search/StatusCallout";
import { Skeleton } from "../../../components/Skeleton";
import { listSeriesOptions } from "../../../modules/search/compareOptions";
import { getResultsTitle, hasNoMatch } from "../../../modules/search/resultItems";
import type { Search, SearchResult } from "../../../store/resources/useSearch";
import { CompareList, type ComparisonProps } from "./CompareList";

const SKELETON_ROW_COUNT = 4;

function ResultOptions({ result, ...comparisonProps }: ComparisonProps & { result: SearchResult }): ReactElement {
  const { requestId, response } = result;
  const options = useMemo(() => listSeriesOptions(response.series), [response]);
  const statusCallout =
    response.status === "complete" ? null : <StatusCallout result={result} narrowingAdvice="Add a word or a country" />;
  return (
    <CompareList
      {...comparisonProps}
      scrollResetKey={requestId}
      sections={[{ title: getResultsTitle(response), options }]}
      header={hasNoMatch(response) ? <NoMatchState isPartial={response.status === "partial"} /> : statusCallout}
    />
  );
}

export function CompareSearchResults({
  search,
  ...comparisonProps
}: ComparisonProps & { search: Search }): ReactElement {
  const skeleton = (
    <View style={styles.skeleton}>
      {range(SKELETON_ROW_COUNT).map((index) => (
        <Skeleton key={index} height={58} />
      ))}
    </View>
  );
  return (
    <SearchStateView search={search} skeleton={skeleton}>
      {search.result && <ResultOptions result={search.result} {...comparisonProps} />}
    </SearchStateView>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: 8, overflow: "hidden" },
});
