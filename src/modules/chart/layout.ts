import { extent, groups, max } from "d3-array";
import { scaleLinear, type ScaleLinear } from "d3-scale";
import type { SeriesRef } from "../api/types";
import type { DecimalSeparator } from "../format/number";
import { countUnits, getAxisUnit } from "../series/units";
import { estimateTextWidth } from "../svg/textWidth";
import { PERIOD_DAY_COUNTS, type EpochDay } from "./days";
import type { ChartModel, SeriesTrace } from "./model";
import { buildBarsShape, buildLineShape, type BarsShape, type LineShape, type Scales } from "./shapes";
import { buildTimeTicks, type TimeTick } from "./timeTicks";
import { buildValueTicks, unifySimilarExtents, type AmountExtent, type ValueTick } from "./valueTicks";

const AXES_IN_FIRST_PANEL = 2;
const FURTHER_PANEL_HEIGHT_RATIO = 0.65;
/** Fits an axis title, three value labels and the time labels. */
const MIN_PANEL_HEIGHT_EM = 8.5;
const MIN_TICK_SPACING_EM = 2.6;
const MAX_TICK_INTERVAL_COUNT = 7;
/** Room for the dot at either end of a line. */
const PLOT_INSET = 5;
const AXIS_LABEL_GAP = 5;
const BAR_GROUP_WIDTH_RATIO = 0.72;
const MAX_BAR_WIDTH = 44;

export interface LayoutOptions {
  width: number;
  /** The height of the first panel. Further panels are lower. */
  height: number;
  fontSize: number;
  decimalSeparator: DecimalSeparator;
}

export interface ValueAxis {
  side: "left" | "right";
  unit: string;
  traces: SeriesTrace[];
  ticks: ValueTick[];
  /** Takes an amount in base units. */
  scale: ScaleLinear<number, number>;
}

export interface Mark extends Scales {
  seriesKey: string;
  shape: LineShape | BarsShape;
}

interface PanelFrame {
  height: number;
  plotTop: number;
  plotBottom: number;
  axes: ValueAxis[];
}

/** One plot with one or two value axes. The panels of a chart are stacked and share their time scale. */
export interface Panel extends PanelFrame {
  marks: Mark[];
}

export interface ChartLayout {
  width: number;
  fontSize: number;
  isSingleSeries: boolean;
  hasAxisTitles: boolean;
  xScale: ScaleLinear<number, number>;
  timeTicks: TimeTick[];
  /** Empty if the range has no value. */
  panels: Panel[];
}

type UnitGroup = [unit: string, traces: SeriesTrace[]];

/** Returns the height of the first panel with which all panels together are `totalHeight` high. */
export function fitPanelHeight(seriesList: SeriesRef[], totalHeight: number): number {
  const furtherPanelCount = Math.max(countUnits(seriesList) - AXES_IN_FIRST_PANEL, 0);
  return Math.floor(totalHeight / (1 + furtherPanelCount * FURTHER_PANEL_HEIGHT_RATIO));
}

function groupIntoPanels(traces: SeriesTrace[]): UnitGroup[][] {
  const visibleTraces = traces.filter((trace) => trace.segments.length > 0);
  const unitGroups = groups(visibleTraces, (trace) => getAxisUnit(trace.series));
  if (unitGroups.length === 0) return [];
  return [unitGroups.slice(0, AXES_IN_FIRST_PANEL), ...unitGroups.slice(AXES_IN_FIRST_PANEL).map((group) => [group])];
}

function getAmountExtent(traces: SeriesTrace[], includesZero: boolean): AmountExtent {
  const amounts = traces.flatMap(({ series, minValue, maxValue }) =>
    [minValue, maxValue].map((value) => value * 10 ** series.unitMultiplier),
  );
  if (includesZero) amounts.push(0);
  const resolution = Math.min(...traces.map(({ series }) => 10 ** (series.unitMultiplier - series.decimals)));
  return { min: Math.min(...amounts), max: Math.max(...amounts), resolution };
}

function getDayDomain(traces: SeriesTrace[], isBarChart: boolean): [EpochDay, EpochDay] {
  const traceEnds = traces.flatMap(({ segments }) => [segments[0]?.days[0], segments.at(-1)?.days.at(-1)]);
  const [firstDay = 0, lastDay = 0] = extent(traceEnds, (day) => day);
  const paddingDays = isBarChart ? PERIOD_DAY_COUNTS.A / 2 : 0;
  return [firstDay - paddingDays, lastDay + paddingDays];
}

