import { buildCountrySeries, buildSeries } from "../../../dev/fixtures/series";
import { findEuCountry } from "../series/countries";
import { getByCountryKeys, getCountryKey } from "./countryKeys";

const EU_CODES = "AT+BE+BG+CY+CZ+DE+DK+EE+ES+FI+FR+GR+HR+HU+IE+IT+LT+LU+LV+MT+NL+PL+PT+RO+SE+SI+SK";

it("builds one pattern for the countries and the euro area", () => {
  expect(getByCountryKeys(buildCountrySeries("DE", {}))).toEqual([`HICP.M.${EU_CODES}+U2.N.000000.4D0.ANR`]);
});

it("keeps the euro area's own key when it differs in more than the area", () => {
  const key = "MNA.Q.Y.I10.W2.S1.S1.B.B1GQ._Z._Z._Z.EUR.LR.GY";

  expect(getByCountryKeys(buildCountrySeries("I10", {}, { key }))).toEqual([
    `MNA.Q.Y.${EU_CODES}.W2.S1.S1.B.B1GQ._Z._Z._Z.XDC.LR.GY`,
    key,
  ]);
});

it("has no country keys for a basket series without a country pattern", () => {
  expect(getByCountryKeys(buildCountrySeries("U2", {}, { key: "BSI.M.U2.Y.V.M30.X.I.U2.2300.Z01.A" }))).toBeNull();
});

it("has no country keys for a series without an area", () => {
  expect(getByCountryKeys(buildSeries({}, { key: "EXR.M.NOK.EUR.SP00.A" }))).toBeNull();
});

it("replaces the reference area only, when its code occurs twice", () => {
  const series = buildCountrySeries("U2", {}, { key: "BSI.M.U2.N.A.A22.A.I.U2.2250.Z01.A" });

  expect(getCountryKey(series, findEuCountry("IT"))).toBe("BSI.M.IT.N.A.A22.A.I.U2.2250.Z01.A");
});
