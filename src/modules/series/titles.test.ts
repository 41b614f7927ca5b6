import { buildCountrySeries, buildSeries } from "../../../dev/fixtures/series";
import { getDistinguishingLabels, getIndicatorTitle, getSelectionTitle } from "./titles";

const germany = buildCountrySeries("DE", {});
const france = buildCountrySeries("FR", {});
const frenchCore = buildCountrySeries("FR", {}, { key: "HICP.M.FR.N.XEF000.4D0.ANR" });

function buildVariant(key, label) {
  return buildSeries({}, { key, dimensions: [{ id: "FREQ", name: "Frequency", code: "", label, isGeography: false }] });
}

it("gives a country variant its basket's short title", () => {
  expect(getIndicatorTitle(frenchCore)).toBe("Core inflation");
});

it("labels countries of one indicator by country", () => {
  expect(getDistinguishingLabels([germany, france])).toEqual(["Germany", "France"]);
});

it("labels by indicator and country when both differ", () => {
  expect(getDistinguishingLabels([germany, frenchCore])).toEqual(["Inflation · Germany", "Core inflation · France"]);
});

it("labels series of one title by the dimension that differs", () => {
  expect(getDistinguishingLabels([buildVariant("X.M", "Monthly"), buildVariant("X.A", "Annual")])).toEqual([
    "Monthly",
    "Annual",
  ]);
});

it("names a dimension that differs between countries", () => {
  const seriesList = [
    { ...buildVariant("X.M.DE", "Monthly"), area: germany.area },
    { ...buildVariant("X.A.FR", "Annual"), area: france.area },
  ];

  expect(getDistinguishingLabels(seriesList)).toEqual(["Germany · Monthly", "France · Annual"]);
});

it("labels by key when nothing else differs", () => {
  expect(getDistinguishingLabels([buildVariant("X.D", "Daily"), buildVariant("X.B", "Daily")])).toEqual(["X.D", "X.B"]);
});

it("names both indicators in the title of a pair", () => {
  expect(getSelectionTitle([germany, france, frenchCore])).toBe("Inflation and Core inflation");
});
