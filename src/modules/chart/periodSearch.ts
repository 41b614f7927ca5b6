import type { Observation } from "../api/types";
import { periodStartBisector } from "../series/observations";
import { countDaysBetween, parsePeriod, type IsoDate } from "../series/period";

/**
 * Returns the index of the last observation that starts on or before `date`, or −1.
 * Periods are about evenly spaced, so an exponential search from the interpolated index ends in a few steps.
 */
export function findPeriodIndex(observations: Observation[], date: IsoDate): number {
  if (observations.length === 0) return -1;
  const lastIndex = observations.length - 1;
  const getStart = (index: number): IsoDate => parsePeriod(observations[index]!.period).start;
  const [firstStart, lastStart] = [getStart(0), getStart(lastIndex)];
  if (date < firstStart) return -1;
  if (date >= lastStart) return lastIndex;

  let lowIndex = Math.floor((lastIndex * countDaysBetween(firstStart, date)) / countDaysBetween(firstStart, lastStart));
  let highIndex = lowIndex + 1;
  for (let step = 1; getStart(lowIndex) > date; step *= 2) lowIndex = Math.max(lowIndex - step, 0);
  for (let step = 1; getStart(highIndex) <= date; step *= 2) highIndex = Math.min(highIndex + step, lastIndex);
  return periodStartBisector.right(observations, date, lowIndex + 1, highIndex) - 1;
}
