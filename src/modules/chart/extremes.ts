import { greatest, least } from "d3-array";
import type { Observation } from "../api/types";
import { createActualValueFilter, hasValue, type ValuedObservation } from "../series/observations";
import type { IsoDate } from "../series/period";

export interface Extremes {
  low: ValuedObservation;
  high: ValuedObservation;
}

/** Returns the first lowest and highest value. As for the latest value, projections count only if nothing else does. */
export function findExtremes(observations: Observation[], today: IsoDate): Extremes | null {
  const actualValues = observations.filter(createActualValueFilter(today));
  const candidates = actualValues.length > 0 ? actualValues : observations.filter(hasValue);
  const low = least(candidates, ({ value }) => value);
  const high = greatest(candidates, ({ value }) => value);
  return low && high ? { low, high } : null;
}
