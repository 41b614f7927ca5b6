import { useMemo, type ReactElement } from "react";
import { ListSkeleton } from "../../../components/ListSkeleton";
import { FilterBar } from "../../../components/search/FilterBar";
import { SearchField } from "../../../components/search/SearchField";
import { SearchScreen } from "../../../components/search/SearchScreen";
import { SearchStateView } from "../../../components/search/SearchStateView";
import { useCheckedSeries } from "../../../components/search/useCheckedSeries";
import { useSearchForm } from "../../../components/search/useSearchForm";
import type { DatasetResponse } from "../../../modules/api/types";
import {
  buildDimensionFilters,
  buildKeyPattern,
  convertCrossDatasetFilters,
} from "../../../modules/search/dimensionFilters";
import { hasSelectedOption } from "../../../modules/search/filters";
import type { DatasetParams } from "../../../routes/explorerParams";
import { useSearch } from "../../../store/resources/useSearch";
import { AllFiltersAction } from "./AllFiltersAction";
import { DatasetResults } from "./DatasetResults";
import { KeyPatternBar } from "./KeyPatternBar";

interface DatasetSearchProps {
  dataset: DatasetResponse;
  initialCriteria: DatasetParams;
}

/** The dataset screen once the dimensions and their codes are known. */
export function DatasetSearch({ dataset, initialCriteria }: DatasetSearchProps): ReactElement {
  const form = useSearchForm(initialCriteria.query, () => convertCrossDatasetFilters(dataset, initialCriteria));
  const checkedSeries = useCheckedSeries();
  const keyPattern = buildKeyPattern(dataset, form.filterValues);
  const search = useSearch({ query: form.text, keyPattern });
  const facets = search.result?.response.facets;
  // A dimension can have thousands of codes, and this component renders on every keystroke.
  const filters = useMemo(
    () => buildDimensionFilters(dataset, facets ?? [], form.filterValues),
    [dataset, facets, form.filterValues],
  );

  return (
    <SearchScreen
      title={dataset.name}
      navigationButton="back"
      headerAction={<AllFiltersAction filters={filters} onEditFilter={form.editFilter} />}
      searchField={
        <SearchField
          label="Search this dataset"
          text={form.text}
          onTextChange={form.setText}
          isBusy={search.isPending}
        />
      }
      checkedSeries={checkedSeries}
    >
      <FilterBar filters={filters} form={form} />
      {filters.some(hasSelectedOption) && <KeyPatternBar keyPattern={keyPattern} onReset={form.resetCriteria} />}
      <SearchStateView search={search} skeleton={<ListSkeleton title="Series" />}>
        {search.result && (
          <DatasetResults
            result={search.result}
            filters={filters}
            form={form}
            successorDatasetId={dataset.successorDatasetId}
            checkedSeries={checkedSeries}
            onRefresh={search.refresh}
          />
        )}
      </SearchStateView>
    </SearchScreen>
  );
}
