import { groups, sort } from "d3-array";
import type { DatasetResponse, Facet } from "../api/types";
import { FREQUENCY_LABELS } from "../format/date";
import { EURO_AREA_CODES, findEuCountry } from "../series/countries";
import { findDimension } from "../series/dimensions";
import type { Filter, FilterOption, FilterValues } from "./filters";
import type { SearchCriteria } from "./searchRequest";

type Dimension = DatasetResponse["dimensions"][number];
type Structure = Pick<DatasetResponse, "id" | "dimensions">;

const FREQUENCY_DIMENSION_ID = "FREQ";

/** The dimensions that can hold a series' own area, in order of precedence. */
const AREA_DIMENSION_IDS = ["REF_AREA", "AME_REF_AREA", "HOLDER_AREA", "COUNT_AREA"];

/** The ECB's codes for business days and semesters. */
const FREQUENCY_ALIASES: Partial<Record<string, string>> = { B: "D", S: "H" };

const LABEL_BY_FREQUENCY: Partial<Record<string, string>> = FREQUENCY_LABELS;

function getFrequency(code: string): string {
  return FREQUENCY_ALIASES[code] ?? code;
}

function splitOptionId(optionId: string): string[] {
  return optionId.split("+");
}

function mergeFrequencyCodes(codes: FilterOption[]): FilterOption[] {
  return groups(codes, ({ id, label }) => LABEL_BY_FREQUENCY[getFrequency(id)] ?? label).map(([label, members]) => ({
    id: members.map(({ id }) => id).join("+"),
    label,
  }));
}

/** The euro area comes first, then the EU countries, then all other areas. */
function sortAreas(codes: FilterOption[]): FilterOption[] {
  return sort(
    codes,
    ({ id }) => !EURO_AREA_CODES.includes(id),
    ({ id }) => !findEuCountry(id),
    ({ label }) => label,
  );
}

function describeDimension({ id, isGeography, codes }: Dimension): Pick<Filter, "kind" | "options"> {
  if (id === FREQUENCY_DIMENSION_ID) return { kind: "frequency", options: mergeFrequencyCodes(codes) };
  return isGeography ? { kind: "geography", options: sortAreas(codes) } : { kind: "other", options: codes };
}

function buildDimensionFilter(dimension: Dimension, facet: Facet | undefined, selectedIds: string[] = []): Filter {
  const { kind, options } = describeDimension(dimension);
  const matchingCodes = new Set((facet ?? dimension).codes.map(({ id }) => id));
  const isListed = ({ id }: FilterOption): boolean =>
    selectedIds.includes(id) || splitOptionId(id).some((code) => matchingCodes.has(code));
  return { id: dimension.id, name: dimension.name, kind, options: options.filter(isListed), selectedIds };
}

/** Returns one filter per dimension in key order, except that dimensions with a single code come last. */
export function buildDimensionFilters({ dimensions }: Structure, facets: Facet[], values: FilterValues): Filter[] {
  return sort(dimensions, ({ codes }) => codes.length <= 1).map((dimension) => {
    const facet = facets.find(({ dimensionId }) => dimensionId === dimension.id);
    return buildDimensionFilter(dimension, facet, values[dimension.id]);
  });
}

/** Returns a key pattern such as `HICP.M.DE+FR....`, or the dataset id if no filter is set. */
export function buildKeyPattern({ id, dimensions }: Structure, values: FilterValues): string {
  const segments = dimensions.map((dimension) => (values[dimension.id] ?? []).flatMap(splitOptionId).sort().join("+"));
  return segments.some(Boolean) ? [id, ...segments].join(".") : id;
}

/** Across datasets, U2 stands for every composition of the euro area, and countries have their alpha-2 code. */
function getCrossDatasetAreaCode(code: string): string {
  return EURO_AREA_CODES.includes(code) ? "U2" : (findEuCountry(code)?.code ?? code);
}

function selectOptions(dimension: Dimension | undefined, isSelected: (code: string) => boolean): FilterValues {
  if (!dimension) return {};
  const optionIds = describeDimension(dimension).options.map(({ id }) => id);
  return { [dimension.id]: optionIds.filter((id) => splitOptionId(id).some(isSelected)) };
}

/** Converts the filters of a search across datasets to the codes of one dataset. Codes that it lacks are dropped. */
export function convertCrossDatasetFilters(
  dataset: Structure,
  { frequencies = [], areaCodes = [] }: Pick<SearchCriteria, "frequencies" | "areaCodes">,
): FilterValues {
  const areaDimension = AREA_DIMENSION_IDS.map((id) => findDimension(dataset, id)).find(Boolean);
  return {
    ...selectOptions(findDimension(dataset, FREQUENCY_DIMENSION_ID), (code) =>
      frequencies.includes(getFrequency(code)),
    ),
    ...selectOptions(areaDimension, (code) => areaCodes.includes(getCrossDatasetAreaCode(code))),
  };
}
