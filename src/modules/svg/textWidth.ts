// In Nunito Sans, digits and signs are 0.6 em wide, and letters a little less on average.
const GLYPH_WIDTH_EM = 0.6;
const NARROW_GLYPHS = /[ .,]/g;

/** Estimates the width of `text`, since SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const narrowGlyphCount = text.match(NARROW_GLYPHS)?.length ?? 0;
  return (text.length - narrowGlyphCount / 2) * GLYPH_WIDTH_EM * fontSize;
}

export function truncateToWidth(text: string, maxWidth: number, fontSize: number): string {
  if (estimateTextWidth(text, fontSize) <= maxWidth) return text;
  const glyphCount = Math.max(Math.floor(maxWidth / (GLYPH_WIDTH_EM * fontSize)) - 1, 0);
  return `${text.slice(0, glyphCount).trimEnd()}…`;
}
