import { descending, sort } from "d3-array";
import { FREQUENCY_LABELS } from "../format/date";
import { EU_COUNTRIES, findEuCountry } from "../series/countries";

export interface FilterOption {
  /** A code, or several joined with `+` where they mean the same to a reader (`B+D` for Daily). */
  id: string;
  label: string;
}

export interface Filter {
  id: string;
  name: string;
  kind: "frequency" | "geography" | "other";
  /** The options that still match the other filters, and every selected one. */
  options: FilterOption[];
  selectedIds: string[];
}

/** The selected option ids by filter id. */
export type FilterValues = Partial<Record<string, string[]>>;

const FREQUENCY_OPTIONS = Object.entries(FREQUENCY_LABELS).map(([id, label]) => ({ id, label }));

const AREA_OPTIONS = [
  { id: "U2", label: "Euro area" },
  ...EU_COUNTRIES.map(({ code, name }) => ({ id: code, label: name })),
  { id: "CN", label: "China" },
  { id: "JP", label: "Japan" },
  { id: "NO", label: "Norway" },
  { id: "CH", label: "Switzerland" },
  { id: "GB", label: "United Kingdom" },
  { id: "US", label: "United States" },
];

/** Returns the filters of a search across datasets. Their ids are the fields of `SearchCriteria` that they set. */
export function buildCrossDatasetFilters({ frequencies = [], areaCodes = [] }: FilterValues): Filter[] {
  return [
    { id: "frequencies", name: "Frequency", kind: "frequency", options: FREQUENCY_OPTIONS, selectedIds: frequencies },
    { id: "areaCodes", name: "Country or area", kind: "geography", options: AREA_OPTIONS, selectedIds: areaCodes },
  ];
}

export function hasSelectedOption(filter: Filter): boolean {
  return filter.selectedIds.length > 0;
}

export function toggleId(ids: string[], toggledId: string): string[] {
  return ids.includes(toggledId) ? ids.filter((id) => id !== toggledId) : [...ids, toggledId];
}

/** Names several selected options: "3 countries". */
export function formatSelectedCount({ kind, selectedIds }: Pick<Filter, "kind" | "selectedIds">): string {
  const geographyNoun = selectedIds.every((id) => findEuCountry(id)) ? "countries" : "areas";
  const noun = { geography: geographyNoun, frequency: "frequencies", other: "options" }[kind];
  return `${selectedIds.length} ${noun}`;
}

/** Describes the value of a filter, for use beside its name. */
export function describeFilterValue(filter: Filter): string {
  if (filter.selectedIds.length > 1) return formatSelectedCount(filter);
  return filter.options.find(({ id }) => id === filter.selectedIds[0])?.label ?? "Any";
}

export function getChipLabel(filter: Filter): string {
  const { name, kind, selectedIds } = filter;
  if (kind === "other" && selectedIds.length > 1) return `${name} (${selectedIds.length})`;
  return hasSelectedOption(filter) ? describeFilterValue(filter) : name;
}

export function getEuCountryIds({ kind, options }: Filter): string[] {
  return kind === "geography" ? options.map(({ id }) => id).filter((id) => findEuCountry(id)) : [];
}

function foldCaseAndAccents(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Keeps the options whose label or code contains every word of `text`. */
export function searchOptions(options: FilterOption[], text: string): FilterOption[] {
  const words = foldCaseAndAccents(text).split(/\s+/).filter(Boolean);
  return options.filter(({ id, label }) => words.every((word) => foldCaseAndAccents(`${label} ${id}`).includes(word)));
}

/** Returns the filters that can still reduce the matches: geography first, then those with the most options. */
export function getNarrowingFilters(filters: Filter[]): Filter[] {
  return sort(
    filters.filter(({ options, selectedIds }) => options.length > 1 && selectedIds.length !== 1),
    (a, b) =>
      descending(a.kind === "geography", b.kind === "geography") || descending(a.options.length, b.options.length),
  );
}
