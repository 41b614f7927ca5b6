import { formatAbsoluteChange, formatFigure } from "./figure";
import { formatNumber } from "./number";

const RATE = { decimals: 4, isPercentage: false, unitMultiplier: 0, currency: null };
const PERCENT = { ...RATE, decimals: 1, isPercentage: true };
const EUR_MILLION = { ...RATE, decimals: 0, unitMultiplier: 6, currency: "EUR" };

it.each([
  [1234567.891, 2, "dot", "1,234,567.89"],
  [1234567.891, 2, "comma", "1.234.567,89"],
  [1.005, 2, "dot", "1.01"],
  [-2.5, 0, "dot", "−3"],
  [-0.04, 1, "dot", "0.0"],
  [null, 1, "dot", "–"],
])("formats the number %s with %s decimals and a %s as %s", (value, decimals, separator, expected) => {
  expect(formatNumber(value, decimals, separator)).toBe(expected);
});

it.each([
  ["1.1684", 1.1684, RATE],
  ["−2.9%", -2.9, PERCENT],
  ["€16.50 tn", 16_500_000, EUR_MILLION],
  ["−€45.20 bn", -45_200, EUR_MILLION],
  ["€1.00 tn", 999_999, EUR_MILLION],
  ["−€400,000", -0.4, EUR_MILLION],
])("formats the figure %s", (expected, value, format) => {
  expect(formatFigure(value, format, "dot")).toBe(expected);
});

it.each([
  ["−0.0023", -0.0023, RATE],
  ["+0.1 pp", 0.1, PERCENT],
  ["Unchanged", 0, PERCENT],
])("formats the change %s", (expected, change, format) => {
  expect(formatAbsoluteChange(change, format, "dot")).toBe(expected);
});
