/** Finds a dimension of a series or of a dataset. */
export function findDimension<Dimension extends { id: string }>(
  { dimensions }: { dimensions: Dimension[] },
  dimensionId: string | undefined,
): Dimension | undefined {
  return dimensions.find(({ id }) => id === dimensionId);
}
