import { median, pairs, range } from "d3-array";
import type { Colors } from "../../theme/colors";
import { findAbbreviation, formatFigure, getFigureDecimals, type FigureFormat } from "../format/figure";
import { formatNumber, roundToDecimals, type DecimalSeparator } from "../format/number";
import type { Choropleth } from "./choropleth";
import type { ValueClass } from "./classes";

export interface ClassLegendEntry {
  label: string;
  color: string;
}

type Interval = Pick<ValueClass, "min" | "max">;

export const NO_VALUE_LABEL = "No data";

/** Returns grey for a null `colorIndex`. */
export function getClassColor(colorIndex: number | null, colors: Colors): string {
  return (colorIndex !== null && colors.mapClasses[colorIndex]) || colors.mapNoData;
}

function roundOutwards({ min, max }: Interval, decimals: number): Interval {
  const step = 10 ** -decimals;
  const [nearestMin, nearestMax] = [roundToDecimals(min, decimals), roundToDecimals(max, decimals)];
  return {
    min: nearestMin > min ? roundToDecimals(nearestMin - step, decimals) : nearestMin,
    max: nearestMax < max ? roundToDecimals(nearestMax + step, decimals) : nearestMax,
  };
}

/** Whether the rounded intervals at most touch, and neither takes in a value of the other. */
function areSeparate(lower: Interval, upper: Interval, decimals: number): boolean {
  const lowerEnd = roundOutwards(lower, decimals).max;
  const upperStart = roundOutwards(upper, decimals).min;
  return lowerEnd <= upperStart && lowerEnd < upper.min && lower.max < upperStart;
}

function listMagnitudes(intervals: Interval[]): number[] {
  return intervals.flatMap(({ min, max }) => [Math.abs(min), Math.abs(max)]);
}

/** Returns the fewest decimals that give the largest bound two digits and keep `intervals` separate. */
function findDecimals(intervals: Interval[], exactDecimals: number): number {
  const maxMagnitude = Math.max(...listMagnitudes(intervals));
  const isSufficient = (decimals: number): boolean =>
    maxMagnitude * 10 ** decimals >= 10 &&
    pairs(intervals).every(([lower, upper]) => areSeparate(lower, upper, decimals));
  return range(exactDecimals).find(isSufficient) ?? exactDecimals;
}

/** Labels each class with short bounds that hold all of its values and none of another's: `23–34`, `5–41 bn`. */
export function formatClassLabels(classes: Interval[], format: FigureFormat, separator: DecimalSeparator): string[] {
  const abbreviation = findAbbreviation((median(listMagnitudes(classes)) ?? 0) * 10 ** format.unitMultiplier);
  const exponent = (abbreviation?.exponent ?? 0) - format.unitMultiplier;
  const exactDecimals = getFigureDecimals(format) + exponent;
  const scaleValue = (value: number): number => roundToDecimals(value / 10 ** exponent, exactDecimals);
  const scaleInterval = ({ min, max }: Interval): Interval => ({ min: scaleValue(min), max: scaleValue(max) });
  // A class of one value shows that value, and the other labels match its decimals.
  const isExact = !abbreviation && classes.some(({ min, max }) => min === max);
  const decimals = isExact ? exactDecimals : findDecimals(classes.map(scaleInterval), exactDecimals);

  return classes.map((valueClass) => {
    if (valueClass.min === valueClass.max) {
      return formatFigure(valueClass.min, { ...format, isPercentage: false, currency: null }, separator);
    }
    const { min, max } = roundOutwards(scaleInterval(valueClass), decimals);
    // A dash beside a minus sign is hard to read.
    const bounds = [min, max].map((bound) => formatNumber(bound, decimals, separator)).join(min < 0 ? " to " : "–");
    return abbreviation ? `${bounds} ${abbreviation.suffix}` : bounds;
  });
}

/** Lists the classes from low to high, then grey if a country has no value. */
export function buildLegend(
  { classes, format, missingCountries }: Choropleth,
  colors: Colors,
  separator: DecimalSeparator,
): ClassLegendEntry[] {
  const labels = formatClassLabels(classes, format, separator);
  if (missingCountries.length > 0) labels.push(NO_VALUE_LABEL);
  return labels.map((label, index) => ({ label, color: getClassColor(classes[index]?.colorIndex ?? null, colors) }));
}
