import { area, curveLinear, curveStepAfter, line, type CurveFactory } from "d3-shape";
import { renderElement } from "./markup";
import type { BarsShape, LineShape, Point } from "./shapes";

const PATH_DECIMALS = 1;
const AREA_OPACITY = 0.26;
const EARLIER_BAR_OPACITY = 0.62;
const PROJECTED_BAR_OPACITY = 0.14;
const MAX_BAR_RADIUS = 3;

interface LineStyle {
  color: string;
  strokeWidth: number;
  /** Whether a dot marks the latest value that is not a projection. */
  marksLatest: boolean;
}

interface AreaStyle {
  color: string;
  /** Must be unique in the document. */
  gradientId: string;
  top: number;
  bottom: number;
  /** The y at which the fill ends and has faded out. */
  baseline: number;
}

interface BarStyle {
  color: string;
  baseline: number;
  /** Whether the bars before the latest actual value are lighter. */
  marksLatest: boolean;
}

function getCurve({ isStepped }: LineShape): CurveFactory {
  return isStepped ? curveStepAfter : curveLinear;
}

export function renderDot([cx, cy]: Point, radius: number, color: string): string {
  return renderElement("circle", { cx, cy, r: radius, fill: color });
}

export function renderLine(shape: LineShape, { color, strokeWidth, marksLatest }: LineStyle): string {
  const buildPath = line().curve(getCurve(shape)).digits(PATH_DECIMALS);
  const stroke = { fill: "none", stroke: color, "stroke-width": strokeWidth };
  const dotRadius = strokeWidth * 1.3;

  const elements = shape.segments.map(({ points, isProjection }) => {
    if (points.length > 1) {
      return renderElement("path", {
        d: buildPath(points) ?? "",
        ...stroke,
        "stroke-linejoin": "round",
        "stroke-linecap": "round",
        "stroke-dasharray": isProjection ? `${strokeWidth * 1.5} ${strokeWidth * 2.5}` : undefined,
      });
    }
    const [cx, cy] = points[0]!;
    return isProjection
      ? renderElement("circle", { cx, cy, r: dotRadius, ...stroke })
      : renderDot([cx, cy], dotRadius, color);
  });

  const latestPoint = shape.segments.findLast((segment) => !segment.isProjection)?.points.at(-1);
  if (marksLatest && latestPoint) elements.push(renderDot(latestPoint, strokeWidth * 1.75, color));
  return elements.join("");
}

export function renderArea(shape: LineShape, { color, gradientId, top, bottom, baseline }: AreaStyle): string {
  const buildPath = area().curve(getCurve(shape)).y0(baseline).digits(PATH_DECIMALS);
  const path = shape.segments
    .filter(({ points, isProjection }) => points.length > 1 && !isProjection)
    .map(({ points }) => buildPath(points))
    .join("");
  if (path === "") return "";

  const maxDistance = Math.max(baseline - top, bottom - baseline);
  const stops = [...new Set([top, baseline, bottom])].map((y) =>
    renderElement("stop", {
      offset: (y - top) / (bottom - top),
      "stop-color": color,
      "stop-opacity": (AREA_OPACITY * Math.abs(y - baseline)) / maxDistance + 0.01,
    }),
  );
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
