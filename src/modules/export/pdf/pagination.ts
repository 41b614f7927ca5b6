import { sum } from "d3-array";
import { html, type Html } from "./html";
import { estimateTextHeight, SECTION_GAP, type TextClass } from "./styles";

/** Content that is never split between pages. Its height may be overestimated, but not underestimated. */
export interface Block {
  content: Html;
  height: number;
}

export interface Section {
  blocks: Block[];
  /** Adds what the section repeats on each of its pages, such as a table's header. */
  wrapBlocks: (contents: Html[]) => Html;
  wrapperHeight: number;
}

export function buildTextBlock(text: string, textClass: TextClass, tag: "h1" | "h2" | "p" = "p"): Block {
  return {
    content: text ? html`<${tag} class="${textClass}">${text}</${tag}>` : html``,
    height: estimateTextHeight(text, textClass),
  };
}

export function joinBlocks(blocks: Block[]): Block {
  return { content: html`${blocks.map(({ content }) => content)}`, height: sum(blocks, ({ height }) => height) };
}

/**
 * Returns the content of each page. The app breaks the pages itself because iOS repeats neither a table's header
 * nor a page's footer.
 */
export function paginateSections(sections: Section[], pageHeight: number): Html[] {
  let page = new Map<Section, Html[]>();
  let usedHeight = 0;
  const pages = [page];

  for (const section of sections) {
    const getRequiredHeight = (block: Block): number =>
      block.height + (page.has(section) ? 0 : SECTION_GAP + section.wrapperHeight);
    for (const block of section.blocks) {
      if (usedHeight > 0 && usedHeight + getRequiredHeight(block) > pageHeight) {
        page = new Map();
        usedHeight = 0;
        pages.push(page);
      }
      usedHeight += getRequiredHeight(block);
      page.set(section, [...(page.get(section) ?? []), block.content]);
    }
  }
  return pages.map(
    (contentsBySection) =>
      html`${[...contentsBySection].map(([section, contents]) => html`<section>${section.wrapBlocks(contents)}</section>`)}`,
  );
}
