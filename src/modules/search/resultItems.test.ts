import { buildCountrySeries, buildSeries } from "../../../dev/fixtures/series";
import type { SeriesRef } from "../api/types";
import { buildResultItems, hasNoMatch, isUnlisted } from "./resultItems";

const describeResults = (...seriesList: SeriesRef[]) =>
  buildResultItems(seriesList).map(({ title, description }) => [title, description]);

it("titles a single result with its indicator and area", () => {
  expect(describeResults(buildCountrySeries("ES", {}, { frequency: "M" }))).toEqual([
    ["Inflation · Spain", "% year on year · Monthly"],
  ]);
});

it("leads with the country when only that differs", () => {
  const seriesList = ["DE", "FR"].map((areaCode) => buildCountrySeries(areaCode, {}, { frequency: "M" }));

  expect(describeResults(...seriesList)).toEqual([
    ["Germany", "Inflation · % year on year · Monthly"],
    ["France", "Inflation · % year on year · Monthly"],
  ]);
});

it("does not repeat a frequency that leads the row", () => {
  const seriesList = Object.entries({ A: "Annual", M: "Monthly" }).map(([code, label]) =>
    buildSeries(
      {},
      {
        key: `EXR.${code}.USD.EUR.SP00.A`,
        frequency: code as "A" | "M",
        dimensions: [{ id: "FREQ", name: "Frequency", code, label, isGeography: false }],
      },
    ),
  );

  expect(describeResults(...seriesList)[0]).toEqual(["Annual", "US dollar/Euro · USD per euro"]);
});

it.each([
  ["complete", true],
  ["partial", true],
  ["loading", false],
  ["limit_exceeded", false],
] as const)("hasNoMatch of an empty list with the status %s is %s", (status, expected) => {
  expect(hasNoMatch({ status, series: [] })).toBe(expected);
});

it.each([
  [null, true],
  [340, false],
])("isUnlisted of a facet with the seriesCount %s is %s", (seriesCount, expected) => {
  const facets = [{ dimensionId: "FREQ", codes: [{ id: "M", label: "Monthly", seriesCount }] }];

  expect(isUnlisted({ facets })).toBe(expected);
});
