import { buildExportRequest } from "../../../dev/fixtures/exportRequest";
import { buildCountrySeries, buildSeries } from "../../../dev/fixtures/series";
import { buildLatestText } from "./latestText";

const DOLLAR = buildSeries({ "2027-01-06": 1.1707, "2027-01-07": 1.1684, "2027-01-08": null });
const ITALY = buildCountrySeries("IT", { "2026-12": 1.2 });

function buildLines(seriesList, overrides = {}) {
  return buildLatestText(buildExportRequest(seriesList, overrides)).split("\n");
}

it("gives the last value with its unit, period and source", () => {
  expect(buildLines([DOLLAR])).toEqual([
    "US dollar (USD per euro): 1.1684 (7 Jan 2027)",
    "Source: Test source. Dataset: Exchange rates (EXR).",
  ]);
});

it("uses the decimal separator setting", () => {
  expect(buildLines([DOLLAR], { decimalSeparator: "comma" })[0]).toContain("1,1684");
});

it("names the country of a single series", () => {
  expect(buildLines([ITALY])[0]).toBe("Inflation · Italy (% year on year): 1.2% (Dec 2026)");
});

it("gives a provisional figure with its status, and not the forecast after it", () => {
  const observations = [
    { period: "2026-11", value: 1.2, status: "P" },
    { period: "2026-12", value: 1.5, status: "F" },
  ];

  expect(buildLines([{ ...ITALY, observations }])[0]).toContain("1.2% (Nov 2026, provisional)");
});

it("lists each series of a comparison under their shared unit", () => {
  expect(buildLines([ITALY, buildCountrySeries("MT", { "2026-12": null })]).slice(0, 3)).toEqual([
    "Inflation (% year on year)",
    "Italy: 1.2% (Dec 2026)",
    "Malta: –",
  ]);
});

it("gives each series its unit when the units differ", () => {
  expect(buildLines([DOLLAR, ITALY]).slice(1, 3)).toEqual([
    "US dollar (USD per euro): 1.1684 (7 Jan 2027)",
    "Inflation · Italy (% year on year): 1.2% (Dec 2026)",
  ]);
});

it("says that a transformed figure is the app's calculation", () => {
  expect(buildLines([DOLLAR], { transformation: "change" })[1]).toContain("Figures calculated by Eurogauge");
});
