import type { ScaleLinear } from "d3-scale";
import { selectColumnExtremes, selectSteps } from "./downsample";
import type { Trace } from "./trace";

/** Coordinates are rounded to a tenth of a pixel, which keeps paths short. */
const STEPS_PER_PIXEL = 10;

export interface Point {
  x: number;
  y: number;
}

export interface Scales {
  xScale: ScaleLinear<number, number>;
  /** Takes a value as published, before the unit multiplier. */
  yScale: ScaleLinear<number, number>;
}

export interface LineShape {
  kind: "line";
  isStepped: boolean;
  /** A segment of one point is an isolated value. */
  segments: { points: Point[]; isProjection: boolean }[];
}

export interface BarsShape {
  kind: "bars";
  barWidth: number;
  /** `x` is the centre of a bar, and `y` its end away from zero. */
  bars: (Point & { isProjection: boolean })[];
}

function getSlope(scale: ScaleLinear<number, number>): number {
  const [start = 0, end = 0] = scale.domain();
  return start === end ? 0 : (scale(end) - scale(start)) / (end - start);
}

export function buildLineShape(trace: Trace, { xScale, yScale }: Scales, isStepped: boolean): LineShape {
  // Without a JIT, a call to a d3 scale costs several times more than its arithmetic.
  const [xOrigin, yOrigin] = [xScale(0), yScale(0)];
  const [xSlope, ySlope] = [getSlope(xScale), getSlope(yScale)];
  const segments = trace.segments.map((segment) => {
    const { days, values, isProjection } = segment;
    const indices = isStepped ? selectSteps(segment) : selectColumnExtremes(segment, xOrigin, xSlope);
    const points = indices.map((index) => ({
      x: Math.round((xOrigin + days[index]! * xSlope) * STEPS_PER_PIXEL) / STEPS_PER_PIXEL,
      y: Math.round((yOrigin + values[index]! * ySlope) * STEPS_PER_PIXEL) / STEPS_PER_PIXEL,
    }));
    return { points, isProjection };
  });
  return { kind: "line", isStepped, segments };
}

export function buildBarsShape(trace: Trace, { xScale, yScale }: Scales, barWidth: number): BarsShape {
  const bars = trace.segments
    .flatMap(({ days, values, isProjection }) =>
      days.map((day, index) => ({ x: xScale(day), y: yScale(values[index]!), isProjection })),
    )
    // Adjoining segments share a point, which belongs to the earlier one.
    .filter((bar, index, allBars) => bar.x !== allBars[index - 1]?.x);
  return { kind: "bars", barWidth, bars };
}
