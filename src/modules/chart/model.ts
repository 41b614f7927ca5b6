import { bisectLeft, least } from "d3-array";
import type { Frequency } from "../api/types";
import type { DisplayedSeries, SelectionData } from "../selection/selectionData";
import { expandEventSeries } from "../series/eventSeries";
import { parsePeriod } from "../series/period";
import { getMaxGapDays, PERIOD_DAY_COUNTS, toEpochDay, type EpochDay } from "./days";
import { createPeriodTable, type PeriodTable } from "./periodTable";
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
function buildTimeline({ periods, centers, rowsByFrequency }: PeriodTable): EpochDay[] {
  let timeline: EpochDay[] = [];
  for (const rows of Object.values(rowsByFrequency)) {
    const newRows = timeline.length === 0 ? rows : rows.filter((row) => !hasDayInPeriod(timeline, periods[row]!));
    if (newRows.length > 0) timeline = timeline.concat(newRows.map((row) => centers[row]!)).sort((a, b) => a - b);
  }
  return timeline;
}

function hasDayInPeriod(timeline: EpochDay[], period: string): boolean {
  const { start, end } = parsePeriod(period);
  return bisectLeft(timeline, toEpochDay(start)) < bisectLeft(timeline, toEpochDay(end) + 1);
}

export function buildChartModel({ seriesList, interval, today }: SelectionData): ChartModel {
  const periodTable = createPeriodTable();
  const traces = seriesList.map((series) => {
    const observations = series.isEventSeries ? expandEventSeries(series, interval, today) : series.observations;
    const maxGapDays = series.isEventSeries ? Infinity : getMaxGapDays(series.frequency);
    return { series, ...buildTrace(observations, { today, maxGapDays, periodTable }) };
  });
  const frequencies = traces.flatMap(({ series, segments }) => (segments.length > 0 ? series.frequency : []));
  const highestFrequency = least(frequencies, (frequency) => PERIOD_DAY_COUNTS[frequency]) ?? "D";
  return {
    traces,
    timeline: buildTimeline(periodTable),
    highestFrequency,
    isBarChart: highestFrequency === "A" && seriesList.length <= MAX_BAR_SERIES_COUNT,
  };
}
