import type { components } from "./generated/schema";

type Schemas = components["schemas"];

export type Observation = Schemas["Observation"];
export type SeriesDimension = Schemas["SeriesDimension"];
export type SeriesRef = Schemas["SeriesRef"];
export type Series = Schemas["Series"];
export type LatestSeries = Schemas["LatestSeries"];
export type Frequency = SeriesRef["frequency"];
export type Category = Schemas["Category"];
export type Dataset = Schemas["Dataset"];
export type Facet = Schemas["Facet"];

export type SeriesResponse = Schemas["SeriesResponse"];
export type LatestResponse = Schemas["LatestResponse"];
export type DatasetsResponse = Schemas["DatasetsResponse"];
export type DatasetResponse = Schemas["DatasetResponse"];
export type SearchResponse = Schemas["SearchResponse"];

export interface DataOrigin {
  sourceName: string;
  /** When the ECB last confirmed the oldest part of the data. */
  fetchedAt: string;
}
