import { ascending, sum } from "d3-array";
import * as v from "valibot";
import type { CacheFilesAdapter } from "../../adapters/types";
import { cacheEntrySchema, type CacheEntry } from "./cacheEntry";

const MAX_CACHE_SIZE_BYTES = 50_000_000;

/** Part of every file's key. Increment it when the app can no longer read the entries of an earlier release. */
const CACHE_FORMAT_VERSION = 1;

export interface FileCache {
  readEntry(requestKey: string): Promise<CacheEntry | null>;
  writeEntries(entries: CacheEntry[]): Promise<void>;
  getSizeBytes(): number;
  deleteEntries(): void;
}

export function createFileCache(
  files: CacheFilesAdapter,
  apiUrl: string,
  maxSizeBytes: number = MAX_CACHE_SIZE_BYTES,
): FileCache {
  function getFileKey(requestKey: string): string {
    return `${CACHE_FORMAT_VERSION} ${apiUrl} ${requestKey}`;
  }

  function evictOldestFiles(): void {
    const oldestFirst = files.listFiles().sort((a, b) => ascending(a.modifiedAt, b.modifiedAt));
    let sizeBytes = sum(oldestFirst, (file) => file.sizeBytes);
    for (const file of oldestFirst) {
      if (sizeBytes <= maxSizeBytes) return;
      files.deleteFile(file.name);
      sizeBytes -= file.sizeBytes;
    }
  }

  return {
    async readEntry(requestKey) {
      try {
        return v.parse(cacheEntrySchema, JSON.parse(await files.readText(getFileKey(requestKey))));
      } catch {
        // A missing, unreadable or corrupt file is a cache miss.
        return null;
      }
    },

    async writeEntries(entries) {
      for (const entry of entries) {
        await files.writeText(getFileKey(entry.requestKey), JSON.stringify(entry));
      }
      if (files.getSizeBytes() > maxSizeBytes) evictOldestFiles();
    },

    getSizeBytes: () => files.getSizeBytes(),

    deleteEntries() {
      for (const file of files.listFiles()) files.deleteFile(file.name);
    },
  };
}
