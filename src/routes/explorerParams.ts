import type { SearchCriteria } from "../modules/search/searchRequest";

export interface ExplorerParams {
  focusSearch?: boolean;
}

/** The optional fields carry a search across datasets into this one. */
export interface DatasetParams extends Partial<Omit<SearchCriteria, "keyPattern">> {
  datasetId: string;
}