function buildPanelFrame(
  unitGroups: UnitGroup[],
  { height, fontSize, decimalSeparator }: LayoutOptions,
  { hasAxisTitles, isBarChart }: { hasAxisTitles: boolean; isBarChart: boolean },
): PanelFrame {
  const plotTop = Math.round(fontSize * (hasAxisTitles ? 2.9 : 0.8));
  const plotBottom = Math.round(height - fontSize * 2.5);
  const intervalCount = Math.floor((plotBottom - plotTop) / (fontSize * MIN_TICK_SPACING_EM));
  const unitExtents = unitGroups.map(([, traces]) => getAmountExtent(traces, isBarChart));
  const arePercentages = unitGroups.every(([, traces]) => traces.every(({ series }) => series.isPercentage));
  const extents = arePercentages ? unifySimilarExtents(unitExtents) : unitExtents;
  const ticksByAxis = buildValueTicks(extents, Math.min(intervalCount, MAX_TICK_INTERVAL_COUNT), decimalSeparator);
  const axes = unitGroups.map(([unit, traces], index): ValueAxis => {
    const ticks = ticksByAxis[index]!;
    const scale = scaleLinear([ticks[0]!.amount, ticks.at(-1)!.amount], [plotBottom, plotTop]);
    return { side: index === unitGroups.length - 1 ? "right" : "left", unit, traces, ticks, scale };
  });
  return { height, plotTop, plotBottom, axes };
}

function measureMargin(frames: PanelFrame[], side: ValueAxis["side"], fontSize: number): number {
  const ticks = frames.flatMap(({ axes }) => axes.flatMap((axis) => (axis.side === side ? axis.ticks : [])));
  const labelWidth = max(ticks, ({ label }) => estimateTextWidth(label, fontSize) + AXIS_LABEL_GAP) ?? 0;
  return Math.ceil(labelWidth) + PLOT_INSET;
}

function buildMarks({ axes }: PanelFrame, xScale: Scales["xScale"], isBarChart: boolean): Mark[] {
  const entries = axes.flatMap(({ traces, scale }) => traces.map((trace) => ({ trace, scale })));
  const yearWidth = xScale(PERIOD_DAY_COUNTS.A) - xScale(0);
  const barWidth = Math.min((yearWidth * BAR_GROUP_WIDTH_RATIO) / entries.length, MAX_BAR_WIDTH);

  return entries.map(({ trace, scale }, index) => {
    const { key, unitMultiplier, isPolicyRate, isEventSeries } = trace.series;
    const xOffset = isBarChart ? (index - (entries.length - 1) / 2) * barWidth : 0;
    const scales = {
      xScale: xScale.copy().range(xScale.range().map((x) => x + xOffset)),
      yScale: scale.copy().domain(scale.domain().map((amount) => amount / 10 ** unitMultiplier)),
    };
    const shape = isBarChart
      ? buildBarsShape(trace, scales, barWidth)
      : buildLineShape(trace, scales, isPolicyRate || isEventSeries);
    return { seriesKey: key, shape, ...scales };
  });
}

export function layoutChart({ traces, highestFrequency, isBarChart }: ChartModel, options: LayoutOptions): ChartLayout {
  const { width, fontSize } = options;
  const hasAxisTitles = countUnits(traces.map(({ series }) => series)) > 1;
  const frames = groupIntoPanels(traces).map((unitGroups, index) => {
    const preferredHeight = options.height * (index === 0 ? 1 : FURTHER_PANEL_HEIGHT_RATIO);
    const height = Math.round(Math.max(preferredHeight, MIN_PANEL_HEIGHT_EM * fontSize));
    return buildPanelFrame(unitGroups, { ...options, height }, { hasAxisTitles, isBarChart });
  });

  const xScale = scaleLinear(getDayDomain(traces, isBarChart), [
    measureMargin(frames, "left", fontSize),
    width - measureMargin(frames, "right", fontSize),
  ]);
  return {
    width,
    fontSize,
    isSingleSeries: traces.length === 1,
    hasAxisTitles,
    xScale,
    timeTicks: buildTimeTicks({ xScale, frequency: highestFrequency, chartWidth: width, fontSize }),
    panels: frames.map((frame) => ({ ...frame, marks: buildMarks(frame, xScale, isBarChart) })),
  };
}
