import { TODAY } from "../../../dev/fixtures/chart";
import { buildObservations } from "../../../dev/fixtures/series";
import { findExtremes } from "./extremes";

it.each([
  ["skips nulls", { 2023: 2, 2024: null, 2025: 3 }, "2023", "2025"],
  ["takes the first of equal values", { 2022: -1, 2023: 4, 2024: -1, 2025: 4 }, "2022", "2023"],
  ["skips projections", { 2025: 1, 2026: 2, 2027: 9 }, "2025", "2026"],
  ["uses projections when there is nothing else", { 2027: 9, 2028: 8 }, "2028", "2027"],
])("%s", (_name, valueByPeriod, lowPeriod, highPeriod) => {
  const extremes = findExtremes(buildObservations(valueByPeriod), TODAY);

  expect(extremes).toMatchObject({ low: { period: lowPeriod }, high: { period: highPeriod } });
});

it("returns null when there is no value", () => {
  expect(findExtremes(buildObservations({ 2025: null }), TODAY)).toBeNull();
});
