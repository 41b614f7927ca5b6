import { least } from "d3-array";

/** Data of several parts is as old as the part with the earliest `fetchedAt`. */
export function findOldestFetch<Item extends { fetchedAt: string }>(items: Item[]): Item | null {
  return least(items, ({ fetchedAt }) => Date.parse(fetchedAt)) ?? null;
}
