import { pairs, range } from "d3-array";
import type { ScaleLinear } from "d3-scale";
import type { Frequency } from "../api/types";
import { formatPeriod } from "../format/date";
import { parsePeriod } from "../series/period";
import { estimateTextWidth } from "../svg/textWidth";
import { fromEpochDay, getPeriodCenter, PERIOD_DAY_COUNTS, toEpochDay, type EpochDay } from "./days";

const DAY_STEPS = [1, 2, 7, 14];
const MONTH_STEPS = [1, 2, 3, 6, ...[1, 2, 5, 10, 20, 50, 100, 500].map((yearCount) => yearCount * 12)];
const STEP_DAY_COUNTS = [...DAY_STEPS, ...MONTH_STEPS.map((monthCount) => monthCount * PERIOD_DAY_COUNTS.M)];
const FIRST_MONDAY = toEpochDay("1970-01-05");
/** A longer axis is labelled with years only. */
const MAX_SUBANNUAL_SPAN_DAYS = 3 * PERIOD_DAY_COUNTS.A;
const MIN_LABEL_GAP_EM = 1.4;

export interface TimeTick {
  /** The centre of the label. */
  x: number;
  label: string;
}

interface TimeAxis {
  xScale: ScaleLinear<number, number>;
  /** The highest frequency on the axis: no step is shorter than its period. */
  frequency: Frequency;
  chartWidth: number;
  fontSize: number;
}

function toMonthIndex(day: EpochDay): number {
  const date = fromEpochDay(day);
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

/** Returns the period that starts with the month `monthIndex`: a month, unless `frequency` has longer periods. */
function toPeriod(monthIndex: number, frequency: Frequency): string {
  const [year, month] = [Math.floor(monthIndex / 12), monthIndex % 12];
  if (frequency === "A") return String(year);
  if (frequency === "H") return `${year}-S${month / 6 + 1}`;
  if (frequency === "Q") return `${year}-Q${month / 3 + 1}`;
  return `${year}-${String(month + 1).padStart(2, "0")}`;
}

function listMultiples(step: number, start: number, end: number): number[] {
  return range(Math.floor(start / step) * step, end + 1, step);
}

function listRoundPeriods(stepDayCount: number, [start = 0, end = 0]: EpochDay[], frequency: Frequency): string[] {
  if (DAY_STEPS.includes(stepDayCount)) {
    const offsets = listMultiples(stepDayCount, start - FIRST_MONDAY, end - FIRST_MONDAY);
    return offsets.map((offset) => fromEpochDay(FIRST_MONDAY + offset));
  }
  const monthCount = stepDayCount / PERIOD_DAY_COUNTS.M;
  const monthIndices = listMultiples(monthCount, toMonthIndex(start), toMonthIndex(end));
  return monthIndices.map((monthIndex) => toPeriod(monthIndex, monthCount >= 12 ? "A" : frequency));
}

function isFirstPeriodOfYear(period: string): boolean {
  const { start, frequency } = parsePeriod(period);
  return frequency !== "D" && start.endsWith("-01-01");
}

/** Names each year once, as in "Jul, Oct, 2027, Apr" or "Apr 2026, Jul, Oct", unless labels would then repeat. */
function formatTickLabels(periods: string[]): string[] {
  const hasYearTick = periods.some(isFirstPeriodOfYear);
  const shortLabels = periods.map((period, index) => {
    const year = period.slice(0, 4);
    if (isFirstPeriodOfYear(period)) return year;
    const isYearNamed = hasYearTick || periods[index - 1]?.startsWith(year);
    return isYearNamed ? formatPeriod(period).replace(` ${year}`, "") : formatPeriod(period);
  });
  return periods.length > 1 && new Set(shortLabels).size === periods.length ? shortLabels : periods.map(formatPeriod);
}

function buildTicksAtStep(stepDayCount: number, { xScale, frequency, chartWidth, fontSize }: TimeAxis): TimeTick[] {
  const [start = 0, end = 0] = xScale.domain();
  // A tick stands under the first observation of its period.
  const getTickDay = (period: string): EpochDay => getPeriodCenter({ start: parsePeriod(period).start, frequency });
  const periods = listRoundPeriods(stepDayCount, [start, end], frequency).filter(
    (period) => start <= getTickDay(period) && getTickDay(period) <= end,
  );
  return formatTickLabels(periods).map((label, index) => {
    const x = xScale(getTickDay(periods[index]!));
    const halfWidth = estimateTextWidth(label, fontSize) / 2;
    return { label, x: Math.min(Math.max(x, halfWidth), chartWidth - halfWidth) };
  });
}

function hasCollision(ticks: TimeTick[], fontSize: number): boolean {
  return pairs(ticks).some(
    ([left, right]) =>
      right.x - left.x < estimateTextWidth(left.label + right.label, fontSize) / 2 + MIN_LABEL_GAP_EM * fontSize,
  );
}

/** Returns the ticks of the shortest calendar step whose labels do not collide. */
export function buildTimeTicks(axis: TimeAxis): TimeTick[] {
  const [start = 0, end = 0] = axis.xScale.domain();
  const maxTickCount = axis.chartWidth / (3 * axis.fontSize);
  const finestFrequency = end - start > MAX_SUBANNUAL_SPAN_DAYS ? "A" : axis.frequency;
  const minStepDayCount = Math.max((end - start) / maxTickCount, PERIOD_DAY_COUNTS[finestFrequency]);
  for (const stepDayCount of STEP_DAY_COUNTS.filter((dayCount) => dayCount >= minStepDayCount)) {
    const ticks = buildTicksAtStep(stepDayCount, axis);
    if (!hasCollision(ticks, axis.fontSize)) return ticks;
  }
  return [];
}
