import { greatest } from "d3-array";
import type { Observation } from "../api/types";
import { sliceObservations } from "../selection/range";
import type { DisplayedSeries, SelectionData } from "../selection/selectionData";
import { createActualValueFilter, hasValue, type ValuedObservation, type ValueFilter } from "../series/observations";
import { parsePeriod, type IsoDate } from "../series/period";
import { pickMapSeries, type AreaSeries, type MapSeries } from "./mapSeries";

export interface AreaValue extends AreaSeries<DisplayedSeries> {
  observation: ValuedObservation;
}

interface PeriodValues {
  /** The newest period among the countries. */
  period: string;
  /** The countries that have a value. Never empty. */
  countries: AreaValue[];
  euroArea: AreaValue | undefined;
}

export interface MapValues extends PeriodValues {
  periodKind: "past" | "latest" | "forecast";
  /** Counts the countries that have a series, with or without a value. */
  countryCount: number;
}

function collectValues(
  areaSeriesList: AreaSeries<DisplayedSeries>[],
  findObservation: (series: DisplayedSeries) => Observation | undefined,
): AreaValue[] {
  return areaSeriesList.flatMap(({ area, series }) => {
    const observation = findObservation(series);
    return observation && hasValue(observation) ? { area, series, observation } : [];
  });
}

function findPeriodValues(mapSeries: MapSeries<DisplayedSeries>, period: string, today: IsoDate): PeriodValues | null {
  const findObservation = (series: DisplayedSeries): Observation | undefined =>
    sliceObservations(series, parsePeriod(period), today)[0];
  const countries = collectValues(mapSeries.countries, findObservation);
  if (!countries.some(({ observation }) => observation.period === period)) return null;
  return { period, countries, euroArea: collectValues(mapSeries.euroAreas, findObservation)[0] };
}

function findLastValues(mapSeries: MapSeries<DisplayedSeries>, isEligible: ValueFilter): PeriodValues | null {
  const countries = collectValues(mapSeries.countries, ({ observations }) => observations.findLast(isEligible));
  const period = greatest(countries.map(({ observation }) => observation.period));
  if (period === undefined) return null;
  // The euro area is often published before its members. A later figure would be no reference for theirs.
  const euroAreas = collectValues(mapSeries.euroAreas, ({ observations }) =>
    observations.findLast((observation) => observation.period <= period && isEligible(observation)),
  );
  return { period, countries, euroArea: greatest(euroAreas, ({ observation }) => observation.period) };
}

/**
 * Returns each country's value in `mapPeriod`. If that is null or has no value in the range, returns each country's
 * latest value in the range; projections count only if there is nothing else. Returns null for an empty range.
 */
export function findMapValues(data: SelectionData, mapPeriod: string | null): MapValues | null {
  const mapSeries = pickMapSeries(data.seriesList);
  const isActual = createActualValueFilter(data.today);

  const values =
    (mapPeriod === null ? null : findPeriodValues(mapSeries, mapPeriod, data.today)) ??
    findLastValues(mapSeries, isActual) ??
    findLastValues(mapSeries, hasValue);
  if (!values) return null;

  const countryCount = mapSeries.countries.length;
  if (!values.countries.some(({ observation }) => isActual(observation))) {
    return { ...values, countryCount, periodKind: "forecast" };
  }
  // A custom range can end before the latest figures.
  const hasNewerValue = collectValues(mapSeries.countries, ({ history }) => history.findLast(isActual)).some(
    ({ observation }) => observation.period > values.period,
  );
  return { ...values, countryCount, periodKind: hasNewerValue ? "past" : "latest" };
}

/** Lists the periods of the range in which a country has a value. They share a frequency, so they sort as text. */
export function listMapPeriods(data: SelectionData): string[] {
  const periods = new Set<string>();
  for (const { series } of pickMapSeries(data.seriesList).countries) {
    for (const { period, value } of series.observations) {
      if (value !== null) periods.add(period);
    }
  }
  return [...periods].sort();
}
