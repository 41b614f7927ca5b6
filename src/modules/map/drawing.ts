import type { Colors } from "../../theme/colors";
import type { Choropleth } from "./choropleth";
import { COUNTRY_REGIONS, MARKER_REGIONS, OTHER_LAND, type Region } from "./geometry";
import { getClassColor } from "./legend";

export interface MapShape extends Region {
  fill: string;
  stroke: string;
  strokeWidth: number;
}

/** What the native map, the SVG map and the exports draw, from back to front. */
export interface MapDrawing {
  seaColor: string;
  /** The other land and the 27 states. They do not overlap, and their order never changes. */
  landShapes: MapShape[];
  /** The selected country and the markers, which cover parts of the land. */
  overlayShapes: MapShape[];
}

const BORDER_WIDTH = 0.6;
const MARKER_OUTLINE_WIDTH = 0.8;
const SELECTION_OUTLINE_WIDTH = 1.5;

export function buildMapDrawing(
  { ranking }: Choropleth,
  colors: Colors,
  selectedCountryCode: string | null = null,
): MapDrawing {
  const colorIndexByCode = new Map(ranking.map((row) => [row.areaCode, row.colorIndex]));
  const getFill = (code: string): string => getClassColor(colorIndexByCode.get(code) ?? null, colors);
  const border = { stroke: colors.surface, strokeWidth: BORDER_WIDTH };
  const markerOutline = { stroke: colors.textMuted, strokeWidth: MARKER_OUTLINE_WIDTH };
  const selectionOutline = { stroke: colors.text, strokeWidth: SELECTION_OUTLINE_WIDTH };

  const countryShapes = COUNTRY_REGIONS.map(({ id, geometry }) => ({ id, geometry, fill: getFill(id), ...border }));
  const selectionShapes = countryShapes
    .filter(({ id }) => id === selectedCountryCode)
    .map((shape) => ({ ...shape, id: `${shape.id}-selection`, ...selectionOutline }));
  const markerShapes = MARKER_REGIONS.map(({ id, geometry }) => ({
    id: `${id}-marker`,
    geometry,
    fill: getFill(id),
    ...(id === selectedCountryCode ? selectionOutline : markerOutline),
  }));
  return {
    seaColor: colors.surface,
    landShapes: [{ ...OTHER_LAND, fill: colors.mapOtherLand, ...border }, ...countryShapes],
    overlayShapes: [...selectionShapes, ...markerShapes],
  };
}
