import { TODAY } from "../../../dev/fixtures/chart";
import { buildObservations, buildSeries } from "../../../dev/fixtures/series";
import { findLatestPair, isDiscontinued } from "./observations";

describe("findLatestPair", () => {
  it("skips null values", () => {
    const observations = buildObservations({ "2026-01": 1.1, "2026-02": null, "2026-03": 1.12, "2026-04": null });

    expect(findLatestPair(observations, TODAY)).toMatchObject({ latest: { value: 1.12 }, previous: { value: 1.1 } });
  });

  it("skips a period that ends more than seven days from today", () => {
    const observations = buildObservations({ "2027-01-15": 1, "2027-01-16": 2 });

    expect(findLatestPair(observations, TODAY)?.latest.period).toBe("2027-01-15");
  });

  it("skips a forecast for a past period", () => {
    const observations = [...buildObservations({ "2025": 1 }), { period: "2026", value: 2, status: "F" }];

    expect(findLatestPair(observations, TODAY)?.latest.period).toBe("2025");
  });

  it("falls back on projections when there is nothing else", () => {
    expect(findLatestPair(buildObservations({ "2028": 1, "2029": 2 }), TODAY)?.latest.period).toBe("2029");
  });

  it("returns null when every value is null", () => {
    expect(findLatestPair(buildObservations({ "2025": null }), TODAY)).toBeNull();
  });
});

describe("isDiscontinued", () => {
  it.each([
    ["2026-12-25", false],
    ["2026-12-24", true],
    ["2026-09", false],
    ["2025-12", true],
    ["2026-Q2", false],
    ["2026-Q1", true],
    ["2025", false],
    ["2024", true],
  ])("judges a series that ends in %s: %s", (period, expected) => {
    expect(isDiscontinued(buildSeries({ [period]: 1 }), period)).toBe(expected);
  });

  it("does not flag Friday's rate on a Sunday", () => {
    const series = buildSeries({ "2027-01-08": 1 }, { fetchedAt: "2027-01-10T12:00:00Z" });

    expect(isDiscontinued(series, "2027-01-08")).toBe(false);
  });

  it("does not flag an old cached copy that was up to date when it was fetched", () => {
    const series = buildSeries({ "2026-11-02": 1 }, { fetchedAt: "2026-11-03T12:00:00Z" });

    expect(isDiscontinued(series, "2026-11-02")).toBe(false);
  });

  it("does not flag an event series whose rate has not changed for years", () => {
    expect(isDiscontinued(buildSeries({ "2019-09-18": 1 }, { isEventSeries: true }), "2019-09-18")).toBe(false);
  });
});
