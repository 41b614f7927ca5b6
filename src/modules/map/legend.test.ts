import * as fc from "fast-check";
import { buildQuantileClasses } from "./classes";
import { formatClassLabels } from "./legend";

const PERCENTAGE = { decimals: 3, isPercentage: true, unitMultiplier: 0, currency: null };
const EURO_MILLIONS = { decimals: 0, isPercentage: false, unitMultiplier: 6, currency: "EUR" };

function formatLabels(lowerBounds, upperBounds, format = PERCENTAGE, separator = "dot") {
  return formatClassLabels(
    [lowerBounds, upperBounds].map(([min, max]) => ({ min, max })),
    format,
    separator,
  );
}

it("rounds bounds outwards", () => {
  expect(formatLabels([23.881, 33.133], [96.897, 152.491])).toEqual(["23–34", "96–153"]);
});

it("adds decimals until no value lies in two classes", () => {
  expect(formatLabels([48.096, 62.323], [62.768, 84.886])).toEqual(["48.0–62.4", "62.7–84.9"]);
});

it("joins a negative bound with a word", () => {
  expect(formatLabels([-7.25, -3.04], [-0.5, 2.4])).toEqual(["−7.3 to −3.0", "−0.5 to 2.4"]);
});

it("labels a class of one value with that value", () => {
  expect(formatLabels([3.416, 3.535], [3.917, 3.917])).toEqual(["3.416–3.535", "3.917"]);
});

it("abbreviates large amounts", () => {
  expect(formatLabels([5_400, 40_120], [310_000, 3_305_200], EURO_MILLIONS)).toEqual(["5–41 bn", "310–3,306 bn"]);
});

it("uses the chosen decimal separator", () => {
  expect(formatLabels([1.1, 2.1], [2.2, 2.6], PERCENTAGE, "comma")).toEqual(["1,1–2,1", "2,2–2,6"]);
});

it("puts every value inside the label of its own class and of no other", () => {
  const thousandths = fc.oneof(fc.integer({ min: -200_000, max: 200_000 }), fc.integer({ min: -20, max: 20 }));
  const valuesArbitrary = fc.array(
    thousandths.map((count) => count / 1000),
    { minLength: 1, maxLength: 27, size: "max" },
  );
  const property = fc.property(valuesArbitrary, (values) => {
    const classes = buildQuantileClasses(values);
    const labelBounds = formatClassLabels(classes, PERCENTAGE, "dot").map((label) =>
      label
        .replaceAll("−", "-")
        .split(/–| to /)
        .map(Number),
    );
    for (const value of values) {
      const expectedMatches = classes.map(({ min, max }) => min <= value && value <= max);
      expect(labelBounds.map((bounds) => bounds[0] <= value && value <= bounds.at(-1))).toEqual(expectedMatches);
    }
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
