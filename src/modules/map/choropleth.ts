import { greatest } from "d3-array";
import type { Series } from "../api/types";
import { countDistinct } from "../collections";
import { formatPeriod } from "../format/date";
import { getFigureDecimals } from "../format/figure";
import { roundToDecimals } from "../format/number";
import { joinParts } from "../format/text";
import type { SelectionData } from "../selection/selectionData";
import { EU_COUNTRIES, type Country } from "../series/countries";
import { getIndicatorTitle } from "../series/titles";
import { buildQuantileClasses, type ValueClass } from "./classes";
import { findMapValues, type MapValues } from "./mapValues";
import { buildRanking, type RankingRow } from "./ranking";

/** Everything that the map, its legend and its ranking show for one period. */
export interface Choropleth extends Pick<MapValues, "period" | "periodKind"> {
  /** Such as "% of GDP · 27 EU countries · latest, Q2 2026". */
  caption: string;
  /** The country series with the most decimals. Its unit and frequency are those of all. */
  format: Series;
  classes: ValueClass[];
  ranking: RankingRow[];
  /** The EU countries that have no value, with or without a series. */
  missingCountries: Country[];
}

/** `mapPeriod` is null for the latest values. Returns null if no EU country has a value in the range. */
export function buildChoropleth(data: SelectionData, mapPeriod: string | null): Choropleth | null {
  const values = findMapValues(data, mapPeriod);
  const format = values && greatest(values.countries, ({ series }) => series.decimals)?.series;
  if (!format) return null;

  const { period, periodKind, countries, countryCount } = values;
  const decimals = getFigureDecimals(format);
  // Values that read the same must share a class.
  const classes = buildQuantileClasses(
    countries.map(({ observation }) => roundToDecimals(observation.value, decimals)),
  );
  // The title of a selection with several indicators does not say which one is mapped.
  const indicator = countDistinct(data.seriesList, getIndicatorTitle) > 1 && getIndicatorTitle(format);
  const periodPrefix = periodKind === "past" ? "" : `${periodKind}, `;
  return {
    period,
    periodKind,
    caption: joinParts(indicator, format.baseUnit, `${countryCount} EU countries`, periodPrefix + formatPeriod(period)),
    format,
    classes,
    ranking: buildRanking(values, classes, decimals),
    missingCountries: EU_COUNTRIES.filter(({ code }) => !countries.some(({ area }) => area.code === code)),
  };
}

/** Returns the caption of the map, or only its unit if the range is empty. */
export function getMapCaption(data: SelectionData, mapPeriod: string | null): string {
  return buildChoropleth(data, mapPeriod)?.caption ?? data.seriesList[0]?.baseUnit ?? "";
}
