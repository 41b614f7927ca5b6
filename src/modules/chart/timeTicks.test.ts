import { pairs } from "d3-array";
import * as fc from "fast-check";
import { buildChartLayout } from "../../../dev/fixtures/chart";
import { buildSeries } from "../../../dev/fixtures/series";
import { estimateTextWidth } from "../svg/textWidth";
import { fromEpochDay } from "./days";

const getTicks = (firstPeriod, lastPeriod, width) =>
  buildChartLayout([buildSeries({ [firstPeriod]: 1, [lastPeriod]: 2 })], "Max", width).timeTicks;

it.each([
  ["1999-01-04", "2027-01-07", ["2000", "2005", "2010", "2015", "2020", "2025"]],
  ["2022-01-10", "2027-01-07", ["2023", "2024", "2025", "2026", "2027"]],
  ["2026-01-08", "2027-01-07", ["Mar", "May", "Jul", "Sep", "Nov", "2027"]],
  ["2024-12-10", "2025-01-20", ["23 Dec 2024", "6 Jan 2025", "20 Jan"]],
  ["2026-W39", "2026-W41", ["21 Sep 2026", "28 Sep", "5 Oct"]],
  ["2026-04", "2026-07", ["Apr 2026", "May", "Jun", "Jul"]],
  ["2025-Q3", "2026-Q2", ["Q3", "Q4", "2026", "Q2"]],
  ["2024-S2", "2025-S2", ["H2 2024", "H1 2025", "H2 2025"]],
  ["2025-03", "2026-12", ["Jul 2025", "Jan 2026", "Jul 2026"]],
  ["2016", "2025", ["2016", "2018", "2020", "2022", "2024"]],
  ["2026-01", "2026-01", ["Jan 2026"]],
])("labels the time axis from %s to %s", (firstPeriod, lastPeriod, expectedLabels) => {
  expect(getTicks(firstPeriod, lastPeriod).map(({ label }) => label)).toEqual(expectedLabels);
});

it("keeps the labels of any range distinct, apart and inside the chart", () => {
  const property = fc.property(
    fc.nat(20_000),
    fc.nat(130),
    fc.integer({ min: 240, max: 900 }),
    (day, spanRoot, width) => {
      const ticks = getTicks(fromEpochDay(day - spanRoot ** 2), fromEpochDay(day), width);

      const edges = ticks.flatMap(({ x, label }) =>
        [-1, 1].map((side) => x + (side * estimateTextWidth(label, 11)) / 2),
      );
      expect(ticks).not.toHaveLength(0);
      expect(new Set(ticks.map(({ label }) => label)).size).toBe(ticks.length);
      expect(pairs([0, ...edges, width]).filter(([left, right]) => left > right + 0.001)).toEqual([]);
    },
  );

  fc.assert(property, { seed: 1 });
});

it("labels an annual value beside a monthly series that has no value in the range", () => {
  const { timeTicks } = buildChartLayout(
    [buildSeries({ 2025: 1 }), buildSeries({ "2020-01": 1 }, { key: "X.M" })],
    "1Y",
  );

  expect(timeTicks.map(({ label }) => label)).toEqual(["2025"]);
});
