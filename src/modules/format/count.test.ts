import { formatCount } from "./count";

it.each([
  [1, "dataset", "1 dataset"],
  [1200, "value", "1,200 values"],
  [3, "series", "3 series"],
])("formats %i with the noun %s", (count, noun, expected) => {
  expect(formatCount(count, noun, "dot")).toBe(expected);
});
