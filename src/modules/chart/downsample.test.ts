import { extent, range, rollups } from "d3-array";
import * as fc from "fast-check";
import { selectColumnExtremes, selectSteps } from "./downsample";

const getBusinessDay = (index) => index + 2 * Math.floor(index / 5);
const buildSegment = (values) => ({ days: range(values.length).map(getBusinessDay), values });

it("reduces a pixel column to its minimum and maximum in time order, between the segment's ends", () => {
  expect(selectColumnExtremes(buildSegment([5, 6, 9, 4, 1, 3, 5]), 0, 0.1)).toEqual([0, 2, 4, 6]);
});

it("keeps the minimum and maximum of every pixel column", () => {
  const valuesArbitrary = fc.array(fc.integer({ min: -99, max: 99 }), { minLength: 1, maxLength: 300, size: "max" });
  const property = fc.property(valuesArbitrary, fc.constantFrom(1 / 32, 3 / 16, 2), (values, pixelsPerDay) => {
    const getColumnExtents = (indices) =>
      rollups(
        indices,
        (columnIndices) => extent(columnIndices, (index) => values[index]),
        (index) => Math.floor(5.25 + getBusinessDay(index) * pixelsPerDay),
      );

    const indices = selectColumnExtremes(buildSegment(values), 5.25, pixelsPerDay);

    expect(getColumnExtents(indices)).toEqual(getColumnExtents(range(values.length)));
  });

  fc.assert(property, { seed: 1 });
});

it("reduces a step line to its changes and its end", () => {
  expect(selectSteps(buildSegment([2, 2, 3, 3, 3, 2, 2]))).toEqual([0, 2, 5, 6]);
});
