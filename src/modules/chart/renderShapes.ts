import { renderElement } from "../svg/markup";
import type { BarsShape, LineShape, Point } from "./shapes";

const DOT_RADIUS_RATIO = 1.3;
const LATEST_DOT_RADIUS_RATIO = 1.75;
const MIN_AREA_GAP = 2;
const EARLIER_BAR_OPACITY = 0.62;
const PROJECTED_BAR_OPACITY = 0.14;
const MAX_BAR_RADIUS = 3;

interface LineStyle {
  color: string;
  strokeWidth: number;
  /** Whether a dot marks the latest value that is not a projection. */
  marksLatest: boolean;
}

interface Fill {
  color: string;
  opacity?: number;
}

interface AreaStyle {
  /** Must be unique in the document. */
  gradientId: string;
  top: number;
  bottom: number;
  /** The y at which the fill ends. */
  baseline: number;
  /** The fill fades from `edgeFill` at the top and the bottom to `baselineFill`. */
  edgeFill: Fill;
  baselineFill: Fill;
}

interface BarStyle {
  color: string;
  baseline: number;
  /** Whether the bars before the latest actual value are lighter. */
  marksLatest: boolean;
}

/** Concatenates directly, because d3-shape's generators are markedly slower without a JIT. */
function buildPath(points: Point[], { isStepped }: LineShape): string {
  let path = "";
  for (const { x, y } of points) {
    if (path === "") path = `M${x},${y}`;
    else path += isStepped ? `H${x}V${y}` : `L${x},${y}`;
  }
  return path;
}

export function renderDot({ x, y }: Point, radius: number, color: string): string {
  return renderElement("circle", { cx: x, cy: y, r: radius, fill: color });
}

/** Draws the actual or the projected segments of `shape`: the lines as one path, and isolated values as dots. */
function renderSegments(shape: LineShape, isProjection: boolean, { color, strokeWidth }: LineStyle): string {
  const segments = shape.segments.filter((segment) => segment.isProjection === isProjection);
  const stroke = { stroke: color, "stroke-width": strokeWidth };
  const dots = segments
    .flatMap(({ points }) => (points.length === 1 ? points : []))
    .map(({ x, y }) =>
      isProjection
        ? renderElement("circle", { cx: x, cy: y, r: strokeWidth * DOT_RADIUS_RATIO, fill: "none", ...stroke })
        : renderDot({ x, y }, strokeWidth * DOT_RADIUS_RATIO, color),
    );
  const path = segments.map(({ points }) => (points.length > 1 ? buildPath(points, shape) : "")).join("");
  const pathElement = renderElement("path", {
    d: path,
    fill: "none",
    ...stroke,
    "stroke-linejoin": "round",
    "stroke-linecap": "round",
    "stroke-dasharray": isProjection ? `${strokeWidth * 1.5} ${strokeWidth * 2.5}` : undefined,
  });
  return (path === "" ? "" : pathElement) + dots.join("");
}

export function renderLine(shape: LineShape, style: LineStyle): string {
  const { color, strokeWidth, marksLatest } = style;
  const latestPoint = shape.segments.findLast((segment) => !segment.isProjection)?.points.at(-1);
  const latestDot =
    marksLatest && latestPoint ? renderDot(latestPoint, strokeWidth * LATEST_DOT_RADIUS_RATIO, color) : "";
  return renderSegments(shape, false, style) + renderSegments(shape, true, style) + latestDot;
}

/** Joins the actual segments across gaps that are so narrow that they would show only as streaks in the fill. */
function getAreaOutlines({ segments }: LineShape): Point[][] {
  const outlines: Point[][] = [];
  for (const { points } of segments.filter((segment) => !segment.isProjection)) {
    const outline = outlines.at(-1);
    if (outline && points[0]!.x - outline.at(-1)!.x < MIN_AREA_GAP) outline.push(...points);
    else outlines.push([...points]);
  }
  return outlines.filter((points) => points.length > 1);
}

export function renderArea(shape: LineShape, style: AreaStyle): string {
  const { gradientId, top, bottom, baseline, edgeFill, baselineFill } = style;
  const path = getAreaOutlines(shape)
    .map((points) => `${buildPath(points, shape)}V${baseline}H${points[0]!.x}Z`)
    .join("");
  if (path === "") return "";

  const stops = [...new Set([top, baseline, bottom])].map((y) => {
    const { color, opacity } = y === baseline ? baselineFill : edgeFill;
    return renderElement("stop", { offset: (y - top) / (bottom - top), "stop-color": color, "stop-opacity": opacity });
  });
  const gradientAttributes = { id: gradientId, gradientUnits: "userSpaceOnUse", x1: 0, y1: top, x2: 0, y2: bottom };
  const definitions = renderElement("defs", {}, [renderElement("linearGradient", gradientAttributes, stops)]);
  return definitions + renderElement("path", { d: path, fill: `url(#${gradientId})` });
}

export function renderBars({ bars, barWidth }: BarsShape, { color, baseline, marksLatest }: BarStyle): string {
  const latestBar = bars.findLast((bar) => !bar.isProjection);
  // Leaves a hairline between the bars of one year.
  const width = barWidth * 0.92;
  const elements = bars.map((bar) => {
    const opacity = marksLatest && bar !== latestBar ? EARLIER_BAR_OPACITY : 1;
    // A zero stays visible, unlike a missing value.
    const height = Math.max(Math.abs(bar.y - baseline), 1);
    return renderElement("rect", {
      x: bar.x - width / 2,
      y: bar.y > baseline ? baseline : baseline - height,
      width,
      height,
      rx: Math.min(width / 5, MAX_BAR_RADIUS),
      fill: color,
      "fill-opacity": bar.isProjection ? PROJECTED_BAR_OPACITY : opacity,
      ...(bar.isProjection && { stroke: color, "stroke-dasharray": "3 2" }),
    });
  });
  return elements.join("");
}
