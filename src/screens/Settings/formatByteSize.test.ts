import { formatByteSize } from "./formatByteSize";

it.each([
  [0, "0 KB"],
  [1, "1 KB"],
  [999_000, "999 KB"],
  [999_001, "1.0 MB"],
  [3_440_000, "3.4 MB"],
])("formats %i bytes as %s", (sizeBytes, expectedText) => {
  expect(formatByteSize(sizeBytes, "dot")).toBe(expectedText);
});

it("uses the decimal separator", () => {
  expect(formatByteSize(3_440_000, "comma")).toBe("3,4 MB");
});
