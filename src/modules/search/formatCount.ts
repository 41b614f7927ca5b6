import { formatNumber, type DecimalSeparator } from "../format/number";

/** Formats a small count with its regular noun: "1 dataset", "12 datasets". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? "" : "s"}`;
}

export function formatSeriesCount(seriesCount: number, separator: DecimalSeparator): string {
  return `${formatNumber(seriesCount, 0, separator)} series`;
}
