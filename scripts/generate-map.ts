import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { geoArea, geoCentroid, geoEquirectangular, geoStream } from "d3-geo";
import type { Feature, MultiPolygon, Position } from "geojson";
import { merge } from "topojson-client";
import type * as TopoJson from "topojson-specification";
import { EU_BOUNDS, LAND_BOUNDS } from "../src/modules/map/bounds";
import { EU_COUNTRIES, type Country } from "../src/modules/series/countries";
import { ROOT_DIRECTORY } from "./support/environment";
import { runScript } from "./support/processes";

type Territory = (TopoJson.Polygon | TopoJson.MultiPolygon) & { properties: { name: string } };
type Atlas = TopoJson.Topology<{ countries: { type: "GeometryCollection"; geometries: Territory[] } }>;
type Ring = Position[];

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, "src/modules/map/generated/boundaries.json");

/** Parts of member states that Natural Earth lists as territories of their own. */
const SEPARATE_TERRITORY_NAMES: Record<string, string[]> = { CY: ["N. Cyprus"], FI: ["Åland"] };

const EARTH_RADIUS_KM = 6371;
// A smaller island is under one point wide on a phone, yet costs a native view. Malta has about 250 km².
const MIN_ISLAND_AREA_KM2 = 150;
// About 1 km, or a tenth of a point on a phone.
const COORDINATE_DECIMALS = 2;

function findTerritories(atlas: Atlas, country: Country): Territory[] {
  return [country.name, ...(SEPARATE_TERRITORY_NAMES[country.code] ?? [])].map((name) => {
    const territory = atlas.objects.countries.geometries.find(({ properties }) => properties.name === name);
    if (!territory) throw new Error(`world-atlas has no geometry with name "${name}"`);
    return territory;
  });
}

/** Returns the closed rings of the part of `geometry` inside LAND_BOUNDS. */
function clipToLandBounds(geometry: MultiPolygon): Ring[] {
  // At this scale, x is the longitude and y is the negated latitude.
  const projection = geoEquirectangular()
    .scale(180 / Math.PI)
    .translate([0, 0])
    .precision(0)
    .clipExtent([
      [LAND_BOUNDS.west, -LAND_BOUNDS.north],
      [LAND_BOUNDS.east, -LAND_BOUNDS.south],
    ]);
  const rings: Ring[] = [];
  const ringCollector = {
    lineStart: () => rings.push([]),
    point: (x: number, y: number) =>
      rings.at(-1)?.push([x, -y].map((value) => Number(value.toFixed(COORDINATE_DECIMALS)))),
    lineEnd: () => {},
    polygonStart: () => {},
    polygonEnd: () => {},
  };
  geoStream(geometry, projection.stream(ringCollector));
  return rings.map((ring) => [...ring, ...ring.slice(0, 1)]);
}

/** Rejects islets, and holes such as San Marino: Apple Maps draws a hole only if its props arrive in one order. */
function isVisibleLand(ring: Ring): boolean {
  const steradians = geoArea({ type: "Polygon", coordinates: [ring] });
  // A hole winds the other way, so on its own it encloses the rest of the sphere.
  const isHole = steradians > 2 * Math.PI;
  return !isHole && steradians * EARTH_RADIUS_KM ** 2 >= MIN_ISLAND_AREA_KM2;
}

function isOverseas(ring: Ring): boolean {
  const [longitude, latitude] = geoCentroid({ type: "Polygon", coordinates: [ring] });
  return longitude < EU_BOUNDS.west || latitude < EU_BOUNDS.south;
}

function mergeTerritories(atlas: Atlas, territories: Territory[]): Ring[] {
  return clipToLandBounds(merge(atlas, territories)).filter(isVisibleLand);
}

/** The rings stay clockwise, as d3-geo requires. */
function buildFeature(id: string, rings: Ring[]): Feature<MultiPolygon> {
  const coordinates = rings.map((ring) => [ring]);
  return { type: "Feature", id, properties: null, geometry: { type: "MultiPolygon", coordinates } };
}

function buildFeatures(atlas: Atlas): Feature<MultiPolygon>[] {
  const countryFeatures = EU_COUNTRIES.map((country) => {
    const rings = mergeTerritories(atlas, findTerritories(atlas, country)).filter((ring) => !isOverseas(ring));
    return buildFeature(country.code, rings);
  });
  // One merged shape draws no disputed border: Natural Earth puts Crimea inside Russia.
  const euTerritories = EU_COUNTRIES.flatMap((country) => findTerritories(atlas, country));
  const otherTerritories = atlas.objects.countries.geometries.filter((territory) => !euTerritories.includes(territory));
  return [buildFeature("otherLand", mergeTerritories(atlas, otherTerritories)), ...countryFeatures];
}

runScript(async () => {
  const atlas: Atlas = JSON.parse(await readFile(require.resolve("world-atlas/countries-50m.json"), "utf8"));
  const geoJson = JSON.stringify({ type: "FeatureCollection", features: buildFeatures(atlas) });
  // The file holds one string, because Hermes compiles nested array literals to twice the size of their text.
  await writeFile(OUTPUT_PATH, `${JSON.stringify(geoJson)}\n`);
  console.log(`Wrote ${OUTPUT_PATH}`);
});
