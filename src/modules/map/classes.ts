import { ascending, least, range, sort } from "d3-array";

export interface ValueClass {
  /** The lowest and highest value in the class. */
  min: number;
  max: number;
  /** An index into the theme's `mapClasses`. */
  colorIndex: number;
}

const MAX_CLASS_COUNT = 5;

/** Spreads fewer classes over the whole colour scale, so that neighbours stay distinct. */
function getColorIndex(classIndex: number, classCount: number): number {
  const fraction = classCount === 1 ? 0.5 : classIndex / (classCount - 1);
  return Math.round(fraction * (MAX_CLASS_COUNT - 1));
}

/** Splits ascending `values` into at most `groupCount` groups of about equal size, never between equal values. */
function splitEvenly(values: number[], groupCount: number): number[][] {
  const splitIndexes = range(1, values.length).filter((index) => values[index] !== values[index - 1]);
  const splitCount = Math.min(groupCount - 1, splitIndexes.length);
  if (splitCount === 0) return [values];
  // Each later split needs an index of its own.
  const candidates = splitIndexes.slice(0, splitIndexes.length - splitCount + 1);
  const splitIndex = least(candidates, (index) => Math.abs(index - values.length / groupCount));
  return [values.slice(0, splitIndex), ...splitEvenly(values.slice(splitIndex), groupCount - 1)];
}

/**
 * Returns five ascending quantile classes, or one per distinct value if there are fewer. `values` is not empty.
 * d3's quantile scale is no substitute: ties make its thresholds coincide, which leaves classes empty.
 */
export function buildQuantileClasses(values: number[]): ValueClass[] {
  const groups = splitEvenly(sort(values, ascending), MAX_CLASS_COUNT);
  return groups.map((group, index) => ({
    min: Math.min(...group),
    max: Math.max(...group),
    colorIndex: getColorIndex(index, groups.length),
  }));
}
