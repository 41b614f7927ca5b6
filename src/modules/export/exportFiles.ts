import { millisecondsInDay } from "date-fns/constants";
import type { ExportAdapter, ExportPath } from "../../adapters/exportAdapter";
import { toIsoDate } from "../series/period";
import { buildFileName } from "./fileName";

/** By file extension. */
export const MIME_TYPES = {
  csv: "text/csv",
  pdf: "application/pdf",
  png: "image/png",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

export type ExportFormat = keyof typeof MIME_TYPES;

// The share sheet closes before the receiving app reads the file: a mail app may do so only once it is online.
const RETENTION_MS = millisecondsInDay;

export function buildExportPath(name: string, format: ExportFormat, currentTime: number): ExportPath {
  return { directoryName: String(currentTime), fileName: buildFileName(name, toIsoDate(currentTime), format) };
}

export function deleteExpiredExports(adapter: ExportAdapter, currentTime: number): void {
  for (const directoryName of adapter.listDirectoryNames()) {
    if (currentTime - Number(directoryName) < RETENTION_MS) continue;
    try {
      adapter.deleteDirectory(directoryName);
    } catch {
      // The next export tries again; a leftover directory must not block this one.
    }
  }
}
