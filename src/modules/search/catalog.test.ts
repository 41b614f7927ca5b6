import { buildCategoryTree, listDatasetMatches } from "./catalog";

const DATASETS = Object.entries({ BLS: false, EWT: false, HICP: true, MNA: true }).map(([id, published]) => ({
  id,
  name: id,
  published,
  successorDatasetId: null,
  dimensions: [],
}));

const CATEGORIES = [
  { id: "05", name: "Economy", parentId: null, datasetIds: ["MNA", "EWT", "HICP"] },
  { id: "09", name: "Surveys", parentId: null, datasetIds: ["BLS"] },
];

it.each([
  ["published", { Economy: ["MNA", "HICP"] }],
  ["all", { Economy: ["MNA", "EWT", "HICP"], Surveys: ["BLS"] }],
] as const)("builds the category tree of the scheme %s", (scheme, expected) => {
  const tree = buildCategoryTree({ categories: CATEGORIES, datasets: DATASETS }, scheme);

  expect(Object.fromEntries(tree.map(({ name, datasets }) => [name, datasets.map(({ id }) => id)]))).toEqual(expected);
});

it("lists each matching dataset once, those matched by name first", () => {
  const codes = [
    { id: "MNA", label: "MNA", seriesCount: 40 },
    { id: "HICP", label: "HICP", seriesCount: 3 },
  ];

  const matches = listDatasetMatches(
    { datasetIds: ["HICP", "BLS"], facets: [{ dimensionId: "DATASET", codes }] },
    DATASETS,
  );

  expect(matches.map(({ dataset, matchesName, seriesCount }) => [dataset.id, matchesName, seriesCount])).toEqual([
    ["HICP", true, 3],
    ["BLS", true, 0],
    ["MNA", false, 40],
  ]);
});
