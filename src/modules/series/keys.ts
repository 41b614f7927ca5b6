import { superset } from "d3-array";

/** The most series that the server resolves for one key pattern. */
const MAX_KEY_COMBINATIONS = 300;

const KEY_SYNTAX = /^\w+(\.\w+(\+\w+)*)+$/;

/** Returns the form in which the server and the cache identify a series key or key pattern. */
export function normalizeKey(text: string): string {
  return text
    .replace(/\s/g, "")
    .toUpperCase()
    .replace("/", ".")
    .split(".")
    .map((segment) => [...new Set(segment.split("+"))].sort().join("+"))
    .join(".");
}

export function countKeyCombinations(keyPattern: string): number {
  return keyPattern.split(".").reduce((count, segment) => count * segment.split("+").length, 1);
}

/** Whether /series and /latest accept `key`: a series key, or a `+` pattern with no wildcard. */
export function isValidKey(key: string): boolean {
  return KEY_SYNTAX.test(key) && countKeyCombinations(key) <= MAX_KEY_COMBINATIONS;
}

/** `keyPattern` must be valid, so that its codes hold no character with a meaning in a regular expression. */
export function compileKeyPattern(keyPattern: string): RegExp {
  const segments = keyPattern
    .split(".")
    .map((segment) => (segment === "" ? "\\w+" : `(?:${segment.replaceAll("+", "|")})`));
  return new RegExp(`^${segments.join("\\.")}$`);
}

export function matchesKeyPattern(seriesKey: string, keyPattern: string): boolean {
  return compileKeyPattern(keyPattern).test(seriesKey);
}

/** Whether `outerPattern` matches every key that `innerPattern` does. Neither has a wildcard. */
export function containsKeyPattern(outerPattern: string, innerPattern: string): boolean {
  const [outerSegments, innerSegments] = [outerPattern.split("."), innerPattern.split(".")];
  return (
    outerSegments.length === innerSegments.length &&
    innerSegments.every((segment, index) => superset(outerSegments[index]!.split("+"), segment.split("+")))
  );
}

/** Returns the entries of `keyPatterns` that match no series of `seriesList`. */
export function findUnresolvedKeys(seriesList: { key: string }[], keyPatterns: string[]): string[] {
  return keyPatterns.filter((keyPattern) => !seriesList.some(({ key }) => matchesKeyPattern(key, keyPattern)));
}
