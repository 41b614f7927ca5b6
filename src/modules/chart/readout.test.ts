import { range } from "d3-array";
import { buildChartData } from "../../../dev/fixtures/chart";
import { buildCountrySeries, buildSeries } from "../../../dev/fixtures/series";
import { fromEpochDay, toEpochDay } from "./days";
import { buildReadout } from "./readout";

function readValues(seriesList, date) {
  const { period, observations } = buildReadout(buildChartData(seriesList), toEpochDay(date));
  return [period, ...observations.map((observation) => observation && observation.value)];
}

it("names the shortest period, and reads the longer ones that contain it", () => {
  const seriesList = [buildCountrySeries("DE", { 2022: 1, 2023: 2 }), buildCountrySeries("FR", { "2023-01": 3 })];

  expect(readValues(seriesList, "2023-01-16")).toEqual(["2023-01", 2, 3]);
});

it("has no observation for a series that ended earlier or starts later", () => {
  const seriesList = [
    buildCountrySeries("DE", { "2023-01": 1 }),
    buildCountrySeries("FR", { "2023-02": 2 }),
    buildCountrySeries("IT", { "2023-03": 3 }),
  ];

  expect(readValues(seriesList, "2023-02-16")).toEqual(["2023-02", null, 2, null]);
});

it("reads Friday's value of a business-daily series on a Sunday", () => {
  const seriesList = [
    buildSeries({ "2026-12-18": 1.1, "2026-12-21": 1.2 }),
    buildCountrySeries("U2", { "2026-12-20": 2 }),
  ];

  expect(readValues(seriesList, "2026-12-20")).toEqual(["2026-12-20", 1.1, 2]);
});

it.each([
  ["2000-06-27", 4.25],
  ["2004-01-01", null],
  ["2027-01-08", 3.75],
  ["2027-01-09", null],
])("reads the fixed rate in force on %s as %s", (date, expectedValue) => {
  const overrides = { key: "FM.B.U2.EUR.4F.KR.MRR_FR.LEV", isEventSeries: true };
  const series = buildSeries({ "2000-06-09": 4.25, "2008-10-15": 3.75 }, overrides);

  expect(readValues([series], date)).toEqual([date, expectedValue]);
});

it("reads fewer than 20 of 16,384 observations", () => {
  const data = buildChartData([buildSeries(Object.fromEntries(range(16_384).map((day) => [fromEpochDay(day), day])))]);
  const readProperty = jest.fn(Reflect.get);
  data.seriesList[0].observations = new Proxy(data.seriesList[0].observations, { get: readProperty });

  expect(buildReadout(data, 9_000).observations[0].value).toBe(9_000);
  expect(readProperty.mock.calls.length).toBeLessThan(20);
});
