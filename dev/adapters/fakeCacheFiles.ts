import { sum } from "d3-array";
import type { CacheFileInfo, CacheFilesAdapter } from "../../src/adapters/types";

export function createFakeCacheFiles(): CacheFilesAdapter {
  const files = new Map<string, CacheFileInfo & { text: string }>();
  let writeCount = 0;
  return {
    async readText(key) {
      const file = files.get(key);
      if (!file) throw new Error(`no file for key "${key}"`);
      return file.text;
    },
    async writeText(key, text) {
      writeCount += 1;
      files.set(key, { name: key, text, sizeBytes: new TextEncoder().encode(text).length, modifiedAt: writeCount });
    },
    listFiles: () => [...files.values()],
    deleteFile: (name) => void files.delete(name),
    getSizeBytes: () => sum(files.values(), (file) => file.sizeBytes),
  };
}
