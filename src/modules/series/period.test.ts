import { addToDate, parsePeriod } from "./period";

it.each([
  ["2025", "A", "2025-01-01", "2025-12-31"],
  ["2024-S2", "H", "2024-07-01", "2024-12-31"],
  ["2026-Q2", "Q", "2026-04-01", "2026-06-30"],
  ["2024-02", "M", "2024-02-01", "2024-02-29"],
  ["2026-W01", "W", "2025-12-29", "2026-01-04"],
  ["2026-W53", "W", "2026-12-28", "2027-01-03"],
  ["2027-01-07", "D", "2027-01-07", "2027-01-07"],
])("parses the period %s", (period, frequency, start, end) => {
  expect(parsePeriod(period)).toEqual({ frequency, start, end });
});

it("adds calendar days across a daylight saving change", () => {
  expect(addToDate("2026-03-01", { days: 40 })).toBe("2026-04-10");
});
