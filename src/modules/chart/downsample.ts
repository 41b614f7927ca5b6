import { range } from "d3-array";
import type { ScaleLinear } from "d3-scale";
import type { Segment } from "./trace";

/** Returns the ascending indices of the segment's two ends and of each pixel column's minimum and maximum. */
export function selectColumnExtremes({ days, values }: Segment, xScale: ScaleLinear<number, number>): number[] {
  const origin = xScale(0);
  const pixelsPerDay = xScale(1) - origin;
  const pointCount = days.length;
  const indices = new Set([0]);

  for (let index = 0; index < pointCount;) {
    const column = Math.floor(origin + days[index]! * pixelsPerDay);
    const nextColumnDay = (column + 1 - origin) / pixelsPerDay;
    let minIndex = index;
    let maxIndex = index;
    let minValue = values[index]!;
    let maxValue = minValue;
    for (index++; index < pointCount && days[index]! < nextColumnDay; index++) {
      const value = values[index]!;
      if (value < minValue) {
        minValue = value;
        minIndex = index;
      } else if (value > maxValue) {
        maxValue = value;
        maxIndex = index;
      }
    }
    indices.add(Math.min(minIndex, maxIndex)).add(Math.max(minIndex, maxIndex));
  }
  return [...indices.add(pointCount - 1)];
}

/** Returns the indices that draw a step line without loss: its two ends and every change. */
export function selectSteps({ values }: Segment): number[] {
  return range(values.length).filter((index) => values[index] !== values[index - 1] || index === values.length - 1);
}
