import { buildCountrySeries, buildLatestSeries, buildSeries } from "../../../dev/fixtures/series";
import { listAddedOptions, listBasketSections, listCountrySections } from "./compareOptions";

const buildUnemploymentSeries = (areaCode: string, period: string) =>
  buildCountrySeries(areaCode, { [period]: 6.3 }, { key: `LFSI.M.${areaCode}.S.UNEHRT.TOTAL0.15_74.T` });

const LATEST_SERIES = [buildUnemploymentSeries("I10", "2026-10"), buildUnemploymentSeries("I9", "2026-11")].map(
  buildLatestSeries,
);

it("offers a basket item's alternate key when that has the later period", () => {
  const options = listBasketSections(LATEST_SERIES).flatMap((section) => section.options);

  expect(options.find(({ label }) => label === "Unemployment rate")?.key).toBe("LFSI.M.I9.S.UNEHRT.TOTAL0.15_74.T");
});

it("offers the euro area key with the later period beside a country's series", () => {
  const [section] = listCountrySections([buildUnemploymentSeries("DE", "2026-11")], LATEST_SERIES);

  expect(section?.options[0]).toMatchObject({ label: "Euro area", key: "LFSI.M.I9.S.UNEHRT.TOTAL0.15_74.T" });
});

it("lists 28 areas once for each indicator that has country series", () => {
  const seriesList = [
    buildSeries({}),
    buildCountrySeries("DE", {}),
    buildCountrySeries("U2", {}),
    buildUnemploymentSeries("DE", "2026-11"),
  ];

  expect(listCountrySections(seriesList, []).map(({ title, options }) => [title, options.length])).toEqual([
    ["Inflation", 28],
    ["Unemployment rate", 28],
  ]);
});

it("lists a key that has no series among the added options", () => {
  const options = listAddedOptions(["EXR.D.USD.EUR.SP00.A", "EXR.D.XXX.EUR.SP00.A"], [buildSeries({})]);

  expect(options.map(({ label }) => label)).toEqual(["US dollar", "EXR.D.XXX.EUR.SP00.A"]);
});
