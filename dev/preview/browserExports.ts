import { Asset } from "expo-asset";
import { captureRef } from "react-native-view-shot";
import type { EmbeddedFont } from "../../src/adapters/exportAdapter";
import { buildFontFaceRules } from "../../src/modules/export/pdf/styles";
import { FONT_ASSETS } from "../../src/theme/fontAssets";
import { createFakeExports, type FakeExports, type SharedFile } from "../adapters/fakeExports";

async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  return new Uint8Array(await response.arrayBuffer());
}

async function fetchFont([family, moduleId]: [string, number]): Promise<EmbeddedFont> {
  const bytes = await fetchBytes(Asset.fromModule(moduleId).uri);
  return { family, base64: btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join("")) };
}

function readFonts(): Promise<EmbeddedFont[]> {
  return Promise.all(Object.entries(FONT_ASSETS).map(fetchFont));
}

/** In a browser, each SVG is captured as a separate image, which cannot use the page's fonts. */
async function embedFontsInSvgs(element: Element): Promise<void> {
  const styleMarkup = `<style>${buildFontFaceRules(await readFonts())}</style>`;
  element.querySelectorAll("svg").forEach((svg) => svg.insertAdjacentHTML("afterbegin", styleMarkup));
}

function downloadFile({ fileName, content }: SharedFile): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content as BlobPart]));
  // A page cannot print to a file, so a PDF arrives as the HTML that a phone would print.
  link.download = fileName.replace(/\.pdf$/, ".pdf.html");
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Exports for the preview, where a download replaces the share sheet. */
export function createBrowserExports(): FakeExports {
  const fakeExports = createFakeExports(downloadFile);
  return {
    ...fakeExports,
    async capturePng(path, view) {
      await embedFontsInSvgs(view as unknown as Element);
      const dataUri = await captureRef(view, { format: "png", result: "data-uri" });
      await fakeExports.writeFile(path, await fetchBytes(dataUri));
    },
    readFonts,
  };
}
