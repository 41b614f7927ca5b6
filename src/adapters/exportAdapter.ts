import type { View } from "react-native";

/** Each export has its own directory, so it never overwrites a file of the same name that another app is reading. */
export interface ExportPath {
  directoryName: string;
  fileName: string;
}

export interface EmbeddedFont {
  family: string;
  /** The TrueType file. */
  base64: string;
}

export interface ExportAdapter {
  writeFile(path: ExportPath, content: string | Uint8Array): Promise<void>;
  /** Prints `html` on A4 pages with no margins. */
  printPdf(path: ExportPath, html: string): Promise<void>;
  capturePng(path: ExportPath, view: View): Promise<void>;
  /** Opens the system's share sheet. Resolves when it closes, whether the user shared or cancelled. */
  shareFile(path: ExportPath, mimeType: string): Promise<void>;
  readFonts(): Promise<EmbeddedFont[]>;
  listDirectoryNames(): string[];
  deleteDirectory(directoryName: string): void;
}
