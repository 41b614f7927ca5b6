import { computeChange } from "./change";

it("rounds both changes to the series' decimals", () => {
  expect(computeChange({ latest: 1.1684, previous: 1.1707, decimals: 4 })).toEqual({
    absolute: -0.0023,
    percent: -0.1965,
  });
});

it("has no percent change from zero", () => {
  expect(computeChange({ latest: 0.75, previous: 0, decimals: 2 }).percent).toBeNull();
});

it("divides by the magnitude of a negative previous value", () => {
  expect(computeChange({ latest: -1, previous: -2, decimals: 1 }).percent).toBe(50);
});

it("rounds an exact half up despite binary subtraction error", () => {
  expect(computeChange({ latest: 2.15, previous: 2.1, decimals: 1 }).absolute).toBe(0.1);
});

it("never returns negative zero", () => {
  expect(computeChange({ latest: 2.01, previous: 2.02, decimals: 1 }).absolute).toBe(0);
});
