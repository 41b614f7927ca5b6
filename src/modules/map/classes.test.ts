import { range } from "d3-array";
import { buildQuantileClasses } from "./classes";

function listBounds(values) {
  return buildQuantileClasses(values).map(({ min, max }) => `${min}..${max}`);
}

it("splits 27 distinct values into five classes of five or six", () => {
  expect(listBounds(range(27, 0, -1))).toEqual(["1..5", "6..10", "11..16", "17..21", "22..27"]);
});

it("keeps equal values in one class", () => {
  expect(listBounds([1, 1, 1, 2, 3, 4, 5, 6, 7, 8])).toEqual(["1..1", "2..3", "4..5", "6..6", "7..8"]);
});

it("fills five classes when most values are equal", () => {
  expect(listBounds([1, 2, 3, 4, ...Array(23).fill(5)])).toEqual(["1..1", "2..2", "3..3", "4..4", "5..5"]);
});

it("gives fewer distinct values fewer classes, spread over the colour scale", () => {
  expect(buildQuantileClasses([-1, 0, 0, 2, 2]).map(({ colorIndex }) => colorIndex)).toEqual([0, 2, 4]);
});

it("gives constant values one class in the middle colour", () => {
  expect(buildQuantileClasses([2, 2, 2])).toEqual([{ min: 2, max: 2, colorIndex: 2 }]);
});
