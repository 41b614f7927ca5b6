import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { captureRef } from "react-native-view-shot";
import { FONT_ASSETS } from "../../theme/fontAssets";
import type { EmbeddedFont, ExportAdapter, ExportPath } from "../exportAdapter";

const A4_SIZE_POINTS = { width: 595, height: 842 };

const exportsDirectory = new Directory(Paths.cache, "exports");

function getFile({ directoryName, fileName }: ExportPath): File {
  return new File(exportsDirectory, directoryName, fileName);
}

function createFile(path: ExportPath): File {
  const file = getFile(path);
  file.create({ intermediates: true });
  return file;
}

async function readFont(family: string, moduleId: number): Promise<EmbeddedFont> {
  // In an Android release build a font is a resource with no path; `downloadAsync` copies it to a cache file.
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`font family "${family}" has no local file`);
  return { family, base64: await new File(localUri).base64() };
}

export const nativeExports: ExportAdapter = {
  writeFile: async (path, content) => createFile(path).write(content),

  async printPdf(path, html) {
    // Without `textZoom`, Android's WebView applies the system's font scale and the pages overflow.
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, textZoom: 100 });
    await new File(uri).move(createFile(path), { overwrite: true });
  },

  async capturePng(path, view) {
    // On iOS, the default method returns a blank image for a large view, and the default result is a file
    // outside the directories that expo-file-system may change.
    const base64 = await captureRef(view, { format: "png", result: "base64", useRenderInContext: true });
    createFile(path).write(base64, { encoding: "base64" });
  },

  shareFile: (path, mimeType) => shareAsync(getFile(path).uri, { mimeType }),

  readFonts: () => Promise.all(Object.entries(FONT_ASSETS).map(([family, moduleId]) => readFont(family, moduleId))),

  listDirectoryNames: () => (exportsDirectory.exists ? exportsDirectory.list().map(({ name }) => name) : []),

  deleteDirectory: (directoryName) => new Directory(exportsDirectory, directoryName).delete(),
};
