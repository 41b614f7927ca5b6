import { buildExportRequest } from "../../../dev/fixtures/exportRequest";
import { buildSeries } from "../../../dev/fixtures/series";
import { countValues, describeFetchTime, describePeriods } from "./captions";

afterEach(() => jest.restoreAllMocks());

it("counts zeros but not nulls as values", () => {
  const { data } = buildExportRequest([buildSeries({ 2024: 0, 2025: null, 2026: 1 })]);

  expect(countValues(data)).toBe(2);
});

it("names the periods that have values, not the bounds of a wider range", () => {
  const series = buildSeries({ "2026-Q1": 1, "2026-Q2": 2, "2026-Q3": null });
  const { data } = buildExportRequest([series], { range: { start: "2000-01-01", end: "2030-01-01" } });

  expect(describePeriods(data)).toBe("Q1 2026 – Q2 2026");
});

it("names the days on which an event series was in force, not the days of its changes", () => {
  const series = buildSeries({ "2019-09-18": -0.5, "2026-09-16": 2.5 }, { isEventSeries: true });

  expect(describePeriods(buildExportRequest([series], { range: "1Y" }).data)).toBe("9 Jan 2026 – 8 Jan 2027");
});

it.each([
  [0, "UTC"],
  [-60, "UTC+01:00"],
  [210, "UTC-03:30"],
])("ends the fetch time at a time zone offset of %i minutes with %s", (offsetMinutes, expected) => {
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(offsetMinutes);

  const text = describeFetchTime({ sourceName: "Test source", fetchedAt: "2027-01-08T09:41:00" });

  expect(text).toBe(`Fetched 8 Jan 2027, 09:41 ${expected}`);
});
