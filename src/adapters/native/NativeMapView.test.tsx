import { fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { buildCountrySeries } from "../../../dev/fixtures/series";
import { buildChoropleth } from "../../modules/map/choropleth";
import { buildMapDrawing } from "../../modules/map/drawing";
import { buildSelectionData } from "../../modules/selection/selectionData";
import { LIGHT_COLORS } from "../../theme/colors";
import { NativeMapView } from "./NativeMapView";

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Polygon: "Polygon",
  LocalTile: "LocalTile",
}));
jest.mock("expo-constants", () => ({ expoConfig: { extra: { hasGoogleMapsApiKey: true } } }));

const COUNTRY_CODES = ["EE", "MT", "DE", "FR", "IT"];
const DATA = buildSelectionData(
  COUNTRY_CODES.map((code, index) => buildCountrySeries(code, { 2024: -index, 2025: index })),
  { range: "Max", transformation: "level" },
  "2027-01-08",
);

function buildMapView({ period = null, selectedCountryCode = null, onSelectCountry = () => {} } = {}) {
  const drawing = buildMapDrawing(buildChoropleth(DATA, period), LIGHT_COLORS, selectedCountryCode);
  return <NativeMapView drawing={drawing} height={380} onSelectCountry={onSelectCountry} />;
}

function getPolygons(shapeId) {
  return screen.getAllByTestId(`map-shape-${shapeId}`);
}

function listFillColors(shapeIds) {
  return shapeIds.flatMap((shapeId) => [...new Set(getPolygons(shapeId).map(({ props }) => props.fillColor))]);
}

afterEach(() => jest.restoreAllMocks());

it("draws polygons for all 27 states", () => {
  render(buildMapView());

  expect(new Set(screen.getAllByTestId(/^map-shape-[A-Z]{2}$/).map(({ props }) => props.testID)).size).toBe(27);
});

it("passes vertices as latitude and longitude", () => {
  render(buildMapView());

  expect(getPolygons("MT")[0].props.coordinates[0]).toEqual({
    latitude: expect.closeTo(35.9, 0),
    longitude: expect.closeTo(14.4, 0),
  });
});

it("fills every polygon of a country with the colour of its class", () => {
  render(buildMapView());

  expect(listFillColors(COUNTRY_CODES)).toEqual(["#FFE3C2", "#FFB978", "#F98A24", "#CC5A00", "#853500"]);
});

it("fills a country without a value, and its marker, with grey", () => {
  render(buildMapView());

  expect(listFillColors(["LU", "LU-marker"])).toEqual(["#B4B8BE", "#B4B8BE"]);
});

it("outlines the selected country", () => {
  render(buildMapView({ selectedCountryCode: "IT" }));

  expect(getPolygons("IT-selection")[0].props).toMatchObject({ strokeColor: "#0F1419", fillColor: "#853500" });
});

it("mounts the markers again when the land is recoloured, so that they stay in front", () => {
  render(buildMapView());
  const [marker] = getPolygons("LU-marker");
  const [country] = getPolygons("FR");

  screen.rerender(buildMapView({ period: "2024" }));

  expect([getPolygons("LU-marker").includes(marker), getPolygons("FR").includes(country)]).toEqual([false, true]);
});

it.each([
  ["Rome", { latitude: 41.9, longitude: 12.6 }, "IT"],
  ["the sea beside Malta", { latitude: 35.2, longitude: 16 }, "MT"],
  ["the open sea", { latitude: 47, longitude: -17 }, null],
])("reports a tap on %s once", (_, coordinate, expectedCode) => {
  const onSelectCountry = jest.fn();
  render(buildMapView({ onSelectCountry }));

  fireEvent.press(screen.getByTestId("native-map"), { nativeEvent: { coordinate } });

  expect(onSelectCountry.mock.calls).toEqual([[expectedCode]]);
});

it("leaves drags to the page", () => {
  render(buildMapView());

  expect(screen.getByTestId("native-map").props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

it("replaces the base map with an empty tile layer on iOS", () => {
  render(buildMapView());

  expect(screen.getByTestId("native-map").children[0].type).toBe("LocalTile");
});

describe("on Android", () => {
  beforeEach(() => void jest.replaceProperty(Platform, "OS", "android"));

  it("turns the base map off", () => {
    render(buildMapView());

    expect(screen.getByTestId("native-map")).toHaveProp("mapType", "none");
  });

  it("draws SVG paths if the build has no Maps key", () => {
    jest.replaceProperty(Constants.expoConfig.extra, "hasGoogleMapsApiKey", false);

    render(buildMapView());

    expect(screen.queryByTestId("native-map")).toBeNull();
    expect(getPolygons("IT").map(({ type }) => type)).toEqual(["RNSVGPath"]);
  });
});
