import type { Category, Dataset, DatasetsResponse, SearchResponse } from "../api/types";

const DATASET_FACET_ID = "DATASET";

export interface CategoryNode extends Pick<Category, "id" | "name"> {
  datasets: Dataset[];
}

/** Returns the categories that have a dataset in `scheme`, each with those datasets. */
export function buildCategoryTree(
  { categories, datasets }: Pick<DatasetsResponse, "categories" | "datasets">,
  scheme: "published" | "all",
): CategoryNode[] {
  const schemeDatasets = datasets.filter(({ published }) => published || scheme === "all");
  return categories
    .map(({ id, name, datasetIds }) => ({ id, name, datasets: findDatasets(schemeDatasets, datasetIds) }))
    .filter((category) => category.datasets.length > 0);
}

function findDatasets(datasets: Dataset[], datasetIds: string[]): Dataset[] {
  return datasetIds.flatMap((datasetId) => datasets.find(({ id }) => id === datasetId) ?? []);
}

export interface DatasetMatch {
  dataset: Dataset;
  /** The dataset's own name or id matches the query. */
  matchesName: boolean;
  /** The number of its indexed series that match. */
  seriesCount: number;
}

/** Returns the datasets whose name matches a search, followed by the others that hold a matching series. */
export function listDatasetMatches(
  { facets, datasetIds }: Pick<SearchResponse, "facets" | "datasetIds">,
  datasets: Dataset[],
): DatasetMatch[] {
  const facetCodes = facets.find(({ dimensionId }) => dimensionId === DATASET_FACET_ID)?.codes ?? [];
  const seriesCountById = new Map(facetCodes.map(({ id, seriesCount }) => [id, seriesCount]));
  return findDatasets(datasets, [...new Set([...datasetIds, ...seriesCountById.keys()])]).map((dataset) => ({
    dataset,
    matchesName: datasetIds.includes(dataset.id),
    seriesCount: seriesCountById.get(dataset.id) ?? 0,
  }));
}

/** Marks a superseded dataset, or a series of one. */
export function getSuccessorNote({ successorDatasetId }: Pick<Dataset, "successorDatasetId">): string | null {
  return successorDatasetId === null ? null : `Replaced by ${successorDatasetId}`;
}
