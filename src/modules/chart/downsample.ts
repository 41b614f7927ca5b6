import { range } from "d3-array";
import type { Segment } from "./trace";

/** Returns the ascending indices of the segment's two ends and of each pixel column's minimum and maximum. */
export function selectColumnExtremes({ days, observations }: Segment, xOrigin: number, pixelsPerDay: number): number[] {
  const lastIndex = days.length - 1;
  const indices = [0];

  let index = 1;
  while (index < lastIndex) {
    const column = Math.floor(xOrigin + days[index]! * pixelsPerDay);
    const nextColumnDay = Math.ceil((column + 1 - xOrigin) / pixelsPerDay);
    let minIndex = index;
    let maxIndex = index;
    let minValue = observations[index]!.value;
    let maxValue = minValue;
    for (index++; index < lastIndex && days[index]! < nextColumnDay; index++) {
      const { value } = observations[index]!;
      if (value < minValue) {
        minValue = value;
        minIndex = index;
      } else if (value > maxValue) {
        maxValue = value;
        maxIndex = index;
      }
    }
    if (minIndex === maxIndex) indices.push(minIndex);
    else indices.push(Math.min(minIndex, maxIndex), Math.max(minIndex, maxIndex));
  }
  if (lastIndex > 0) indices.push(lastIndex);
  return indices;
}

/** Returns the indices that draw a step line without loss: its two ends and every change. */
export function selectSteps({ observations }: Segment): number[] {
  return range(observations.length).filter(
    (index) => index === observations.length - 1 || observations[index]?.value !== observations[index - 1]?.value,
  );
}
