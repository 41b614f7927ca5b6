import { getChipLabel, getEuCountryIds, getNarrowingFilters, searchOptions, type Filter } from "./filters";

function buildFilter(kind: Filter["kind"], optionIds: string[], selectedIds: string[] = []): Filter {
  const options = optionIds.map((id) => ({ id, label: `Label of ${id}` }));
  return { id: optionIds.join(), name: "Dimension", kind, options, selectedIds };
}

it.each([
  ["geography", [], "Dimension"],
  ["geography", ["DE"], "Label of DE"],
  ["geography", ["DE", "FR"], "2 countries"],
  ["geography", ["DE", "U2"], "2 areas"],
  ["frequency", ["A", "M"], "2 frequencies"],
  ["other", ["ANR", "INX"], "Dimension (2)"],
] as [Filter["kind"], string[], string][])(
  "labels the chip of a %s filter set to %j",
  (kind, selectedIds, expected) => {
    expect(getChipLabel(buildFilter(kind, selectedIds, selectedIds))).toBe(expected);
  },
);

it("finds the EU countries among areas with either kind of ISO code", () => {
  expect(getEuCountryIds(buildFilter("geography", ["U2", "DE", "FRA", "GB"]))).toEqual(["DE", "FRA"]);
});

it("takes no code of another kind of dimension for a country", () => {
  expect(getEuCountryIds(buildFilter("other", ["AT", "LT"]))).toEqual([]);
});

it.each([
  [" TURKIYE ", "TR"],
  ["energy hicp", "NRGY00"],
  ["nrgy", "NRGY00"],
])("finds an option by the text %j", (text, expectedId) => {
  const options = [
    { id: "TR", label: "Türkiye" },
    { id: "NRGY00", label: "HICP - Energy" },
  ];

  expect(searchOptions(options, text).map(({ id }) => id)).toEqual([expectedId]);
});

describe("getNarrowingFilters", () => {
  it("offers geography first, then the filter with the most options", () => {
    const filters = [
      buildFilter("other", ["A", "B"]),
      buildFilter("other", ["C", "D", "E"]),
      buildFilter("geography", ["DE", "FR"]),
    ];

    expect(getNarrowingFilters(filters).map(({ id }) => id)).toEqual(["DE,FR", "C,D,E", "A,B"]);
  });

  it("omits filters that have or are set to a single option", () => {
    expect(getNarrowingFilters([buildFilter("other", ["A"]), buildFilter("other", ["B", "C"], ["B"])])).toEqual([]);
  });
});
