import { least, min } from "d3-array";
import { geoContains, geoDistance } from "d3-geo";
import {
  COUNTRY_REGIONS,
  getDrawingScale,
  MARKER_REGIONS,
  OTHER_LAND,
  type Coordinates,
  type Region,
} from "./geometry";

// In drawing units. A wider margin around Luxembourg's marker would cover the centre of Belgium.
const MARKER_HIT_SLOP = 3;
// Gives every island, Malta included, a target of at least 44 points unless another coast is nearer.
const COAST_HIT_SLOP = 22;

function findNearestRegion(regions: Region[], coordinates: Coordinates, hitSlop: number): Region | undefined {
  const distances = regions.map((region) => {
    const vertices = region.geometry.coordinates.flat(2) as Coordinates[];
    return { region, radians: min(vertices, (vertex) => geoDistance(vertex, coordinates)) ?? Infinity };
  });
  const nearest = least(distances, ({ radians }) => radians);
  return nearest && nearest.radians * getDrawingScale(coordinates[1]) <= hitSlop ? nearest.region : undefined;
}

/** Returns the code of the EU country that a tap at `coordinates` means, or null for other land and the open sea. */
export function findCountryCode(coordinates: Coordinates): string | null {
  const isHit = ({ geometry }: Region): boolean => geoContains(geometry, coordinates);
  const region =
    MARKER_REGIONS.find(isHit) ??
    findNearestRegion(MARKER_REGIONS, coordinates, MARKER_HIT_SLOP) ??
    COUNTRY_REGIONS.find(isHit);
  if (region) return region.id;
  if (isHit(OTHER_LAND)) return null;
  return findNearestRegion([...MARKER_REGIONS, ...COUNTRY_REGIONS], coordinates, COAST_HIT_SLOP)?.id ?? null;
}
