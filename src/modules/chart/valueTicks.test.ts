import * as fc from "fast-check";
import { buildValueTicks } from "./valueTicks";

const getLabels = (extents, separator = "dot") =>
  buildValueTicks(extents, 5, separator).map((ticks) => ticks.map(({ label }) => label));

it.each([
  ["an exchange rate", 0.9565, 1.1837, 0.0001, ["0.95", "1.00", "1.05", "1.10", "1.15", "1.20"]],
  ["bounds that are ticks", 1.15, 1.4, 0.01, ["1.15", "1.20", "1.25", "1.30", "1.35", "1.40"]],
  ["quarter points", 2, 3.25, 0.01, ["2.00", "2.25", "2.50", "2.75", "3.00", "3.25"]],
  ["negative values", -7, -0.4, 0.1, ["−8", "−6", "−4", "−2", "0"]],
  ["trillions", 15.6e12, 17.65e12, 1e6, ["15.5 tn", "16.0 tn", "16.5 tn", "17.0 tn", "17.5 tn", "18.0 tn"]],
  ["a constant", 0.7, 0.7, 0.1, ["0.6", "0.7", "0.8"]],
  ["a constant zero", 0, 0, 0.01, ["−0.01", "0", "0.01"]],
  ["whole numbers", 3, 4, 1, ["3", "4"]],
])("labels round ticks for %s", (_name, min, max, resolution, expectedLabels) => {
  expect(getLabels([{ min, max, resolution }])).toEqual([expectedLabels]);
});

it("uses the decimal separator", () => {
  expect(getLabels([{ min: 1.1, max: 1.3, resolution: 0.1 }], "comma")).toEqual([["1,1", "1,2", "1,3"]]);
});

it("gives two axes the same number of ticks", () => {
  const extents = [
    { min: 1.1, max: 1.3, resolution: 0.1 },
    { min: 100, max: 130, resolution: 10 },
  ];

  expect(getLabels(extents)).toEqual([
    ["1.1", "1.2", "1.3", "1.4"],
    ["100", "110", "120", "130"],
  ]);
});

it("puts the zeros of two axes on one line", () => {
  const extents = [
    { min: -1, max: 1, resolution: 1 },
    { min: 0, max: 20, resolution: 10 },
  ];

  expect(getLabels(extents)).toEqual([
    ["−1", "0", "1", "2"],
    ["−10", "0", "10", "20"],
  ]);
});

it("encloses any extent with ticks whose labels differ", () => {
  const countArbitrary = fc.integer({ min: -1e7, max: 1e7 });
  const property = fc.property(
    countArbitrary,
    fc.nat(1e4),
    fc.integer({ min: -6, max: 9 }),
    (count, span, exponent) => {
      const [min, max, resolution] = [count, count + span, 1].map((digits) => Number(`${digits}e${exponent}`));

      const [ticks] = buildValueTicks([{ min, max, resolution }], 5, "dot");

      expect(ticks[0].amount).toBeLessThanOrEqual(min);
      expect(ticks.at(-1).amount).toBeGreaterThanOrEqual(max);
      expect(new Set(ticks.map(({ label }) => label)).size).toBe(ticks.length);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 300 });
});
