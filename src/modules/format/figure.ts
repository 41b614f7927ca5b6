import type { SeriesRef } from "../api/types";
import { formatNumber, getSignSymbol, roundToDecimals, type DecimalSeparator } from "./number";

export type FigureFormat = Pick<SeriesRef, "decimals" | "isPercentage" | "unitMultiplier" | "currency">;

const ABBREVIATED_DECIMALS = 2;
const CURRENCY_SYMBOLS: Record<string, string> = { EUR: "€", USD: "$", GBP: "£" };
const ABBREVIATIONS = [
  { exponent: 12, suffix: "tn" },
  { exponent: 9, suffix: "bn" },
  { exponent: 6, suffix: "m" },
];

/** Returns the abbreviation for an amount in base units, or undefined below one million. */
export function findAbbreviation(amount: number): { exponent: number; suffix: string } | undefined {
  // Five significant digits make 999.999 bn read 1.00 tn instead of 1,000.00 bn.
  const magnitude = Number(Math.abs(amount).toPrecision(5));
  return ABBREVIATIONS.find(({ exponent }) => magnitude >= 10 ** exponent);
}

/** Returns the decimals of a value that a figure can show: 0.4 in `EUR million` is €400,000, whatever its `decimals`. */
export function getFigureDecimals(format: FigureFormat): number {
  return Math.max(format.decimals, format.unitMultiplier);
}

function formatMagnitude(value: number, format: FigureFormat, separator: DecimalSeparator): string {
  const amount = Math.abs(value) * 10 ** format.unitMultiplier;
  const symbol = CURRENCY_SYMBOLS[format.currency ?? ""] ?? "";
  const abbreviation = findAbbreviation(amount);
  if (abbreviation) {
    const digits = formatNumber(amount / 10 ** abbreviation.exponent, ABBREVIATED_DECIMALS, separator);
    return `${symbol}${digits} ${abbreviation.suffix}`;
  }
  return symbol + formatNumber(amount, getFigureDecimals(format) - format.unitMultiplier, separator);
}

/**
 * Formats a value for a headline, card or legend: `1.1684`, `2.1%`, `€17.65 tn`.
 * It applies the unit multiplier, so the unit to show beside it is `baseUnit`, never `unit`.
 */
export function formatFigure(value: number | null, format: FigureFormat, separator: DecimalSeparator): string {
  if (value === null) return formatNumber(value, format.decimals, separator);
  const sign = getSignSymbol(Math.min(roundToDecimals(value, getFigureDecimals(format)), 0));
  return sign + formatMagnitude(value, format, separator) + (format.isPercentage ? "%" : "");
}

/** Formats an absolute change from `computeChange`: `−0.0023`, `+0.1 pp`, `+€45.20 bn`, `Unchanged`. */
export function formatAbsoluteChange(change: number, format: FigureFormat, separator: DecimalSeparator): string {
  if (change === 0) return "Unchanged";
  return getSignSymbol(change) + formatMagnitude(change, format, separator) + (format.isPercentage ? " pp" : "");
}

export function formatPercentChange(percent: number, decimals: number, separator: DecimalSeparator): string {
  return `${getSignSymbol(percent)}${formatNumber(Math.abs(percent), decimals, separator)}%`;
}
