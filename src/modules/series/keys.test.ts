import { isValidKey, matchesKeyPattern, normalizeKey } from "./keys";

it("normalises case, spaces, the slash and the order of codes", () => {
  expect(normalizeKey(" exr/d. usd+gbp+usd .eur.sp00.a ")).toBe("EXR.D.GBP+USD.EUR.SP00.A");
});

it.each(["", "EXR", "EXR.D..EUR", "EXR.D.US$.EUR", "EXR.D.USD+.EUR"])("rejects the key %j", (key) => {
  expect(isValidKey(key)).toBe(false);
});

it("rejects a pattern with more than 300 combinations", () => {
  expect(isValidKey("X.A+B+C+D+E+F+G.A+B+C+D+E+F+G.A+B+C+D+E+F+G")).toBe(false);
});

it.each([
  ["EXR.D.GBP+USD.EUR", true],
  ["EXR.D..EUR", true],
  ["EXR.D.US.EUR", false],
  ["EXR.D.USD", false],
])("matches EXR.D.USD.EUR against %s: %s", (keyPattern, expected) => {
  expect(matchesKeyPattern("EXR.D.USD.EUR", keyPattern)).toBe(expected);
});
