export type DecimalSeparator = "dot" | "comma";

const MINUS_SIGN = "−";
const SEPARATORS = { dot: { decimal: ".", group: "," }, comma: { decimal: ",", group: "." } };

/** Rounds half away from zero on the decimal value, so 1.005 becomes 1.01, where `toFixed` gives 1.00. */
export function roundToDecimals(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  const magnitude = Math.round(Number((Math.abs(value) * factor).toPrecision(15))) / factor;
  return value < 0 && magnitude !== 0 ? -magnitude : magnitude;
}

/** Formats a missing value as a dash. */
export function formatNumber(value: number | null, decimals: number, separator: DecimalSeparator): string {
  if (value === null) return "–";
  const { decimal, group } = SEPARATORS[separator];
  const rounded = roundToDecimals(value, decimals);
  const [integerDigits = "", fractionDigits] = Math.abs(rounded).toFixed(decimals).split(".");
  const sign = rounded < 0 ? MINUS_SIGN : "";
  return sign + integerDigits.replace(/\B(?=(\d{3})+$)/g, group) + (fractionDigits ? decimal + fractionDigits : "");
}

export function getSignSymbol(value: number): string {
  if (value === 0) return "";
  return value > 0 ? "+" : MINUS_SIGN;
}
