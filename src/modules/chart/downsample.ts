import { range } from "d3-array";
import type { EpochDay } from "./days";
import type { Segment } from "./trace";

/** Returns the index of the first day from `nextColumnDay` on, or else the last index. */
function findColumnEnd(days: EpochDay[], startIndex: number, nextColumnDay: EpochDay): number {
  // A column holds at most one value per day, and in a daily series nearly that many, so the search runs backwards.
  let endIndex = Math.min(startIndex + nextColumnDay - days[startIndex]!, days.length - 1);
  while (days[endIndex - 1]! >= nextColumnDay) endIndex--;
  return Math.max(endIndex, startIndex + 1);
}

/** Returns the ascending indices of the segment's two ends and of each pixel column's minimum and maximum. */
export function selectColumnExtremes({ days, values }: Segment, xOrigin: number, pixelsPerDay: number): number[] {
  const lastIndex = days.length - 1;
  const indices = [0];

  let startIndex = 1;
  while (startIndex < lastIndex) {
    const column = Math.floor(xOrigin + days[startIndex]! * pixelsPerDay);
    const endIndex = findColumnEnd(days, startIndex, Math.ceil((column + 1 - xOrigin) / pixelsPerDay));
    const columnValues = values.slice(startIndex, endIndex);
    const minIndex = startIndex + columnValues.indexOf(Math.min(...columnValues));
    const maxIndex = startIndex + columnValues.indexOf(Math.max(...columnValues));
    if (minIndex === maxIndex) indices.push(minIndex);
    else indices.push(Math.min(minIndex, maxIndex), Math.max(minIndex, maxIndex));
    startIndex = endIndex;
  }
  if (lastIndex > 0) indices.push(lastIndex);
  return indices;
}

/** Returns the indices that draw a step line without loss: its two ends and every change. */
export function selectSteps({ values }: Segment): number[] {
  return range(values.length).filter((index) => index === values.length - 1 || values[index] !== values[index - 1]);
}
