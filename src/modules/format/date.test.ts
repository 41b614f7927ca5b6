import { formatPeriod, formatShortTimestamp } from "./date";

it.each([
  ["2025", "2025"],
  ["2024-S2", "H2 2024"],
  ["2026-Q2", "Q2 2026"],
  ["2026-12", "Dec 2026"],
  ["2026-W01", "Week 1, 2026"],
  ["2027-01-07", "7 Jan 2027"],
])("formats the period %s as %s", (period, expected) => {
  expect(formatPeriod(period)).toBe(expected);
});

it("shortens a timestamp of today to its time", () => {
  expect(formatShortTimestamp("2027-01-08T09:41:00", "2027-01-08")).toBe("09:41");
});

it("shortens an earlier timestamp to its date", () => {
  expect(formatShortTimestamp("2027-01-07T23:59:00", "2027-01-08")).toBe("7 Jan 2027");
});
