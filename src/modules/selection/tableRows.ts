import { ascending, descending } from "d3-array";
import type { Observation, Series } from "../api/types";
import { parsePeriod } from "../series/period";

export interface TableRow {
  period: string;
  /** One entry per series, in their order; null where a series has no observation. */
  observations: (Observation | null)[];
}

/** A year follows its last month, and is never merged into one of them. */
function compareRows(a: TableRow, b: TableRow): number {
  const [first, second] = [parsePeriod(a.period), parsePeriod(b.period)];
  return ascending(first.end, second.end) || descending(first.start, second.start);
}

/** Returns one row for each period of any series, oldest first. */
export function buildTableRows(seriesList: Pick<Series, "observations">[]): TableRow[] {
  const rowByPeriod = new Map<string, TableRow>();
  seriesList.forEach((series, seriesIndex) => {
    for (const observation of series.observations) {
      const { period } = observation;
      const row = rowByPeriod.get(period) ?? { period, observations: seriesList.map(() => null) };
      row.observations[seriesIndex] = observation;
      rowByPeriod.set(period, row);
    }
  });
  return [...rowByPeriod.values()].sort(compareRows);
}
