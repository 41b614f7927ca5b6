import type { Observation } from "../api/types";
import { getProjectionCutoff, isProjection } from "../series/observations";
import type { IsoDate } from "../series/period";
import type { EpochDay } from "./days";
import { findOrAddPeriod, type PeriodTable } from "./periodTable";

/** An unbroken stretch of a line. */
export interface Segment {
  values: number[];
  /** The position of each value on the time axis. */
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
  /** Receives every period that has a value. */
  periodTable: PeriodTable;
}

/** Splits a segment where projections start or end. Each part starts at the last point of the one before. */
function splitAtProjections(segment: Segment, observations: Observation[], projectionCutoff: IsoDate): Segment[] {
  const parts: Segment[] = [];
  observations.forEach((observation, index) => {
    const isProjected = isProjection(observation, projectionCutoff);
    let part = parts.at(-1);
    if (part?.isProjection !== isProjected) {
      part = { values: part?.values.slice(-1) ?? [], days: part?.days.slice(-1) ?? [], isProjection: isProjected };
      parts.push(part);
    }
    part.values.push(segment.values[index]!);
    part.days.push(segment.days[index]!);
  });
  return parts;
}

/**
 * Splits `observations` at nulls, at absent periods, and where projections start or end.
 * The inner loop visits every observation of a chart, so it does as little as it can.
 */
export function buildTrace(observations: Observation[], { today, maxGapDays, periodTable }: TraceOptions): Trace {
  const projectionCutoff = getProjectionCutoff(today);
  const { periods, centers } = periodTable;
  const observationCount = observations.length;
  const days = new Array<EpochDay>(observationCount);
  const values = new Array<number>(observationCount);
  const segments: Segment[] = [];
  let minValue = Infinity;
  let maxValue = -Infinity;

  let index = 0;
  let row = -1;
  while (index < observationCount) {
    if (observations[index]!.value === null) {
      index++;
      continue;
    }
    const startIndex = index;
    let lastJoinableDay = Infinity;
    let hasForecast = false;
    for (; index < observationCount; index++) {
      const { period, value, status } = observations[index]!;
      if (value === null) break;
      // Series mostly have the same periods, so the next row usually matches and spares a hash lookup.
      if (periods[++row] !== period) row = findOrAddPeriod(periodTable, period);
      const day = centers[row]!;
      if (day > lastJoinableDay) break;
      days[index] = day;
      values[index] = value;
      lastJoinableDay = day + maxGapDays;
      if (status === "F") hasForecast = true;
      if (value < minValue) minValue = value;
      if (value > maxValue) maxValue = value;
    }
    const segment = {
      values: values.slice(startIndex, index),
      days: days.slice(startIndex, index),
      isProjection: false,
    };
    if (hasForecast || isProjection(observations[index - 1]!, projectionCutoff)) {
      segments.push(...splitAtProjections(segment, observations.slice(startIndex, index), projectionCutoff));
    } else {
      segments.push(segment);
    }
  }
  return { segments, minValue, maxValue };
}
