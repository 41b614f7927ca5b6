import type { EmbeddedFont } from "../../../adapters/exportAdapter";
import { buildLogoSvg } from "../../../theme/logo";
import { sortForLegend } from "../../chart/legend";
import { findSharedValue } from "../../collections";
import { joinParts } from "../../format/text";
import type { DisplayedSeries } from "../../selection/selectionData";
import { describeFetchTime, describeSource, getExportTitle } from "../captions";
import type { ExportRequest } from "../exportRequest";
import { buildChartGraphic } from "../graphic/chartGraphic";
import { buildMapGraphic } from "../graphic/mapGraphic";
import type { Graphic } from "../graphic/types";
import { getKeyFigureLabels, getKeyFigures, KEY_FIGURE_NAMES } from "../keyFigures";
import { html, type Html } from "./html";
import { buildObservationTables } from "./observationTables";
import { buildTextBlock, joinBlocks, paginateSections, type Block, type Section } from "./pagination";
import {
  BLOCK_GAP,
  buildStyleSheet,
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  estimateTextHeight,
  PAGE_HEADER_HEIGHT,
  PAGE_NUMBER_WIDTH,
  SECTION_GAP,
} from "./styles";
import { buildTableSection } from "./table";

const MAX_LARGE_TITLE_LENGTH = 80;
/** Leaves room for the map on the same page. */
const CHART_HEIGHT_BELOW_MAP = 180;
const KEY_FIGURE_COLUMN_WIDTHS = { series: 306, latest: 114 };

function addGap({ content, height }: Block): Block {
  return { content: html`<div class="block">${content}</div>`, height: height + BLOCK_GAP };
}

function buildGraphicSection(heading: Block, { caption, imageRows, note }: Graphic): Section {
  const rows = imageRows.map((images) =>
    addGap({
      content: { markup: images.map(({ svg }) => svg).join("") },
      height: Math.max(...images.map(({ height }) => height)),
    }),
  );
  // The first two rows are a drawing and its legend. Only the charts of further units may move to the next page.
  const openingBlock = joinBlocks([heading, buildTextBlock(caption, "caption"), ...rows.slice(0, 2)]);
  return {
    blocks: [openingBlock, ...rows.slice(2), ...(note ? [addGap(buildTextBlock(note, "note"))] : [])],
    wrapBlocks: (contents) => html`${contents}`,
    wrapperHeight: 0,
  };
}

function buildGraphicSections(request: ExportRequest, title: string): Section[] {
  const titleBlock = buildTextBlock(title, title.length > MAX_LARGE_TITLE_LENGTH ? "longTitle" : "title", "h1");
  const map = buildMapGraphic(request, CONTENT_WIDTH);
  if (!map) return [buildGraphicSection(titleBlock, buildChartGraphic(request, CONTENT_WIDTH))];
  const chart = buildChartGraphic(request, CONTENT_WIDTH, CHART_HEIGHT_BELOW_MAP);
  return [
    buildGraphicSection(titleBlock, map),
    buildGraphicSection(buildTextBlock("Over time", "heading", "h2"), chart),
  ];
}

function buildKeyFigureTable(seriesList: DisplayedSeries[], request: ExportRequest): Section {
  const labels = getKeyFigureLabels(request);
  const sharedUnit = findSharedValue(seriesList, (series) => series.baseUnit);
  return buildTableSection({
    heading: "Key figures",
    note: sharedUnit ?? "",
    leadingColumnWidths: [KEY_FIGURE_COLUMN_WIDTHS.series, KEY_FIGURE_COLUMN_WIDTHS.latest],
    headerCells: [{ text: "Series" }, ...KEY_FIGURE_NAMES.map((name) => ({ text: labels[name] }))],
    rows: seriesList.map((series) => {
      const keyFigures = getKeyFigures(series, request);
      return [
        { text: joinParts(series.label, sharedUnit === undefined && series.baseUnit), detail: series.key },
        ...KEY_FIGURE_NAMES.map((name) => keyFigures[name]),
      ];
    }),
  });
}

/** Every page names the source and the fetch time, since pages are printed and passed on singly. */
function buildPages(request: ExportRequest, title: string, sections: Section[]): Html[] {
  const source = describeSource(request);
  const fetchTime = describeFetchTime(request.origin);
  const footerHeight = SECTION_GAP + estimateTextHeight(source, "note", CONTENT_WIDTH - PAGE_NUMBER_WIDTH);
  const bodyHeight = CONTENT_HEIGHT - PAGE_HEADER_HEIGHT - footerHeight;
  const bodies = paginateSections(sections, bodyHeight);
  return bodies.map(
    (body, index) => html`
      <div class="page">
        <header>
          ${{ markup: buildLogoSvg() }}
          <span class="heading">Eurogauge</span>
          <span class="note runningTitle">${index > 0 ? title : ""}</span>
          <span class="note">${fetchTime}</span>
        </header>
        <div style="min-height: ${bodyHeight}px">${body}</div>
        <footer class="note">
          <span>${source}</span>
          <span class="pageNumber">Page ${index + 1} of ${bodies.length}</span>
        </footer>
      </div>
    `,
  );
}

/** Builds the self-contained HTML document that the device prints as the PDF. */
export function buildReportHtml(request: ExportRequest, fonts: EmbeddedFont[]): string {
  const { data, decimalSeparator } = request;
  const title = getExportTitle(data);
  const seriesList = sortForLegend(data.seriesList);
  const sections = [
    ...buildGraphicSections(request, title),
    ...(seriesList.length > 1 ? [buildKeyFigureTable(seriesList, request)] : []),
    ...buildObservationTables(seriesList, data.today, decimalSeparator),
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${{ markup: `<style>${buildStyleSheet(fonts)}</style>` }}
      </head>
      <body>
        ${buildPages(request, title, sections)}
      </body>
    </html>`.markup;
}
