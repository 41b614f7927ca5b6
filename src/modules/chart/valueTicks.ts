import { range } from "d3-array";
import { findAbbreviation } from "../format/figure";
import { formatNumber, type DecimalSeparator } from "../format/number";

const STEP_MANTISSAS = [1, 2, 2.5, 5];
const MIN_SHARED_SPAN_RATIO = 1 / 3;

/** The amounts that one axis must cover, in base units. */
export interface AmountExtent {
  min: number;
  max: number;
  /** The smallest difference that the series' decimals can show. */
  resolution: number;
}

export interface ValueTick {
  amount: number;
  label: string;
}

/** The ticks are the multiples `firstIndex` to `lastIndex` of the step `mantissa` × 10^`exponent`. */
interface TickRange {
  mantissa: number;
  exponent: number;
  firstIndex: number;
  lastIndex: number;
}

function findTickRange({ min, max, resolution }: AmountExtent, maxIntervalCount: number): TickRange {
  const padding = min === max ? Math.max(Math.abs(max) / 20, resolution) : 0;
  const minStep = Math.max((max - min + 2 * padding) / maxIntervalCount, resolution);
  for (let exponent = Math.floor(Math.log10(minStep) + 1e-9); ; exponent++) {
    for (const mantissa of STEP_MANTISSAS) {
      // Rounding removes the binary error that makes 1.15 / 0.05 less than 23.
      const countSteps = (amount: number): number => Number((amount / (mantissa * 10 ** exponent)).toFixed(9));
      const firstIndex = Math.floor(countSteps(min - padding));
      const lastIndex = Math.max(Math.ceil(countSteps(max + padding)), firstIndex + 1);
      if (lastIndex - firstIndex <= maxIntervalCount) return { mantissa, exponent, firstIndex, lastIndex };
    }
  }
}

/** Extends the ranges to one tick count, so that their axes share the grid lines, and the zero line if all have one. */
function alignTickRanges(ranges: TickRange[]): TickRange[] {
  if (ranges.every(({ firstIndex, lastIndex }) => firstIndex <= 0 && lastIndex >= 0)) {
    const firstIndex = Math.min(...ranges.map((tickRange) => tickRange.firstIndex));
    const lastIndex = Math.max(...ranges.map((tickRange) => tickRange.lastIndex));
    return ranges.map((tickRange) => ({ ...tickRange, firstIndex, lastIndex }));
  }
  const intervalCount = Math.max(...ranges.map(({ firstIndex, lastIndex }) => lastIndex - firstIndex));
  return ranges.map((tickRange) => ({ ...tickRange, lastIndex: tickRange.firstIndex + intervalCount }));
}

function labelTicks(
  { mantissa, exponent, firstIndex, lastIndex }: TickRange,
  separator: DecimalSeparator,
): ValueTick[] {
  const amounts = range(firstIndex, lastIndex + 1).map((index) => Number(`${index * mantissa}e${exponent}`));
  const abbreviation = findAbbreviation(Math.max(...amounts.map(Math.abs)));
  const labelExponent = abbreviation?.exponent ?? 0;
  const suffix = abbreviation ? ` ${abbreviation.suffix}` : "";
  const decimals = Math.max(labelExponent - exponent + (Number.isInteger(mantissa) ? 0 : 1), 0);
  return amounts.map((amount) => ({
    amount,
    label: amount === 0 ? "0" : formatNumber(amount / 10 ** labelExponent, decimals, separator) + suffix,
  }));
}

/** Gives all axes one extent, so that heights compare across them, unless that would flatten the lines of one. */
export function unifySimilarExtents(extents: AmountExtent[]): AmountExtent[] {
  const union: AmountExtent = {
    min: Math.min(...extents.map(({ min }) => min)),
    max: Math.max(...extents.map(({ max }) => max)),
    resolution: Math.max(...extents.map(({ resolution }) => resolution)),
  };
  const areSimilar = extents.every(({ min, max }) => max - min >= (union.max - union.min) * MIN_SHARED_SPAN_RATIO);
  return areSimilar ? extents.map(() => union) : extents;
}

/** Returns ascending round ticks for each axis of one plot. The first and last tick enclose the axis' extent. */
export function buildValueTicks(
  extents: AmountExtent[],
  maxIntervalCount: number,
  separator: DecimalSeparator,
): ValueTick[][] {
  // An extent that spans zero needs two intervals, however large the step.
  const ranges = extents.map((extent) => findTickRange(extent, Math.max(maxIntervalCount, 2)));
  return alignTickRanges(ranges).map((tickRange) => labelTicks(tickRange, separator));
}
