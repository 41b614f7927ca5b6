import { sort } from "d3-array";
import * as fc from "fast-check";
import { fromEpochDay } from "./days";
import { findPeriodIndex } from "./periodSearch";

it("finds the same index as a linear scan, however uneven the periods", () => {
  const daysArbitrary = fc.uniqueArray(fc.nat(300), { maxLength: 100, size: "max" });
  const property = fc.property(daysArbitrary, fc.nat(300), (days, day) => {
    const observations = sort(days).map((observationDay) => ({ period: fromEpochDay(observationDay) }));
    const date = fromEpochDay(day);

    expect(findPeriodIndex(observations, date)).toBe(observations.findLastIndex(({ period }) => period <= date));
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});
