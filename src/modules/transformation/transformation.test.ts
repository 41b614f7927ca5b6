import { buildCountrySeries, buildSeries } from "../../../dev/fixtures/series";
import { buildSelectionData } from "../selection/selectionData";
import { isApplicable } from "./transformation";

function transformSeries(transformation, seriesList, range = "Max") {
  return buildSelectionData(seriesList, { transformation, range }, "2027-01-08");
}

function getValues(transformation, seriesList, range) {
  return transformSeries(transformation, seriesList, range).seriesList.flatMap((series) =>
    series.observations.map(({ value }) => value),
  );
}

describe("change on the previous period", () => {
  it.each([
    ["across a year boundary", { "2025-12": 1.1, "2026-01": 1.3 }, [null, 0.2]],
    ["after an absent month", { "2026-01": 1, "2026-03": 2, "2026-04": 4 }, [null, null, 2]],
    ["after a null value", { "2026-Q1": 1, "2026-Q2": null, "2026-Q3": 2 }, [null, null, null]],
    ["through week 53", { "2020-W52": 1, "2020-W53": 3, "2021-W01": 6 }, [null, 2, 3]],
    ["when week 53 is absent", { "2020-W52": 1, "2021-W01": 6 }, [null, null]],
    ["across Easter", { "2026-04-02": 1, "2026-04-07": 3 }, [null, 2]],
    ["after a missing week of days", { "2026-05-08": 1, "2026-05-18": 3 }, [null, null]],
  ])("%s", (_, valueByPeriod, expected) => {
    expect(getValues("change", [buildSeries(valueByPeriod)])).toEqual(expected);
  });

  it("skips a holiday that has a row", () => {
    const observations = [
      { period: "2012-04-30", value: 1, status: "A" },
      { period: "2012-05-01", value: null, status: "H" },
      { period: "2012-05-02", value: 3, status: "A" },
    ];

    expect(getValues("change", [buildSeries({}, { observations })])).toEqual([null, null, 2]);
  });

  it("is in percentage points for a percentage", () => {
    expect(transformSeries("change", [buildCountrySeries("DE", { "2026-01": 2 })])).toMatchObject({
      title: "Inflation, change on the previous period",
      seriesList: [{ unit: "Change in percentage points", isPercentage: false }],
    });
  });
});

describe("change on a year earlier", () => {
  it.each([
    ["with months absent in between", { "2025-03": 200, "2025-04": 1, "2026-03": 210 }, [null, null, 5]],
    ["with the base month absent", { "2025-02": 200, "2026-03": 210 }, [null, null]],
    ["from a zero base", { 2025: 0, 2026: 5 }, [null, null]],
    ["on a leap day", { "2023-02-28": 100, "2023-03-01": 1, "2024-02-29": 125 }, [null, null, 25]],
    ["a year after a leap day", { "2024-02-28": 100, "2024-02-29": 1, "2025-02-28": 150 }, [null, null, 50]],
    ["from the Friday before a weekend", { "2025-01-03": 100, "2025-01-06": 1, "2026-01-05": 75 }, [null, null, -25]],
    ["in week 53", { "2019-W52": 100, "2020-W52": 150, "2020-W53": 160 }, [null, 50, null]],
  ])("%s", (_, valueByPeriod, expected) => {
    expect(getValues("yearOnYear", [buildSeries(valueByPeriod)])).toEqual(expected);
  });

  it("drops the currency and multiplier of an amount", () => {
    const series = buildSeries({ 2026: 1 }, { unit: "EUR million", currency: "EUR", unitMultiplier: 6 });

    expect(transformSeries("yearOnYear", [series]).seriesList).toMatchObject([
      { unit: "% year on year", currency: null, unitMultiplier: 0 },
    ]);
  });
});

describe("index", () => {
  it("is 100 at the start of the range", () => {
    const range = { start: "2025-06-01", end: "2026-12-31" };

    expect(getValues("index", [buildSeries({ 2024: 1, 2025: 4, 2026: 5 })], range)).toEqual([100, 125]);
  });

  it("is a gap from a zero base", () => {
    expect(getValues("index", [buildSeries({ 2025: 0, 2026: 5 })])).toEqual([null, null]);
  });

  it("is a gap when the base period is absent", () => {
    expect(getValues("index", [buildSeries({ 2024: 1, 2026: 5 })], { start: "2025-01-01", end: "2026-12-31" })).toEqual(
      [null],
    );
  });

  it("shares the first period in which every series has begun", () => {
    const seriesList = [buildSeries({ 2024: 1, 2025: 2 }), buildSeries({ 2025: 8, 2026: 4 }, { key: "X.A" })];

    expect(getValues("index", seriesList)).toEqual([50, 100, 100, 50]);
  });

  it("names its base period in the unit", () => {
    expect(transformSeries("index", [buildSeries({ "2026-03": 2 })]).seriesList[0].unit).toBe("Index, Mar 2026 = 100");
  });

  it("names the base period of each frequency in the unit", () => {
    const seriesList = [buildSeries({ "2025-06": 2 }), buildSeries({ 2025: 8 }, { key: "X.A" })];

    expect(transformSeries("index", seriesList).seriesList[0].unit).toBe("Index, Jun 2025 or 2025 = 100");
  });
});

describe("difference", () => {
  const italy = buildCountrySeries("IT", { "2026-01": 3.5, "2026-02": 3.6, "2026-03": 3.7 });
  const germany = buildCountrySeries("DE", { "2026-02": 2.4, "2026-03": 2.8, "2026-04": 2.9 });

  it("matches periods by calendar", () => {
    expect(getValues("difference", [italy, germany])).toEqual([1.2, 0.9]);
  });

  it("names the order of subtraction in the title", () => {
    expect(transformSeries("difference", [italy, germany]).title).toBe("Inflation, Italy minus Germany");
  });

  it("counts a preset back from the last period that both series have", () => {
    const seriesList = [buildCountrySeries("IT", { 2020: 3, 2026: 4 }), buildCountrySeries("DE", { 2020: 1 })];

    expect(getValues("difference", seriesList, "1Y")).toEqual([2]);
  });

  it("is as old as the earlier fetch of its two series", () => {
    const age = { fetchedAt: "2026-12-01T12:00:00Z", isStale: true };

    expect(transformSeries("difference", [italy, { ...germany, ...age }]).seriesList).toMatchObject([age]);
  });

  it("falls back on the level when one series is left", () => {
    expect(transformSeries("difference", [italy]).transformation).toBe("level");
  });
});

it.each([
  ["yearOnYear", "a percentage", [buildCountrySeries("DE", { 2026: 2 })]],
  ["index", "negative values", [buildSeries({ 2025: -1, 2026: 2 })]],
  ["change", "an event series", [buildSeries({}, { isEventSeries: true })]],
  ["difference", "two units", [buildSeries({ 2026: 1 }), buildCountrySeries("DE", { 2026: 1 })]],
  ["difference", "two frequencies", [buildSeries({ 2026: 1 }), buildSeries({ "2026-01": 1 })]],
  [
    "difference",
    "two domestic currencies",
    ["DE", "HU"].map((code) => buildCountrySeries(code, {}, { currency: "XDC" })),
  ],
])("does not offer %s for %s", (transformation, _, seriesList) => {
  expect(isApplicable(transformation, seriesList)).toBe(false);
});

it.each(["yearOnYear", "index"])("says that an exchange rate is per euro when %s drops its unit", (transformation) => {
  expect(transformSeries(transformation, [buildSeries({ 2025: 1.1 })]).seriesList[0].label).toBe("US dollar per euro");
});
