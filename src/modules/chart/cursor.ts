import { bisectCenter, cumsum, range } from "d3-array";
import { hasValue } from "../series/observations";
import { parsePeriod } from "../series/period";
import { getPeriodCenter, type EpochDay } from "./days";
import type { ChartLayout } from "./layout";
import type { LegendEntry } from "./legend";

/** A screen reader crosses any chart in at most this many steps. The table has every observation. */
const MAX_STEP_COUNT = 60;

export interface CursorPosition {
  day: EpochDay;
  x: number;
}

/** `y` counts from the top of the first panel. */
interface CursorMarker {
  seriesKey: string;
  x: number;
  y: number;
}

export function findNearestDay(timeline: EpochDay[], day: number): EpochDay {
  return timeline[bisectCenter(timeline, day)] ?? day;
}

/** Returns the position to which each pixel column snaps, so that the UI thread needs no observations. */
export function buildSnapTable(timeline: EpochDay[], { width, xScale }: ChartLayout): CursorPosition[] {
  return range(width + 1).map((column) => {
    const day = findNearestDay(timeline, xScale.invert(column));
    return { day, x: xScale(day) };
  });
}

/** Returns the day one screen reader step after or before `day`. The first step enters at the matching end. */
export function stepThroughTimeline(timeline: EpochDay[], day: EpochDay | null, direction: 1 | -1): EpochDay {
  const lastIndex = timeline.length - 1;
  if (day === null) return timeline[direction === 1 ? 0 : lastIndex]!;
  const index = bisectCenter(timeline, day) + direction * Math.ceil(timeline.length / MAX_STEP_COUNT);
  return timeline[Math.min(Math.max(index, 0), lastIndex)]!;
}

/** Returns the point of each value that is read out at `day`. */
export function locateMarkers({ panels }: ChartLayout, entries: LegendEntry[], day: EpochDay): CursorMarker[] {
  const panelBottoms = cumsum(panels, (panel) => panel.height);
  return panels.flatMap(({ marks }, panelIndex) =>
    marks.flatMap(({ seriesKey, xScale, yScale }) => {
      const { series, observation } = entries.find((entry) => entry.series.key === seriesKey) ?? {};
      if (!series || !observation || !hasValue(observation)) return [];
      const x = xScale(series.isEventSeries ? day : getPeriodCenter(parsePeriod(observation.period)));
      return { seriesKey, x, y: (panelBottoms[panelIndex - 1] ?? 0) + yScale(observation.value) };
    }),
  );
}
