import { sum } from "d3-array";
import { html } from "./html";
import { buildTextBlock, joinBlocks, type Block, type Section } from "./pagination";
import { BLOCK_GAP, CELL_PADDING, CONTENT_WIDTH, estimateTextHeight } from "./styles";

export interface TableCell {
  text: string;
  /** A superscript after the text. */
  mark?: string;
  /** Small print below the text. */
  detail?: string;
}

interface Table {
  heading: string;
  note: string;
  /** The other columns share the remaining width equally. */
  leadingColumnWidths: number[];
  headerCells: TableCell[];
  rows: TableCell[][];
}

function buildCell({ text, mark, detail = "" }: TableCell, tag: "th" | "td", textWidth: number): Block {
  const textClass = tag === "th" ? "strong" : "regular";
  const parts = [text, mark ? html`<sup>${mark}</sup>` : "", detail && html`<div class="detail">${detail}</div>`];
  const textHeight = estimateTextHeight(text, textClass, textWidth) + estimateTextHeight(detail, "detail", textWidth);
  return {
    content: html`<${tag} class="${textClass}">${parts}</${tag}>`,
    height: textHeight + 2 * CELL_PADDING.vertical,
  };
}

function buildRow(cells: TableCell[], tag: "th" | "td", leadingColumnWidths: number[]): Block {
  const sharedWidth = (CONTENT_WIDTH - sum(leadingColumnWidths)) / (cells.length - leadingColumnWidths.length);
  const blocks = cells.map((cell, index) => {
    const padding = CELL_PADDING.horizontal * (index === 0 ? 2 : 1);
    return buildCell(cell, tag, (leadingColumnWidths[index] ?? sharedWidth) - padding);
  });
  return {
    content: html`<tr>
      ${joinBlocks(blocks).content}
    </tr>`,
    height: Math.max(...blocks.map(({ height }) => height)),
  };
}

export function buildTableSection({ heading, note, leadingColumnWidths, headerCells, rows }: Table): Section {
  const introduction = joinBlocks([buildTextBlock(heading, "heading", "h2"), buildTextBlock(note, "note")]);
  const headerRow = buildRow(headerCells, "th", leadingColumnWidths);
  return {
    blocks: rows.map((cells) => buildRow(cells, "td", leadingColumnWidths)),
    wrapperHeight: introduction.height + BLOCK_GAP + headerRow.height,
    wrapBlocks: (bodyRows) => html`
      ${introduction.content}
      <table>
        ${leadingColumnWidths.map((width) => html`<col style="width: ${width}px" />`)}
        <thead>
          ${headerRow.content}
        </thead>
        <tbody>
          ${bodyRows}
        </tbody>
      </table>
    `,
  };
}
