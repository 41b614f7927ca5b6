import type { Frequency } from "../api/types";
import { parsePeriod } from "../series/period";
import { getPeriodCenter, type EpochDay } from "./days";

/** The periods that have a value in any series of a chart, in order of first use. Each is parsed once. */
export interface PeriodTable {
  periods: string[];
  centers: EpochDay[];
  rowByPeriod: Map<string, number>;
  /** From the highest frequency to the lowest. */
  rowsByFrequency: Record<Frequency, number[]>;
}

export function createPeriodTable(): PeriodTable {
  const rowsByFrequency = { D: [], W: [], M: [], Q: [], H: [], A: [] };
  return { periods: [], centers: [], rowByPeriod: new Map(), rowsByFrequency };
}

/** Returns the row of `period`, which is appended if the table lacks it. */
export function findOrAddPeriod(table: PeriodTable, period: string): number {
  const knownRow = table.rowByPeriod.get(period);
  if (knownRow !== undefined) return knownRow;
  const row = table.periods.length;
  const parsedPeriod = parsePeriod(period);
  table.periods.push(period);
  table.centers.push(getPeriodCenter(parsedPeriod));
  table.rowByPeriod.set(period, row);
  table.rowsByFrequency[parsedPeriod.frequency].push(row);
  return row;
}
