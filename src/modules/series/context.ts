import type { Series } from "../api/types";
import { formatPeriod } from "../format/date";
import { roundToDecimals, type DecimalSeparator } from "../format/number";
import { createActualValueFilter } from "./observations";
import { addToDate, parsePeriod, type IsoDate } from "./period";
import { describeLastMove } from "./policyRate";

/** A high or a low is notable if it exceeds this many observations and the values of a whole year. */
const MIN_EXCEEDED_COUNT = 4;

function describeExtreme(series: Series, today: IsoDate): string | null {
  const earlier = series.observations.filter(createActualValueFilter(today));
  const latest = earlier.pop();
  const [first, previous] = [earlier.at(0), earlier.at(-1)];
  if (!latest || !first || !previous) return null;

  // Comparing rounded values keeps the claim true for a reader who checks it against the table.
  const latestValue = roundToDecimals(latest.value, series.decimals);
  const getDirection = (value: number): number => Math.sign(latestValue - roundToDecimals(value, series.decimals));
  const direction = getDirection(previous.value);
  const previousExtremeIndex = earlier.findLastIndex(({ value }) => getDirection(value) !== direction);
  const previousExtreme = earlier[previousExtremeIndex];

  const yearEarlier = addToDate(parsePeriod(latest.period).start, { years: -1 });
  const exceededCount = earlier.length - 1 - previousExtremeIndex;
  const isNotable =
    exceededCount >= MIN_EXCEEDED_COUNT && parsePeriod((previousExtreme ?? first).period).start <= yearEarlier;
  if (direction === 0 || !isNotable) return null;

  const since = previousExtreme
    ? formatPeriod(previousExtreme.period)
    : `the series began in ${first.period.slice(0, 4)}`;
  return `${direction > 0 ? "Highest" : "Lowest"} since ${since}`;
}

/** Returns one notable fact about the latest figure of a whole history, or null if there is none. */
export function describeContext(series: Series, today: IsoDate, separator: DecimalSeparator): string | null {
  const last = series.observations.at(-1);
  if (series.isEventSeries && last?.value === null) return `Not applied since ${formatPeriod(last.period)}`;
  return series.isPolicyRate
    ? describeLastMove(series, series.observations, separator)
    : describeExtreme(series, today);
}
