import type { ReactElement } from "react";
import { RowGroup } from "../../../components/Card";
import { NoMatchState } from "../../../components/search/NoMatchState";
import { ResultList, type ResultListProps } from "../../../components/search/ResultList";
import { StatusCallout } from "../../../components/search/StatusCallout";
import { useExplorerNavigation } from "../../../components/search/useExplorerNavigation";
import { SectionTitle } from "../../../components/SectionTitle";
import type { Dataset } from "../../../modules/api/types";
import { formatCount } from "../../../modules/format/count";
import { listDatasetMatches, type DatasetMatch } from "../../../modules/search/catalog";
import { hasNoMatch } from "../../../modules/search/resultItems";
import type { SearchCriteria } from "../../../modules/search/searchRequest";
import { useSettings } from "../../../store/hooks";
import { DatasetRow } from "./DatasetRow";

/** Below a longer list of series, a dataset that the query names would be out of sight. */
const MAX_SHORT_LIST_LENGTH = 5;
const MAX_LEADING_DATASET_COUNT = 2;

/** Returns the datasets that are listed above the series. */
function getLeadingMatches(matches: DatasetMatch[], seriesCount: number): DatasetMatch[] {
  if (seriesCount === 0) return matches;
  if (seriesCount <= MAX_SHORT_LIST_LENGTH) return [];
  return matches.filter(({ matchesName }) => matchesName).slice(0, MAX_LEADING_DATASET_COUNT);
}

interface DatasetSectionProps {
  title: string;
  matches: DatasetMatch[];
  criteria: SearchCriteria;
}

function DatasetSection({ title, matches, criteria }: DatasetSectionProps): ReactElement | null {
  const { decimalSeparator } = useSettings();
  const { openDataset } = useExplorerNavigation();
  if (matches.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {matches.map(({ dataset, seriesCount }) => (
          <DatasetRow
            key={dataset.id}
            dataset={dataset}
            description={seriesCount > 0 ? formatCount(seriesCount, "series", decimalSeparator) : undefined}
            // A query that matches only the dataset's name would find nothing inside it.
            onPress={() =>
              openDataset({ ...criteria, query: seriesCount > 0 ? criteria.query : "", datasetId: dataset.id })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

interface ExplorerResultsProps extends ResultListProps {
  criteria: SearchCriteria;
  datasets: Dataset[];
}

/** The results of a search across datasets: matching series, and the datasets in which to go on. */
export function ExplorerResults({ criteria, datasets, ...listProps }: ExplorerResultsProps): ReactElement {
  const { scheme } = useSettings();
  const { response } = listProps.result;
  const matches = listDatasetMatches(response, datasets);
  const leadingMatches = getLeadingMatches(matches, response.series.length);
  const trailingMatches = matches.filter((match) => !leadingMatches.includes(match));
  const isPartial = response.status === "partial";
  // In All, datasets that match by name are a full answer. In Published, the way on to All is offered too.
  const showsNoMatch = hasNoMatch(response) && (matches.length === 0 || scheme === "published");
  const statusCallout = (
    <StatusCallout result={listProps.result} partialMessage="Open a dataset to search all of it." />
  );

  return (
    <ResultList
      {...listProps}
      marksSupersededSeries
      header={
        <>
          {!isPartial && statusCallout}
          <DatasetSection title="Datasets" matches={leadingMatches} criteria={criteria} />
        </>
      }
      footer={
        <>
          {/* Every search in All is partial, so that callout follows the series instead of displacing them. */}
          {showsNoMatch ? <NoMatchState isPartial={isPartial} /> : isPartial && statusCallout}
          <DatasetSection
            title={response.status === "limit_exceeded" ? "Narrow by dataset" : "Search inside a dataset"}
            matches={trailingMatches}
            criteria={criteria}
          />
        </>
      }
    />
  );
}
