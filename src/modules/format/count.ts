import { formatNumber, type DecimalSeparator } from "./number";

/** Formats a count with its noun: "1 dataset", "1,200 values", "3 series". */
export function formatCount(count: number, singularNoun: string, separator: DecimalSeparator): string {
  const noun = count === 1 || singularNoun === "series" ? singularNoun : `${singularNoun}s`;
  return `${formatNumber(count, 0, separator)} ${noun}`;
}
