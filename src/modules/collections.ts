export function countDistinct<Item>(items: Item[], getValue: (item: Item) => unknown): number {
  return new Set(items.map(getValue)).size;
}

/** Returns the value that `getValue` gives for every item, or undefined if they differ. */
export function findSharedValue<Item, Value>(items: Item[], getValue: (item: Item) => Value): Value | undefined {
  const [value, ...otherValues] = new Set(items.map(getValue));
  return otherValues.length === 0 ? value : undefined;
}
