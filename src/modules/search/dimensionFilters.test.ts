import { buildDimensionFilters, buildKeyPattern, convertCrossDatasetFilters } from "./dimensionFilters";

function buildStructure(labelsByDimension: Record<string, Record<string, string>>) {
  const dimensions = Object.entries(labelsByDimension).map(([dimensionId, labels], index) => ({
    id: dimensionId,
    name: dimensionId,
    position: index + 1,
    isGeography: dimensionId.endsWith("AREA"),
    codes: Object.entries(labels).map(([id, label]) => ({ id, label })),
  }));
  return { id: "DS", dimensions };
}

const STRUCTURE = buildStructure({
  FREQ: { B: "Daily - businessweek", D: "Daily", M: "Monthly", S: "Half-yearly, semester" },
  PROVIDER: { "4F": "ECB" },
  COUNT_AREA: { DE: "Germany", W0: "World" },
  REF_AREA: { AU: "Australia", DE: "Germany", FR: "France", I9: "Euro area (20)", U2: "Euro area" },
});

function getOptionIds(filters: ReturnType<typeof buildDimensionFilters>, filterId: string) {
  return filters.find(({ id }) => id === filterId)?.options.map(({ id }) => id);
}

describe("buildDimensionFilters", () => {
  const facets = [{ dimensionId: "REF_AREA", codes: [{ id: "FR", label: "France", seriesCount: 3 }] }];

  it("puts a dimension with a single code last", () => {
    const filters = buildDimensionFilters(STRUCTURE, [], {});

    expect(filters.map(({ id }) => id)).toEqual(["FREQ", "COUNT_AREA", "REF_AREA", "PROVIDER"]);
  });

  it("merges business-daily into Daily", () => {
    expect(buildDimensionFilters(STRUCTURE, [], {})[0]?.options).toEqual([
      { id: "B+D", label: "Daily" },
      { id: "M", label: "Monthly" },
      { id: "S", label: "Half-yearly" },
    ]);
  });

  it("lists the euro area, then EU countries by name, then other areas", () => {
    expect(getOptionIds(buildDimensionFilters(STRUCTURE, [], {}), "REF_AREA")).toEqual(["U2", "I9", "FR", "DE", "AU"]);
  });

  it("lists only the codes that still match", () => {
    expect(getOptionIds(buildDimensionFilters(STRUCTURE, facets, {}), "REF_AREA")).toEqual(["FR"]);
  });

  it("keeps a selected code that no longer matches", () => {
    const filters = buildDimensionFilters(STRUCTURE, facets, { REF_AREA: ["AU"] });

    expect(getOptionIds(filters, "REF_AREA")).toEqual(["FR", "AU"]);
  });
});

describe("buildKeyPattern", () => {
  it("is the dataset id while no filter is set", () => {
    expect(buildKeyPattern(STRUCTURE, { FREQ: [] })).toBe("DS");
  });

  it("has a segment for each dimension in key order, with sorted codes", () => {
    expect(buildKeyPattern(STRUCTURE, { REF_AREA: ["FR", "DE"], FREQ: ["M", "B+D"] })).toBe("DS.B+D+M...DE+FR");
  });
});

describe("convertCrossDatasetFilters", () => {
  const convertToKeyPattern = (criteria: object, structure = STRUCTURE) =>
    buildKeyPattern(structure, convertCrossDatasetFilters(structure, criteria));

  it("selects the dataset's own frequency codes", () => {
    expect(convertToKeyPattern({ frequencies: ["D", "H"] })).toBe("DS.B+D+S...");
  });

  it("applies a country to the reference area, not to a counterpart", () => {
    expect(convertToKeyPattern({ areaCodes: ["DE"] })).toBe("DS....DE");
  });

  it("selects every composition of the euro area", () => {
    expect(convertToKeyPattern({ areaCodes: ["U2"] })).toBe("DS....I9+U2");
  });

  it("selects a country's alpha-3 code where the dataset uses those", () => {
    const structure = buildStructure({ AME_REF_AREA: { DEU: "Germany", FRA: "France" } });

    expect(convertToKeyPattern({ areaCodes: ["DE"] }, structure)).toBe("DS.DEU");
  });

  it("drops codes that the dataset lacks", () => {
    expect(convertToKeyPattern({ frequencies: ["Q"], areaCodes: ["MT"] })).toBe("DS");
  });
});
