import { range } from "d3-array";
import { buildChartData, buildChartLayout } from "../../../dev/fixtures/chart";
import { buildSeries } from "../../../dev/fixtures/series";
import { buildSnapTable, locateMarkers, stepThroughTimeline } from "./cursor";
import { toEpochDay } from "./days";
import { buildLatestReadout, buildLegendEntries } from "./legend";

const VALUE_BY_DATE = { "2024-01-01": 1, "2024-01-05": 2 };
const TIMELINE = Object.keys(VALUE_BY_DATE).map(toEpochDay);

it("snaps each pixel column to the nearest observation", () => {
  const snapTable = buildSnapTable(TIMELINE, buildChartLayout([buildSeries(VALUE_BY_DATE)]));

  expect([0, 153, 155, 330].map((column) => snapTable[column].x)).toEqual([5, 5, 303, 303]);
});

it("offsets the marker of a further panel by the panels above it", () => {
  const seriesList = ["USD", "JPY", "GBP"].map((unit) => buildSeries(VALUE_BY_DATE, { key: `X.${unit}`, unit }));
  const data = buildChartData(seriesList);
  const entries = buildLegendEntries(data, buildLatestReadout(data));

  const markers = locateMarkers(buildChartLayout(seriesList), entries, TIMELINE[1]);

  expect(markers.map(({ y }) => y)).toEqual([32, 32, 268]);
});

it.each([
  ["enters at the start", 12, null, 1, 0],
  ["enters at the end", 12, null, -1, 11],
  ["moves by one observation", 12, 5, -1, 4],
  ["stops at the end", 12, 11, 1, 11],
  ["takes longer steps in a long series", 600, 100, 1, 110],
])("the step-through %s", (_name, dayCount, day, direction, expectedDay) => {
  expect(stepThroughTimeline(range(dayCount), day, direction)).toBe(expectedDay);
});
