import type { EmbeddedFont } from "../../../adapters/exportAdapter";
import { LIGHT_COLORS } from "../../../theme/colors";
import { FONT_FAMILIES } from "../../../theme/typography";
import { countLines } from "../layout";

/**
 * A4 in CSS pixels, less 12 in height so that rounding never spills onto a blank page. iOS lays a page out narrower
 * and ignores `@page`, so the margins are padding and the width is fixed, which iOS then scales to fit.
 */
const PAGE = { width: 793, height: 1110, horizontalMargin: 56, topMargin: 48, bottomMargin: 32 };

export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.horizontalMargin;
export const CONTENT_HEIGHT = PAGE.height - PAGE.topMargin - PAGE.bottomMargin;
export const PAGE_HEADER_HEIGHT = 28;
export const PAGE_NUMBER_WIDTH = 90;
export const SECTION_GAP = 18;
export const BLOCK_GAP = 10;
export const CELL_PADDING = { horizontal: 8, vertical: 4 };

const { regular, bold, extraBold } = FONT_FAMILIES;
const { text, textMuted, accentText, border, surfaceMuted } = LIGHT_COLORS;

/** By CSS class. */
const TEXT_CLASSES = {
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 36, color: text },
  longTitle: { fontFamily: extraBold, fontSize: 20, lineHeight: 27, color: text },
  heading: { fontFamily: extraBold, fontSize: 15, lineHeight: 22, color: text },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 19, color: textMuted },
  strong: { fontFamily: bold, fontSize: 12, lineHeight: 16, color: text },
  regular: { fontFamily: regular, fontSize: 12, lineHeight: 16, color: text },
  note: { fontFamily: regular, fontSize: 11, lineHeight: 15, color: textMuted },
  detail: { fontFamily: regular, fontSize: 9, lineHeight: 12, color: textMuted },
};

export type TextClass = keyof typeof TEXT_CLASSES;

export function getFontSize(textClass: TextClass): number {
  return TEXT_CLASSES[textClass].fontSize;
}

export function estimateTextHeight(content: string, textClass: TextClass, width = CONTENT_WIDTH): number {
  const { fontSize, lineHeight } = TEXT_CLASSES[textClass];
  return countLines(content, width, fontSize) * lineHeight;
}

const TEXT_RULES = Object.entries(TEXT_CLASSES).map(
  ([name, { fontFamily, fontSize, lineHeight, color }]) =>
    `.${name} { font: ${fontSize}px/${lineHeight}px ${fontFamily}, sans-serif; color: ${color}; }`,
);

const LAYOUT_RULES = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
  svg { display: block; flex: none; }
  .page {
    width: ${PAGE.width}px;
    padding: ${PAGE.topMargin}px ${PAGE.horizontalMargin}px ${PAGE.bottomMargin}px;
  }
  .page + .page { break-before: page; }
  header { display: flex; align-items: center; gap: 10px; height: ${PAGE_HEADER_HEIGHT}px; white-space: nowrap; }
  header svg { width: ${PAGE_HEADER_HEIGHT}px; height: ${PAGE_HEADER_HEIGHT}px; }
  .runningTitle { flex: 1; overflow: hidden; text-overflow: ellipsis; }
  section { padding-top: ${SECTION_GAP}px; }
  .block { display: flex; padding-top: ${BLOCK_GAP}px; }
  footer { display: flex; justify-content: space-between; padding-top: ${SECTION_GAP}px; }
  .pageNumber { flex: none; width: ${PAGE_NUMBER_WIDTH}px; text-align: right; }
  table { width: 100%; margin-top: ${BLOCK_GAP}px; border-spacing: 0; table-layout: fixed; }
  th, td {
    padding: ${CELL_PADDING.vertical}px ${CELL_PADDING.horizontal}px ${CELL_PADDING.vertical - 1}px;
    border-bottom: 1px solid ${border};
    text-align: right;
    vertical-align: top;
  }
  th { background: ${surfaceMuted}; }
  th:first-child, td:first-child { text-align: left; }
  th + th, td + td { padding-left: 0; }
  sup { display: inline-block; width: 0; text-indent: 1px; font: 8px/0 ${bold}, sans-serif; color: ${accentText}; }
`;

/** The print engines load no local file. With `swap`, text printed before its font is decoded is still visible. */
export function buildFontFaceRules(fonts: EmbeddedFont[]): string {
  const rules = fonts.map(
    ({ family, base64 }) =>
      `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); font-display: swap; }`,
  );
  return rules.join("\n");
}

export function buildStyleSheet(fonts: EmbeddedFont[]): string {
  return [buildFontFaceRules(fonts), LAYOUT_RULES, ...TEXT_RULES].join("\n");
}
