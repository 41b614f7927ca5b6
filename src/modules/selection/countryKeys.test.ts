import { buildCountrySeries, buildLatestSeries, buildSeries } from "../../../dev/fixtures/series";
import { findEuCountry } from "../series/countries";
import { getByCountryKeys, getCountryKey } from "./countryKeys";

const EU_CODES = "AT+BE+BG+CY+CZ+DE+DK+EE+ES+FI+FR+GR+HR+HU+IE+IT+LT+LU+LV+MT+NL+PL+PT+RO+SE+SI+SK";

it("builds one pattern for the countries and the euro area", () => {
  const series = buildCountrySeries("U2", {}, { key: "ICP.M.U2.N.000000.4.ANR" });

  expect(getByCountryKeys(series, [])).toEqual([`ICP.M.${EU_CODES}+U2.N.000000.4.ANR`]);
});

it("uses the basket's country pattern and the euro area's own key for a basket series", () => {
  const key = "MNA.Q.Y.I10.W2.S1.S1.B.B1GQ._Z._Z._Z.EUR.LR.GY";

  expect(getByCountryKeys(buildCountrySeries("I10", {}, { key }), [])).toEqual([
    `MNA.Q.Y.${EU_CODES}.W2.S1.S1.B.B1GQ._Z._Z._Z.XDC.LR.GY`,
    key,
  ]);
});

it("gives a country's series the composition of the euro area with the later period", () => {
  const buildUnemployment = (areaCode, period) =>
    buildCountrySeries(areaCode, { [period]: 6 }, { key: `LFSI.M.${areaCode}.S.UNEHRT.TOTAL0.15_74.T` });
  const latestSeries = [buildUnemployment("I10", "2026-10"), buildUnemployment("I9", "2026-11")].map(buildLatestSeries);

  const [, euroAreaKey] = getByCountryKeys(buildUnemployment("IT", "2026-11"), latestSeries);

  expect(euroAreaKey).toBe("LFSI.M.I9.S.UNEHRT.TOTAL0.15_74.T");
});

it("has no country keys for a policy rate", () => {
  const series = buildCountrySeries("U2", {}, { key: "FM.B.U2.EUR.4F.KR.DFR.LEV", isPolicyRate: true });

  expect(getByCountryKeys(series, [])).toBeNull();
});

it("has no country keys for a basket series without a country pattern", () => {
  expect(getByCountryKeys(buildCountrySeries("U2", {}, { key: "BSI.M.U2.Y.V.M30.X.I.U2.2300.Z01.A" }), [])).toBeNull();
});

it("has no country keys for a series without an area", () => {
  expect(getByCountryKeys(buildSeries({}, { key: "EXR.M.NOK.EUR.SP00.A" }), [])).toBeNull();
});

it("replaces the reference area only, when its code occurs twice", () => {
  const series = buildCountrySeries("U2", {}, { key: "BSI.M.U2.N.A.A22.A.I.U2.2250.Z01.A" });

  expect(getCountryKey(series, findEuCountry("IT"))).toBe("BSI.M.IT.N.A.A22.A.I.U2.2250.Z01.A");
});
