import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import type { CacheFilesAdapter } from "../types";

const cacheDirectory = new Directory(Paths.cache, "responses");

// A key pattern can exceed the file system's limit on the length of a name.
function getFileName(key: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, key);
}

export const nativeCacheFiles: CacheFilesAdapter = {
  async readText(key) {
    return new File(cacheDirectory, await getFileName(key)).text();
  },

  async writeText(key, text) {
    const fileName = await getFileName(key);
    // The system can delete the directory at any time.
    cacheDirectory.create({ idempotent: true });
    // `write` is not atomic: on a full disk it would destroy the entry that it replaces.
    const temporaryFile = new File(cacheDirectory, `${fileName}.tmp`);
    temporaryFile.write(text);
    temporaryFile.moveSync(new File(cacheDirectory, fileName), { overwrite: true });
  },

  listFiles() {
    const files = cacheDirectory.exists ? cacheDirectory.list().filter((item) => item instanceof File) : [];
    return files.map((file) => ({ name: file.name, sizeBytes: file.size, modifiedAt: file.lastModified ?? 0 }));
  },

  deleteFile: (name) => new File(cacheDirectory, name).delete(),

  getSizeBytes: () => (cacheDirectory.exists ? (cacheDirectory.size ?? 0) : 0),
};
