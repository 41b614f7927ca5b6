import { buildCountrySeries, buildSeries } from "../../../dev/fixtures/series";
import { getMapUnavailableReason } from "./availability";

function buildSeriesList(...areaCodes) {
  return areaCodes.map((areaCode) => buildCountrySeries(areaCode, {}));
}

/** Each partial key is an area code and a code of `dimension`, such as "HU.HUF". */
function buildVariants(dimension, ...partialKeys) {
  return partialKeys.map((partialKey) => {
    const [areaCode, code] = partialKey.split(".");
    const series = buildCountrySeries(areaCode, {});
    return { ...series, dimensions: [...series.dimensions, { isGeography: false, ...dimension, code, label: code }] };
  });
}

const CURRENCY = { id: "CURRENCY_TRANS", name: "Currency" };
const COUNTERPART_AREA = { id: "COUNT_AREA", name: "Counterpart area", isGeography: true };
const ITEM = { id: "ICP_ITEM", name: "Item" };

it.each([
  ["two EU countries", buildSeriesList("DE", "FR")],
  ["alpha-3 country codes", buildSeriesList("DEU", "FRA")],
  ["countries beside an aggregate and an exchange rate", [buildSeries({}), ...buildSeriesList("U2", "DE", "FR")]],
  ["a currency that goes with each country", buildVariants(CURRENCY, "DE.EUR", "HU.HUF")],
  ["countries in the counterpart area", buildVariants(COUNTERPART_AREA, "DE.FR", "DE.IT")],
])("accepts %s", (_, seriesList) => {
  expect(getMapUnavailableReason(seriesList)).toBeNull();
});

it.each([
  ["a series with no geography", [buildSeries({})], "at least two EU countries"],
  ["one EU country among other areas", buildSeriesList("DE", "U2", "US"), "at least two EU countries"],
  ["two series for one country", buildSeriesList("DE", "DE", "FR"), "several series for the same country"],
  [
    "two datasets",
    [...buildSeriesList("DE"), buildCountrySeries("FR", {}, { datasetId: "ICP" })],
    "different datasets",
  ],
  ["two units", [...buildSeriesList("DE"), buildCountrySeries("FR", {}, { unit: "Index" })], "different units"],
  [
    "amounts in domestic currency",
    ["DE", "HU"].map((areaCode) => buildCountrySeries(areaCode, {}, { currency: "XDC" })),
    "own currency",
  ],
  ["another varying dimension", buildVariants(ITEM, "DE.FOOD00", "FR.NRGY00"), "differ in “Item”"],
  ["a foreign currency", buildVariants(CURRENCY, "DE.EUR", "FR.USD"), "differ in “Currency”"],
  ["the euro in a country with its own currency", buildVariants(CURRENCY, "PL.EUR", "HU.HUF"), "differ in “Currency”"],
  [
    "two varying geography dimensions",
    buildVariants(COUNTERPART_AREA, "DE.IT", "FR.ES"),
    "differ in “Counterpart area”",
  ],
])("rejects %s", (_, seriesList, expectedReason) => {
  expect(getMapUnavailableReason(seriesList)).toContain(expectedReason);
});
