export interface ExplorerParams {
  focusSearch?: boolean;
}

export interface DatasetParams {
  datasetId: string;
}
