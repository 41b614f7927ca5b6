import { buildSeries } from "../../../dev/fixtures/series";
import { isOptionAdded, toggleOption } from "./comparison";

function buildComparison(seriesKeys: string[], loadedKeys = seriesKeys) {
  return { seriesKeys, seriesList: loadedKeys.map((key) => buildSeries({}, { key })) };
}

it("appends the key of an option that is not added", () => {
  expect(toggleOption(buildComparison(["DS.DE"]), { key: "DS.FR" })).toEqual({ seriesKeys: ["DS.DE", "DS.FR"] });
});

it("removes a member of a key pattern", () => {
  const comparison = buildComparison(["DS.DE+FR+IT"], ["DS.DE", "DS.FR", "DS.IT"]);

  expect(toggleOption(comparison, { key: "DS.FR" })).toEqual({ seriesKeys: ["DS.DE+IT"] });
});

it("removes the series that an option's key pattern matches", () => {
  const comparison = buildComparison(["DS.DE.EUR", "DS.PL.PLN"]);

  expect(toggleOption(comparison, { key: "DS.PL.EUR+PLN" })).toEqual({ seriesKeys: ["DS.DE.EUR"] });
});

it("removes a key pattern that has not loaded", () => {
  const comparison = buildComparison(["DS.DE.EUR", "DS.PL.EUR+PLN"], ["DS.DE.EUR"]);

  expect(toggleOption(comparison, { key: "DS.PL.EUR+PLN" })).toEqual({ seriesKeys: ["DS.DE.EUR"] });
});

it("counts an option as added when an equivalent key is", () => {
  expect(isOptionAdded(buildComparison(["DS.I9"]), { key: "DS.I10", equivalentKeys: ["DS.I9"] })).toBe(true);
});

it("refuses to remove the only loaded series", () => {
  const comparison = buildComparison(["DS.DE", "DS.FR"], ["DS.DE"]);

  expect(toggleOption(comparison, { key: "DS.DE" })).toEqual({ refusal: "last_series" });
});

it("refuses a 21st key", () => {
  const comparison = buildComparison(Array.from({ length: 20 }, (_, index) => `DS.${index}`));

  expect(toggleOption(comparison, { key: "DS.DE" })).toEqual({ refusal: "limit_reached" });
});
