import { buildChartData } from "../../../dev/fixtures/chart";
import { buildCountrySeries, buildSeries } from "../../../dev/fixtures/series";
import { fromEpochDay } from "./days";
import { buildChartModel } from "./model";

const DEPOSIT_RATE = { key: "FM.B.U2.EUR.4F.KR.DFR.LEV", isEventSeries: true, isPolicyRate: true };
const FIXED_RATE = { ...DEPOSIT_RATE, key: "FM.B.U2.EUR.4F.KR.MRR_FR.LEV" };

const getSegments = (series, range) => buildChartModel(buildChartData([series], range)).traces[0].segments;
const getSegmentDates = (series, range) => getSegments(series, range).map(({ days }) => days.map(fromEpochDay));
const getSegmentValues = (series) => getSegments(series).map(({ values }) => values);
const getProjectionParts = (series) => getSegments(series).map(({ values, isProjection }) => [isProjection, values]);

describe("gaps", () => {
  it("breaks a line at a null", () => {
    const series = buildSeries({ "2024-01": 1.1, "2024-02": null, "2024-03": 1.12, "2024-04": null });

    expect(getSegmentValues(series)).toEqual([[1.1], [1.12]]);
  });

  it("breaks a monthly line at absent months", () => {
    const series = buildSeries({ "2024-01": 1, "2024-02": 2, "2024-05": 3, "2024-06": 4 });

    expect(getSegmentValues(series)).toEqual([
      [1, 2],
      [3, 4],
    ]);
  });

  it.each([
    ["2019", "2020", "2022"],
    ["2023-S2", "2024-S1", "2025-S1"],
    ["2023-Q4", "2024-Q1", "2024-Q3"],
    ["2020-W53", "2021-W01", "2021-W03"],
    ["2024-01-01", "2024-01-11", "2024-01-22"],
  ])("joins %s to %s, and leaves a gap before %s", (first, second, third) => {
    const series = buildSeries({ [first]: 1, [second]: 2, [third]: 3 });

    expect(getSegmentValues(series)).toEqual([[1, 2], [3]]);
  });

  it("joins Friday to Monday", () => {
    expect(getSegments(buildSeries({ "2026-12-18": 1, "2026-12-21": 2 }))).toHaveLength(1);
  });
});

describe("projections", () => {
  it("continues from the last actual value into future periods", () => {
    const series = buildSeries({ "2026-11": 1, "2026-12": 2, "2027-01": 3, "2027-02": 4 });

    expect(getProjectionParts(series)).toEqual([
      [false, [1, 2]],
      [true, [2, 3, 4]],
    ]);
  });

  it("treats a past value with status F as a projection", () => {
    const series = buildSeries({ "2024-01": 1, "2024-02": 2, "2024-03": 3 });
    series.observations[1].status = "F";

    expect(getProjectionParts(series)).toEqual([
      [false, [1]],
      [true, [1, 2]],
      [false, [2, 3]],
    ]);
  });
});

describe("event series", () => {
  it("holds the last value until today", () => {
    const series = buildSeries({ "2019-09-18": -0.5, "2022-07-27": 0 }, DEPOSIT_RATE);

    expect(getSegmentDates(series)).toEqual([["2019-09-18", "2022-07-27", "2027-01-08"]]);
  });

  it("ends on the day before a null", () => {
    const series = buildSeries({ "2008-07-09": 4.25, "2008-10-15": null }, DEPOSIT_RATE);

    expect(getSegmentDates(series)).toEqual([["2008-07-09", "2008-10-14"]]);
  });

  it("spans a range that has no change with the value in force", () => {
    const series = buildSeries({ "2019-09-18": -0.5, "2022-07-27": 0 }, DEPOSIT_RATE);

    expect(getSegmentDates(series, { start: "2020-01-01", end: "2020-12-31" })).toEqual([["2020-01-01", "2020-12-31"]]);
  });

  it("does not hold a value beyond today", () => {
    const series = buildSeries({ "2022-07-27": 0 }, DEPOSIT_RATE);

    expect(getSegmentDates(series, { start: "2026-01-01", end: "2030-01-01" })).toEqual([["2026-01-01", "2027-01-08"]]);
  });

  it("leaves a gap while the fixed rate did not apply", () => {
    const series = buildSeries({ "2000-06-09": 4.25, "2008-10-15": 3.75 }, FIXED_RATE);

    expect(getSegmentDates(series)).toEqual([
      ["2000-06-09", "2000-06-27"],
      ["2008-10-15", "2027-01-08"],
    ]);
  });

  it("ends the fixed rate at its suspension when the range ends inside it", () => {
    const series = buildSeries({ "2000-06-09": 4.25, "2008-10-15": 3.75 }, FIXED_RATE);

    expect(getSegmentDates(series, { start: "2000-01-01", end: "2004-01-01" })).toEqual([["2000-06-09", "2000-06-27"]]);
  });
});

describe("timeline", () => {
  it("is empty when every value is null", () => {
    expect(buildChartModel(buildChartData([buildSeries({ "2024-01": null })])).timeline).toEqual([]);
  });

  it("stops at a year only where no month lies inside it", () => {
    const annual = buildCountrySeries("DE", { 2022: 1, 2023: 2 });
    const monthly = buildCountrySeries("FR", { "2023-01": 3, "2023-02": 4 });

    const { timeline } = buildChartModel(buildChartData([annual, monthly]));

    expect(timeline.map(fromEpochDay)).toEqual(["2022-06-30", "2023-01-16", "2023-02-16"]);
  });
});
