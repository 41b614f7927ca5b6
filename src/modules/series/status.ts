import type { Observation } from "../api/types";
import { hasValue, isProjection } from "./observations";
import type { IsoDate } from "./period";

export const NORMAL_LABEL = "Normal";

const STATUS_LABELS: Record<string, string> = {
  "": NORMAL_LABEL,
  A: NORMAL_LABEL,
  B: "Series break",
  D: "Other definition",
  E: "Estimated",
  F: "Forecast",
  G: "Experimental",
  I: "Imputed",
  J: "Derogation",
  K: "Included elsewhere",
  N: "Not significant",
  P: "Provisional",
  R: "Revised",
  S: "Special event",
  U: "Low reliability",
  V: "Unvalidated",
};

const MISSING_VALUE_LABELS: Record<string, string> = { H: "Holiday", L: "Not collected", Q: "Suppressed" };

export function getStatusLabel({ value, status }: Observation): string {
  if (value === null) return MISSING_VALUE_LABELS[status] ?? "Missing";
  return STATUS_LABELS[status] ?? `Status ${status}`;
}

/** Returns the status in words, or null when it is Normal. */
export function getNotableStatusLabel(observation: Observation): string | null {
  const label = getStatusLabel(observation);
  return label === NORMAL_LABEL ? null : label;
}

/** Like `getNotableStatusLabel`, but marks a future period that the ECB calls Normal or Estimated. */
export function getTableStatusLabel(observation: Observation, projectionCutoff: IsoDate): string | null {
  const isUnmarkedProjection =
    hasValue(observation) && observation.status !== "F" && isProjection(observation, projectionCutoff);
  return isUnmarkedProjection ? "Projection" : getNotableStatusLabel(observation);
}

/** Returns "revised from 2.1", or null if the value was not revised or the revision is too small to show. */
export function describeRevision(
  { value, revisedFrom }: Observation,
  formatValue: (value: number | null) => string,
): string | null {
  if (revisedFrom === undefined || formatValue(revisedFrom) === formatValue(value)) return null;
  return `revised from ${formatValue(revisedFrom)}`;
}
