import { scaleLinear } from "d3-scale";
import type { LatestSeries } from "../api/types";
import { expandEventSeries } from "../series/eventSeries";
import type { IsoDate } from "../series/period";
import { renderSvg } from "../svg/markup";
import { createPeriodTable } from "./periodTable";
import { renderArea, renderLine } from "./renderShapes";
import { buildLineShape } from "./shapes";
import { buildTrace, type Trace } from "./trace";

const STROKE_WIDTH = 1.6;
const AREA_OPACITY = 0.26;
/** Room for the dot on the latest value. */
const INSET = 3;

interface SparklineOptions {
  width: number;
  height: number;
  color: string;
  /** Must be unique in the document. */
  gradientId: string;
  today: IsoDate;
}

function buildSparklineTrace(series: LatestSeries, today: IsoDate): Trace {
  const { sparkline, latest, isEventSeries } = series;
  const interval = { start: sparkline[0]?.period ?? today, end: latest.period > today ? latest.period : today };
  const observations = isEventSeries
    ? expandEventSeries({ ...series, observations: sparkline }, interval, today)
    : sparkline;
  // The server has downsampled the observations, so an absent period is no gap.
  return buildTrace(observations, { today, maxGapDays: Infinity, periodTable: createPeriodTable() });
}

export function renderSparkline(series: LatestSeries, options: SparklineOptions): string {
  const { width, height, color, gradientId, today } = options;
  const trace = buildSparklineTrace(series, today);
  const days = trace.segments.flatMap((segment) => segment.days);
  const scales = {
    xScale: scaleLinear([Math.min(...days), Math.max(...days)], [INSET, width - INSET]),
    yScale: scaleLinear([trace.minValue, trace.maxValue], [height - INSET, INSET]),
  };
  const shape = buildLineShape(trace, scales, series.isPolicyRate);
  const fills = { edgeFill: { color, opacity: AREA_OPACITY }, baselineFill: { color, opacity: 0 } };
  return renderSvg(width, height, [
    renderArea(shape, { ...fills, gradientId, top: 0, bottom: height, baseline: height }),
    renderLine(shape, { color, strokeWidth: STROKE_WIDTH, marksLatest: true }),
  ]);
}
