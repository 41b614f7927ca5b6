import { greatest, sort } from "d3-array";
import type { Observation } from "../api/types";
import type { DisplayedSeries, SelectionData } from "../selection/selectionData";
import { describeValidity } from "../selection/validity";
import { findLatestPair } from "../series/observations";
import { parsePeriod } from "../series/period";
import { countUnits } from "../series/units";
import type { Readout } from "./readout";
import { MAX_COLORED_SERIES_COUNT } from "./seriesColors";

export interface LegendEntry {
  series: DisplayedSeries;
  observation: Observation | null;
  /** Null if all series have the same unit. */
  ownUnit: string | null;
  /** The formatted period of `observation`, or null if it is the period of the whole legend. */
  ownPeriod: string | null;
}

/** Returns each series' latest value in the range, under the newest of their periods. Null if none has a value. */
export function buildLatestReadout({ seriesList, today }: SelectionData): Readout | null {
  const observations = seriesList.map((series) => findLatestPair(series.observations, today)?.latest ?? null);
  const periods = observations.flatMap((observation) => observation?.period ?? []);
  const newestPeriod = greatest(periods, (period) => parsePeriod(period).end);
  return newestPeriod ? { period: newestPeriod, observations } : null;
}

export function buildLegendEntries({ seriesList }: SelectionData, readout: Readout | null): LegendEntry[] {
  const hasMixedUnits = countUnits(seriesList) > 1;
  return seriesList.map((series, index) => {
    const observation = readout?.observations[index] ?? null;
    const hasOwnPeriod = readout && observation && observation.period !== readout.period;
    return {
      series,
      observation,
      ownUnit: hasMixedUnits ? series.baseUnit : null,
      ownPeriod: hasOwnPeriod ? describeValidity(series, observation, parsePeriod(readout.period).start) : null,
    };
  });
}

/** Many series arrive in the order of their codes, in which a reader cannot find a name. */
export function sortForLegend(seriesList: DisplayedSeries[]): DisplayedSeries[] {
  return seriesList.length > MAX_COLORED_SERIES_COUNT ? sort(seriesList, ({ label }) => label) : seriesList;
}
