import type { ExportAdapter, ExportPath } from "../../src/adapters/exportAdapter";

type FileContent = string | Uint8Array;

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** For a PDF, the HTML that a phone would print. */
  content: FileContent;
}

export interface FakeExports extends ExportAdapter {
  /** The files passed to the share sheet, oldest first. */
  sharedFiles: SharedFile[];
}

export function createFakeExports(onShare?: (file: SharedFile) => void): FakeExports {
  const directories = new Map<string, Record<string, FileContent>>();
  const sharedFiles: SharedFile[] = [];

  async function writeFile({ directoryName, fileName }: ExportPath, content: FileContent): Promise<void> {
    directories.set(directoryName, { ...directories.get(directoryName), [fileName]: content });
  }

  return {
    sharedFiles,
    writeFile,
    printPdf: writeFile,
    capturePng: (path) => writeFile(path, new Uint8Array()),
    async shareFile({ directoryName, fileName }, mimeType) {
      const content = directories.get(directoryName)?.[fileName];
      if (content === undefined) throw new Error(`no file "${fileName}" in directory "${directoryName}"`);
      const file = { fileName, mimeType, content };
      sharedFiles.push(file);
      onShare?.(file);
    },
    readFonts: async () => [],
    listDirectoryNames: () => [...directories.keys()],
    deleteDirectory: (directoryName) => void directories.delete(directoryName),
  };
}
