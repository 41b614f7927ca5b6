import { geoPath } from "d3-geo";
import type { MultiPolygon } from "geojson";
import { renderElement } from "../svg/markup";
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
  return renderElement("path", { fill, stroke, "stroke-width": strokeWidth, d: getPathData(geometry) });
}

/**
 * Returns an `<svg>` element with no text, for the exports. The drawing fills `height` and is cropped
 * at the sides, so `width` must be 0.72 to 1.2 times `height` for all 27 states to show.
 */
export function renderMapSvg(
  { seaColor, landShapes, overlayShapes }: MapDrawing,
  { width, height }: typeof DRAWING_SIZE,
): string {
  const viewport = { width, height, viewBox: VIEW_BOX, preserveAspectRatio: "xMidYMid slice" };
  return renderElement("svg", { xmlns: "http://www.w3.org/2000/svg", ...viewport, "stroke-linejoin": "round" }, [
    renderElement("rect", { ...DRAWING_SIZE, fill: seaColor }),
    ...[...landShapes, ...overlayShapes].map(renderShape),
  ]);
}
