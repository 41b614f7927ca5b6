import type { Observation } from "../api/types";
import { getProjectionCutoff, isProjection } from "../series/observations";
import type { IsoDate } from "../series/period";
import { getPeriodCenter, type EpochDay } from "./days";

/** An unbroken stretch of a line. Parallel arrays spare long daily histories an object per observation. */
export interface Segment {
  days: EpochDay[];
  values: number[];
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

/** Splits `observations` at nulls, at absent periods, and where projections start or end. */
export function buildTrace(observations: Observation[], { today, maxGapDays, centerByPeriod }: TraceOptions): Trace {
  const projectionCutoff = getProjectionCutoff(today);
  // Up to this index no period lies in the future, so the loop needs to check only the status.
  const lastActualIndex = observations.findLastIndex((observation) => !isProjection(observation, projectionCutoff));
  const segments: Segment[] = [];
  let segment: Segment | null = null;
  let previousDay = -Infinity;
  let minValue = Infinity;
  let maxValue = -Infinity;

  for (let index = 0; index < observations.length; index++) {
    const { period, value, status } = observations[index]!;
    if (value === null) {
      segment = null;
      continue;
    }
    let day = centerByPeriod.get(period);
    if (day === undefined) {
      day = getPeriodCenter(period);
      centerByPeriod.set(period, day);
    }
    if (day - previousDay > maxGapDays) segment = null;
    const isProjected = index > lastActualIndex || status === "F";
    if (segment === null || segment.isProjection !== isProjected) {
      segment = startSegment(segment, isProjected);
      segments.push(segment);
    }
    segment.days.push(day);
    segment.values.push(value);
    previousDay = day;
    if (value < minValue) minValue = value;
    if (value > maxValue) maxValue = value;
  }
  return { segments, minValue, maxValue };
}

/** The new segment starts at the last point of `adjoiningSegment`, if there is one. */
function startSegment(adjoiningSegment: Segment | null, isProjected: boolean): Segment {
  return {
    days: adjoiningSegment?.days.slice(-1) ?? [],
    values: adjoiningSegment?.values.slice(-1) ?? [],
    isProjection: isProjected,
  };
}
