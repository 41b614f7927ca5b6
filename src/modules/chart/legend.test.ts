import { buildChartData } from "../../../dev/fixtures/chart";
import { buildCountrySeries, buildSeries } from "../../../dev/fixtures/series";
import { buildLatestReadout, buildLegendEntries } from "./legend";

const GERMANY = buildCountrySeries("DE", { "2026-Q1": 1, "2026-Q2": 2 });
const FRANCE = buildCountrySeries("FR", { "2026-Q1": 3, "2026-Q2": null });

function buildEntries(...seriesList) {
  const data = buildChartData(seriesList);
  return buildLegendEntries(data, buildLatestReadout(data));
}

it("gives a series its own period when its latest value is older than the newest", () => {
  expect(buildEntries(GERMANY, FRANCE)).toMatchObject([
    { observation: { value: 2 }, ownPeriod: null },
    { observation: { value: 3 }, ownPeriod: "Q1 2026" },
  ]);
});

it("omits a unit that all series share", () => {
  expect(buildEntries(GERMANY, FRANCE).map(({ ownUnit }) => ownUnit)).toEqual([null, null]);
});

it("gives each series its unit, without the multiplier, when units differ", () => {
  const moneyStock = buildSeries({ "2026-Q2": 5 }, { unit: "EUR million", baseUnit: "EUR", unitMultiplier: 6 });

  expect(buildEntries(GERMANY, moneyStock).map(({ ownUnit }) => ownUnit)).toEqual(["% year on year", "EUR"]);
});

it("dates the value of an event series from the day of its change", () => {
  const depositRate = buildSeries({ "2025-06-11": 2 }, { isEventSeries: true });

  expect(buildEntries(GERMANY, depositRate)[1].ownPeriod).toBe("from 11 Jun 2025");
});

it("gives a rate that has ended its last day", () => {
  const bidRate = buildSeries({ "2008-07-09": 4.25, "2008-10-15": null }, { isEventSeries: true });

  expect(buildEntries(GERMANY, bidRate)[1].ownPeriod).toBe("9 Jul 2008 – 14 Oct 2008");
});
