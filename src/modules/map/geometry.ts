import { geoCentroid, geoCircle, geoMercator } from "d3-geo";
import type { MultiPolygon } from "geojson";
import { EU_BOUNDS } from "./bounds";
import boundariesGeoJson from "./generated/boundaries.json";

/** A longitude and a latitude, in degrees. */
export type Coordinates = [longitude: number, latitude: number];

export interface Region {
  /** For a country and for its marker, the ISO alpha-2 code. */
  id: string;
  /** Its polygons have no holes. */
  geometry: MultiPolygon;
}

/** The size of the drawing. One unit is about one point on a phone, which crops the sides. */
export const DRAWING_SIZE = { width: 456, height: 380 };

const MARKER_COUNTRY_CODES = ["LU", "MT"];
const MARKER_RADIUS = 5;

/** Mercator, which the native maps use, so that an export looks like the screen. */
export const PROJECTION = geoMercator()
  .precision(0)
  .fitSize([DRAWING_SIZE.width, DRAWING_SIZE.height], {
    type: "MultiPoint",
    coordinates: [
      [EU_BOUNDS.west, EU_BOUNDS.south],
      [EU_BOUNDS.east, EU_BOUNDS.north],
    ],
  });

/** Returns the length in the drawing of an arc of one radian at `latitude`. */
export function getDrawingScale(latitude: number): number {
  return PROJECTION.scale() / Math.cos((latitude * Math.PI) / 180);
}

function buildMarker({ id, geometry }: Region): Region {
  const center = geoCentroid(geometry);
  const radiusDegrees = ((MARKER_RADIUS / getDrawingScale(center[1])) * 180) / Math.PI;
  const { coordinates } = geoCircle().center(center).radius(radiusDegrees).precision(15)();
  return { id, geometry: { type: "MultiPolygon", coordinates: [coordinates] } };
}

export const [OTHER_LAND, ...COUNTRY_REGIONS] = JSON.parse(boundariesGeoJson).features as [Region, ...Region[]];

/** Discs for the countries that are too small to see or tap. */
export const MARKER_REGIONS = COUNTRY_REGIONS.filter(({ id }) => MARKER_COUNTRY_CODES.includes(id)).map(buildMarker);
