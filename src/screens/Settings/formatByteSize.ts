import { formatNumber, type DecimalSeparator } from "../../modules/format/number";

/** Uses decimal units, as both systems' storage settings do. Rounds kilobytes up, so only an empty cache reads 0. */
export function formatByteSize(sizeBytes: number, separator: DecimalSeparator): string {
  const kilobytes = Math.ceil(sizeBytes / 1_000);
  return kilobytes < 1_000 ? `${kilobytes} KB` : `${formatNumber(sizeBytes / 1_000_000, 1, separator)} MB`;
}
