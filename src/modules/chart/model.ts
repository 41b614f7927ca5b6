import { ascending, bisectLeft, least } from "d3-array";
import type { Frequency } from "../api/types";
import type { DisplayedSeries, SelectionData } from "../selection/selectionData";
import { parsePeriod } from "../series/period";
import { getMaxGapDays, PERIOD_DAY_COUNTS, toEpochDay, type EpochDay } from "./days";
import { expandEventSeries } from "./eventSeries";
import { buildTrace, type Trace } from "./trace";

/** More bars per year would be too thin to read. */
const MAX_BAR_SERIES_COUNT = 4;

export interface SeriesTrace extends Trace {
  series: DisplayedSeries;
}

/** What a chart shows, whatever its size and colours. */
export interface ChartModel {
  traces: SeriesTrace[];
  /** The ascending days at which the read-out can stop. Empty if the range has no value. */
  timeline: EpochDay[];
  highestFrequency: Frequency;
  isBarChart: boolean;
}

/** A period that contains a shorter one is left out, because the read-out of the shorter one includes it. */
function buildTimeline(centerByPeriod: Map<string, EpochDay>): EpochDay[] {
  const periodsByFrequency: Record<Frequency, string[]> = { D: [], W: [], M: [], Q: [], H: [], A: [] };
  centerByPeriod.forEach((_, period) => periodsByFrequency[parsePeriod(period).frequency].push(period));

  let timeline: EpochDay[] = [];
  for (const periods of Object.values(periodsByFrequency)) {
    const newPeriods = timeline.length === 0 ? periods : periods.filter((period) => !hasDayInPeriod(timeline, period));
    if (newPeriods.length === 0) continue;
    timeline = timeline.concat(newPeriods.map((period) => centerByPeriod.get(period)!)).sort(ascending);
  }
  return timeline;
}

function hasDayInPeriod(timeline: EpochDay[], period: string): boolean {
  const { start, end } = parsePeriod(period);
  return bisectLeft(timeline, toEpochDay(start)) < bisectLeft(timeline, toEpochDay(end) + 1);
}

export function buildChartModel({ seriesList, interval, today }: SelectionData): ChartModel {
  const centerByPeriod = new Map<string, EpochDay>();
  const traces = seriesList.map((series) => {
    const observations = series.isEventSeries ? expandEventSeries(series, interval, today) : series.observations;
    const maxGapDays = series.isEventSeries ? Infinity : getMaxGapDays(series.frequency);
    return { series, ...buildTrace(observations, { today, maxGapDays, centerByPeriod }) };
  });
  const frequencies = seriesList.map((series) => series.frequency);
  const highestFrequency = least(frequencies, (frequency) => PERIOD_DAY_COUNTS[frequency]) ?? "D";
  return {
    traces,
    timeline: buildTimeline(centerByPeriod),
    highestFrequency,
    isBarChart: highestFrequency === "A" && seriesList.length <= MAX_BAR_SERIES_COUNT,
  };
}
