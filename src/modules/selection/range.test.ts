import { TODAY } from "../../../dev/fixtures/chart";
import { buildSeries } from "../../../dev/fixtures/series";
import { resolveRange, sliceObservations } from "./range";

function getPeriods(series, range) {
  return sliceObservations(series, resolveRange(range, [series], TODAY), TODAY).map(({ period }) => period);
}

it("counts a preset back from the last value of a discontinued series", () => {
  const series = buildSeries({ "2024-12-31": 1.9558, "2025-01-02": 1.9558, "2025-12-31": 1.9558 });

  expect(getPeriods(series, "1Y")).toEqual(["2025-01-02", "2025-12-31"]);
});

it("shows four quarters in 1Y", () => {
  const series = buildSeries({ "2025-Q2": 1, "2025-Q3": 1, "2025-Q4": 1, "2026-Q1": 1, "2026-Q2": 1 });

  expect(getPeriods(series, "1Y")).toEqual(["2025-Q3", "2025-Q4", "2026-Q1", "2026-Q2"]);
});

it("adds projections to a preset instead of counting back from them", () => {
  expect(getPeriods(buildSeries({ 2025: 1, 2026: 1, 2027: 1, 2028: 1 }), "1Y")).toEqual(["2026", "2027", "2028"]);
});

it("includes every period that a custom range overlaps", () => {
  const series = buildSeries({ "2026-01": 1, "2026-02": 1, "2026-03": 1, "2026-04": 1 });

  expect(getPeriods(series, { start: "2026-02-28", end: "2026-03-01" })).toEqual(["2026-02", "2026-03"]);
});

it("includes the rate in force when an event series did not change in the range", () => {
  const series = buildSeries({ "2016-03-16": -0.4, "2019-09-18": -0.5 }, { isEventSeries: true });

  expect(getPeriods(series, "1Y")).toEqual(["2019-09-18"]);
});

it("has no fixed refinancing rate during the variable rate tenders", () => {
  const series = buildSeries(
    { "2000-06-09": 4.25, "2008-10-15": 3.75 },
    { key: "FM.B.U2.EUR.4F.KR.MRR_FR.LEV", isEventSeries: true },
  );

  expect(getPeriods(series, { start: "2003-01-01", end: "2005-01-01" })).toEqual([]);
});

it("has no rate in force in a range after today", () => {
  const series = buildSeries({ "2026-09-16": 2.5 }, { isEventSeries: true });

  expect(getPeriods(series, { start: "2030-01-01", end: "2031-01-01" })).toEqual([]);
});
