import type { Observation } from "../api/types";
import { getProjectionCutoff, isProjection, type ValuedObservation } from "../series/observations";
import { parsePeriod, type IsoDate } from "../series/period";
import { getPeriodCenter, type EpochDay } from "./days";

/** An unbroken stretch of a line. */
export interface Segment {
  observations: ValuedObservation[];
  /** The position of each observation on the time axis. */
  days: EpochDay[];
  isProjection: boolean;
}

/** A series in data coordinates. Without segments, `minValue` and `maxValue` are infinite. */
export interface Trace {
  segments: Segment[];
  minValue: number;
  maxValue: number;
}

interface TraceOptions {
  today: IsoDate;
  maxGapDays: number;
  /** Receives every period that has a value. The series of a chart share it, so each period is parsed once. */
  centerByPeriod: Map<string, EpochDay>;
}

interface IndexRange {
  firstIndex: number;
  lastIndex: number;
  isProjection: boolean;
}

function addPeriod(centerByPeriod: Map<string, EpochDay>, period: string): EpochDay {
  const day = getPeriodCenter(parsePeriod(period));
  centerByPeriod.set(period, day);
  return day;
}

/**
 * Splits `observations` at nulls, at absent periods, and where projections start or end.
 * The loop visits every observation of a chart, so it allocates nothing per observation.
 */
export function buildTrace(observations: Observation[], { today, maxGapDays, centerByPeriod }: TraceOptions): Trace {
  const projectionCutoff = getProjectionCutoff(today);
  // Up to this index no period lies in the future, so the loop needs to check only the status.
  const lastActualIndex = observations.findLastIndex((observation) => !isProjection(observation, projectionCutoff));
  const days = new Array<EpochDay>(observations.length);
  const ranges: IndexRange[] = [];
  let range: IndexRange | undefined;
  let previousDay: EpochDay | null = null;
  let minValue = Infinity;
  let maxValue = -Infinity;

  for (let index = 0; index < observations.length; index++) {
    const { period, value, status } = observations[index]!;
    if (value === null) {
      previousDay = null;
      continue;
    }
    const day = centerByPeriod.get(period) ?? addPeriod(centerByPeriod, period);
    const isJoined = previousDay !== null && day - previousDay <= maxGapDays;
    const isProjected = index > lastActualIndex || status === "F";
    if (!isJoined || range?.isProjection !== isProjected) {
      range = { firstIndex: isJoined ? index - 1 : index, lastIndex: index, isProjection: isProjected };
      ranges.push(range);
    }
    range.lastIndex = index;
    days[index] = previousDay = day;
    if (value < minValue) minValue = value;
    if (value > maxValue) maxValue = value;
  }
  return { segments: sliceSegments(observations, days, ranges), minValue, maxValue };
}

function sliceSegments(observations: Observation[], days: EpochDay[], ranges: IndexRange[]): Segment[] {
  return ranges.map((range) => ({
    observations: observations.slice(range.firstIndex, range.lastIndex + 1) as ValuedObservation[],
    days: days.slice(range.firstIndex, range.lastIndex + 1),
    isProjection: range.isProjection,
  }));
}
