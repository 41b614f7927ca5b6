import type { ScaleLinear } from "d3-scale";
import { selectColumnExtremes, selectSteps } from "./downsample";
import type { Trace } from "./trace";

export type Point = [x: number, y: number];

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
  bars: { x: number; y: number; isProjection: boolean }[];
}

export function buildLineShape(trace: Trace, { xScale, yScale }: Scales, isStepped: boolean): LineShape {
  const segments = trace.segments.map((segment) => {
    const { days, observations, isProjection } = segment;
    const indices = isStepped ? selectSteps(segment) : selectColumnExtremes(segment, xScale);
    const points = indices.map((index): Point => [xScale(days[index]!), yScale(observations[index]!.value)]);
    return { points, isProjection };
  });
  return { kind: "line", isStepped, segments };
}

export function buildBarsShape(trace: Trace, { xScale, yScale }: Scales, barWidth: number): BarsShape {
  const bars = trace.segments
    .flatMap(({ days, observations, isProjection }) =>
      days.map((day, index) => ({ x: xScale(day), y: yScale(observations[index]!.value), isProjection })),
    )
    // Adjoining segments share a point, which belongs to the earlier one.
    .filter((bar, index, allBars) => bar.x !== allBars[index - 1]?.x);
  return { kind: "bars", barWidth, bars };
}
