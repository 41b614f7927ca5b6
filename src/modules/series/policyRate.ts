import type { Observation, SeriesRef } from "../api/types";
import { formatPeriod } from "../format/date";
import { formatAbsoluteChange } from "../format/figure";
import type { DecimalSeparator } from "../format/number";
import { computeChange } from "./change";
import { hasValue } from "./observations";

/** Describes the last change among `observations`, if any: "Last move +0.25 pp on 16 Sep 2026". */
export function describeLastMove(
  series: SeriesRef,
  observations: Observation[],
  separator: DecimalSeparator,
): string | null {
  const values = observations.filter(hasValue);
  const indexBeforeMove = values.findLastIndex(({ value }) => value !== values.at(-1)?.value);
  const [before, after] = [values[indexBeforeMove], values[indexBeforeMove + 1]];
  if (!before || !after) return null;
  const { absolute } = computeChange({ latest: after.value, previous: before.value, decimals: series.decimals });
  return `Last move ${formatAbsoluteChange(absolute, series, separator)} on ${formatPeriod(after.period)}`;
}
