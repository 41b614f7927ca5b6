import { range, sum } from "d3-array";
import { estimateTextWidth } from "../svg/textWidth";

/** Breaks `text` between words. A word wider than `maxWidth` gets a line of its own. */
export function wrapText(text: string, maxWidth: number, fontSize: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(" ")) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && estimateTextWidth(extendedLine, fontSize) <= maxWidth)
      lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines;
}

/** Estimates the lines that `text` takes in HTML, where a word that is too wide breaks as well. Zero for no text. */
export function countLines(text: string, maxWidth: number, fontSize: number): number {
  return sum(wrapText(text, maxWidth, fontSize), (line) => Math.ceil(estimateTextWidth(line, fontSize) / maxWidth));
}

/** Splits `items` into the fewest groups that fit `maxWidth` side by side, all of about equal size. */
export function splitToFitWidth<Item>(items: Item[], itemWidth: number, maxWidth: number): Item[][] {
  const maxGroupSize = Math.max(Math.floor(maxWidth / itemWidth), 1);
  const groupSize = Math.ceil(items.length / Math.ceil(items.length / maxGroupSize));
  return range(0, items.length, groupSize).map((startIndex) => items.slice(startIndex, startIndex + groupSize));
}
