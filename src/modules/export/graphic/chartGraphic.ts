import { LIGHT_COLORS } from "../../../theme/colors";
import { renderChart, type ChartImage } from "../../chart/renderChart";
import { renderDot } from "../../chart/renderShapes";
import { assignSeriesColors } from "../../chart/seriesColors";
import { findSharedValue } from "../../collections";
import { FREQUENCY_LABELS } from "../../format/date";
import { joinParts } from "../../format/text";
import type { DisplayedSeries, SelectionData } from "../../selection/selectionData";
import { getProjectionCutoff, hasValue, isProjection } from "../../series/observations";
import { renderElement, renderSvg, renderText } from "../../svg/markup";
import { estimateTextWidth } from "../../svg/textWidth";
import { describePeriods } from "../captions";
import type { ExportRequest } from "../exportRequest";
import { getKeyFigureLabels, getKeyFigures, KEY_FIGURE_NAMES } from "../keyFigures";
import { splitToFitWidth, wrapText } from "../layout";
import { SVG_TEXT_STYLES } from "./svgText";
import type { Graphic } from "./types";

const DEFAULT_CHART_HEIGHT = 310;
const KEY_FIGURES_HEIGHT = 58;
const LEGEND = { lineHeight: 16, textInset: 15, rowGap: 6, swatchRadius: 4.5 };

const { figure, strong, muted } = SVG_TEXT_STYLES;

interface ExportLegendEntry {
  color: string;
  label: string;
  detail: string;
}

function renderKeyFigures(series: DisplayedSeries, request: ExportRequest, width: number): ChartImage {
  const labels = getKeyFigureLabels(request);
  const keyFigures = getKeyFigures(series, request);
  const elements = KEY_FIGURE_NAMES.flatMap((name, index) => {
    const x = (index * width) / KEY_FIGURE_NAMES.length;
    return [
      renderText(labels[name], { ...muted, x, y: 11 }),
      renderText(keyFigures[name].text, { ...figure, x, y: 35 }),
      renderText(keyFigures[name].detail, { ...muted, x, y: 52 }),
    ];
  });
  return { svg: renderSvg(width, KEY_FIGURES_HEIGHT, elements), width, height: KEY_FIGURES_HEIGHT };
}

function listLegendEntries(request: ExportRequest): ExportLegendEntry[] {
  const { data, pickedKeys } = request;
  const colorByKey = assignSeriesColors(data, pickedKeys, LIGHT_COLORS);
  const entries = data.seriesList.flatMap((series) => {
    const color = colorByKey.get(series.key);
    if (!color) return [];
    const { text, detail } = getKeyFigures(series, request).latest;
    return { color, label: series.label, detail: joinParts(text, detail) };
  });
  const mutedCount = data.seriesList.length - entries.length;
  if (mutedCount === 0) return entries;
  const label = `${mutedCount} ${entries.length > 0 ? "other " : ""}series`;
  return [...entries, { color: LIGHT_COLORS.seriesMuted, label, detail: "" }];
}

function renderLegendEntry(
  { color, label, detail }: ExportLegendEntry,
  width: number,
): { elements: string[]; height: number } {
  const { lineHeight, textInset, rowGap, swatchRadius } = LEGEND;
  const labelLines = wrapText(label, width - textInset, strong["font-size"]);
  const texts = [...labelLines, detail].map((text, index) =>
    renderText(text, { ...(index < labelLines.length ? strong : muted), x: textInset, y: (index + 0.75) * lineHeight }),
  );
  return {
    elements: [renderDot({ x: swatchRadius, y: lineHeight / 2 }, swatchRadius, color), ...texts],
    height: texts.length * lineHeight + rowGap,
  };
}

function renderLegend(entries: ExportLegendEntry[], width: number): ChartImage {
  const textWidths = entries.flatMap(({ label, detail }) => [
    estimateTextWidth(label, strong["font-size"]),
    estimateTextWidth(detail, muted["font-size"]),
  ]);
  const entryWidth = Math.min(LEGEND.textInset + Math.ceil(Math.max(...textWidths)), width);
  const groups: string[] = [];
  let height = 0;
  for (const rowEntries of splitToFitWidth(entries, entryWidth, width)) {
    const row = rowEntries.map((entry) => renderLegendEntry(entry, entryWidth));
    for (const [index, { elements }] of row.entries()) {
      groups.push(renderElement("g", { transform: `translate(${index * entryWidth} ${height})` }, elements));
    }
    height += Math.max(...row.map((entry) => entry.height));
  }
  return { svg: renderSvg(width, height, groups), width, height };
}

function hasProjections({ seriesList, today }: SelectionData): boolean {
  const projectionCutoff = getProjectionCutoff(today);
  return seriesList.some(({ observations }) =>
    observations.some((observation) => hasValue(observation) && isProjection(observation, projectionCutoff)),
  );
}

/** One series gets its key figures above the chart, and a comparison a legend. */
export function buildChartGraphic(request: ExportRequest, width: number, chartHeight = DEFAULT_CHART_HEIGHT): Graphic {
  const { data, pickedKeys, decimalSeparator } = request;
  const { seriesList } = data;
  const header =
    seriesList[0] && seriesList.length === 1
      ? renderKeyFigures(seriesList[0], request, width)
      : renderLegend(listLegendEntries(request), width);
  const charts = renderChart(data, { width, height: chartHeight, colors: LIGHT_COLORS, pickedKeys, decimalSeparator });
  return {
    caption: joinParts(
      findSharedValue(seriesList, (series) => series.baseUnit),
      findSharedValue(seriesList, (series) => !series.isEventSeries && FREQUENCY_LABELS[series.frequency]),
      describePeriods(data),
    ),
    imageRows: [header, ...charts].map((image) => [image]),
    note: hasProjections(data) ? "Projections are dashed." : "",
  };
}
