import { geoPath } from "d3-geo";
import type { MultiPolygon } from "geojson";
import type { MapDrawing, MapShape } from "./drawing";
import { DRAWING_SIZE, PROJECTION } from "./geometry";

const buildPathData = geoPath(PROJECTION).digits(1);

// Colours change with every slider step, but each geometry is projected only once.
const pathDataByGeometry = new Map<MultiPolygon, string>();

export const VIEW_BOX = `0 0 ${DRAWING_SIZE.width} ${DRAWING_SIZE.height}`;

export function getPathData(geometry: MultiPolygon): string {
  const pathData = pathDataByGeometry.get(geometry) ?? buildPathData(geometry) ?? "";
  pathDataByGeometry.set(geometry, pathData);
  return pathData;
}

function renderShape({ geometry, fill, stroke, strokeWidth }: MapShape): string {
  return `<path fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" d="${getPathData(geometry)}"/>`;
}

/**
 * Returns an `<svg>` element with no text, for the exports. The drawing fills `height` and is cropped
 * at the sides, so `width` must be 0.72 to 1.2 times `height` for all 27 states to show.
 */
export function renderMapSvg(
  { seaColor, landShapes, overlayShapes }: MapDrawing,
  { width, height }: typeof DRAWING_SIZE,
): string {
  const viewport = `viewBox="${VIEW_BOX}" preserveAspectRatio="xMidYMid slice"`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ${viewport} stroke-linejoin="round">`,
    `<rect width="${DRAWING_SIZE.width}" height="${DRAWING_SIZE.height}" fill="${seaColor}"/>`,
    ...[...landShapes, ...overlayShapes].map(renderShape),
    "</svg>",
  ].join("");
}
