import { EU_COUNTRIES } from "../series/countries";
import { EU_BOUNDS } from "./bounds";
import { COUNTRY_REGIONS } from "./geometry";
import { findCountryCode } from "./hitTest";

it("has polygons for each of the 27 states", () => {
  const drawnCodes = COUNTRY_REGIONS.filter(({ geometry }) => geometry.coordinates.length > 0).map(({ id }) => id);

  expect(drawnCodes).toEqual(EU_COUNTRIES.map(({ code }) => code));
});

it("has no part of a state outside the view", () => {
  const { west, south, east, north } = EU_BOUNDS;
  const vertices = COUNTRY_REGIONS.flatMap(({ geometry }) => geometry.coordinates.flat(2));

  expect(vertices.filter(([x, y]) => x < west || x > east || y < south || y > north)).toEqual([]);
});

it.each([
  ["Berlin", [13.4, 52.5], "DE"],
  ["Corsica", [9.1, 42.1], "FR"],
  ["northern Cyprus", [33.7, 35.28], "CY"],
  ["Åland", [20, 60.25], "FI"],
  ["San Marino, which is too small to draw", [12.46, 43.94], "IT"],
  ["Trier, under Luxembourg's marker", [6.8, 49.75], "LU"],
  ["Brussels, beside that marker", [4.35, 50.85], "BE"],
  ["the sea 18 points east of Malta", [17.5, 35.5], "MT"],
  ["Bern", [7.45, 46.95], null],
  ["Crimea", [34.1, 45], null],
  ["the open Atlantic", [-17, 47], null],
])("resolves a tap on %s at %j to %s", (_, coordinates, expectedCode) => {
  expect(findCountryCode(coordinates)).toBe(expectedCode);
});
