import type { Series } from "../../src/modules/api/types";

interface Measure extends Partial<Series> {
  decimals: number;
  /** The newest value of a series that is not a country's. */
  latestValue: number;
  /** The change from one period to the next, and from one country to the next in name order. */
  step: number;
}

function buildPercentage(unit: string, latestValue: number, decimals: number): Measure {
  return { unit, latestValue, decimals, step: 10 ** -decimals, isPercentage: true };
}

const EURO_MILLIONS = { unit: "EUR million", baseUnit: "EUR", currency: "EUR", unitMultiplier: 6, decimals: 0 };

const MEASURES: [keyExpression: RegExp, measure: Measure][] = [
  [/^FM/, { ...buildPercentage("% per year", 2.75, 2), step: 0.25, isPolicyRate: true }],
  [/^(EST|IRS|MIR)/, buildPercentage("% per year", 3.45, 2)],
  [/^LFSI/, buildPercentage("% of labour force", 6.5, 1)],
  [/^BLS/, buildPercentage("%", 7, 1)],
  [/\.GD\./, { ...buildPercentage("% of GDP", 88.2, 1), step: 1.5 }],
  [/\.XDC_R_B1GQ/, buildPercentage("% of GDP", 1.9, 1)],
  [/\.YR\./, { unit: "Years", latestValue: 8.3, decimals: 1, step: 0.1 }],
  [/\.INX$|\.EN00\./, { unit: "Index, 2025 = 100", latestValue: 104.25, decimals: 2, step: 0.25 }],
  [/^BSI.*\.E$/, { ...EURO_MILLIONS, latestValue: 17_650_000, step: 40_000 }],
  [/^BSI/, buildPercentage("% year on year", 3.6, 1)],
];

export function getMeasure(key: string): Measure {
  const [, , currency, , exchangeRateType] = key.split(".");
  if (exchangeRateType === "SP00") {
    return { unit: `${currency} per euro`, latestValue: 1.0844, decimals: 4, step: 0.0012 };
  }
  return MEASURES.find(([keyExpression]) => keyExpression.test(key))?.[1] ?? buildPercentage("% year on year", 2.1, 1);
}
