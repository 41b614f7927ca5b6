import { removeSeriesKey } from "./seriesKeys";

const SERIES_LIST = ["X.CZ.CZK", "X.DE.EUR", "X.FR.EUR"].map((key) => ({ key }));

it("removes a series key", () => {
  expect(removeSeriesKey(["X.DE.EUR", "X.FR.EUR"], "X.DE.EUR", SERIES_LIST)).toEqual(["X.FR.EUR"]);
});

it("removes a country from a key pattern, which stays one key", () => {
  expect(removeSeriesKey(["X.CZ+DE+FR.CZK+EUR"], "X.DE.EUR", SERIES_LIST)).toEqual(["X.CZ+FR.CZK+EUR"]);
});

it("keeps another series of the same country", () => {
  const seriesList = [...SERIES_LIST, { key: "X.CZ.EUR" }];

  expect(removeSeriesKey(["X.CZ+DE.CZK+EUR"], "X.CZ.EUR", seriesList)).toEqual(["X.DE.CZK+EUR", "X.CZ.CZK"]);
});
