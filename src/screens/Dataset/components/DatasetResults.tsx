import type { ReactElement } from "react";
import { RowGroup } from "../../../components/Card";
import { NavigationRow } from "../../../components/NavigationRow";
import { NoMatchState } from "../../../components/search/NoMatchState";
import { ResultList, type ResultListProps } from "../../../components/search/ResultList";
import { StatusCallout } from "../../../components/search/StatusCallout";
import { SuccessorCallout } from "../../../components/search/SuccessorCallout";
import type { SearchForm } from "../../../components/search/useSearchForm";
import { SectionTitle } from "../../../components/SectionTitle";
import { Text } from "../../../components/Text";
import { getNarrowingFilters, type Filter } from "../../../modules/search/filters";
import { hasNoMatch } from "../../../modules/search/resultItems";

interface FilterProps {
  filters: Filter[];
  form: SearchForm;
}

function NarrowBySection({ filters, form }: FilterProps): ReactElement | null {
  const narrowingFilters = getNarrowingFilters(filters);
  if (narrowingFilters.length === 0) return null;
  return (
    <>
      <SectionTitle title="Narrow by" />
      <RowGroup>
        {narrowingFilters.map(({ id, name, options, selectedIds }) => (
          <NavigationRow
            key={id}
            title={name}
            trailing={
              <Text variant="caption" color="textMuted">
                {selectedIds.length > 0 ? `${selectedIds.length} of ${options.length}` : `${options.length} options`}
              </Text>
            }
            onPress={() => form.editFilter(id)}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface DatasetResultsProps extends ResultListProps, FilterProps {
  successorDatasetId: string | null;
}

/** The results of a search in one dataset, with the dimensions that would shorten a list that is too long. */
export function DatasetResults({ filters, form, successorDatasetId, ...listProps }: DatasetResultsProps): ReactElement {
  const { response, query } = listProps.result;
  const needsNarrowing = response.status === "limit_exceeded" || response.status === "loading";
  const narrowBySection = needsNarrowing && <NarrowBySection filters={filters} form={form} />;
  // Suggestions for a query are likely to be its answer. With no query, the dimensions are the way forward.
  const leadsWithSeries = query !== "";

  return (
    <ResultList
      {...listProps}
      header={
        <>
          {successorDatasetId !== null && <SuccessorCallout datasetId={successorDatasetId} query={query} />}
          {hasNoMatch(response) ? (
            <NoMatchState isPartial={response.status === "partial"} />
          ) : (
            <StatusCallout result={listProps.result} />
          )}
          {!leadsWithSeries && narrowBySection}
        </>
      }
      footer={leadsWithSeries && narrowBySection}
    />
  );
}
