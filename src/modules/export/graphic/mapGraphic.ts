import { groups } from "d3-array";
import { LIGHT_COLORS } from "../../../theme/colors";
import type { ChartImage } from "../../chart/renderChart";
import { formatPeriod } from "../../format/date";
import { formatFigure } from "../../format/figure";
import type { DecimalSeparator } from "../../format/number";
import { buildChoropleth, type Choropleth } from "../../map/choropleth";
import { buildMapDrawing } from "../../map/drawing";
import { buildLegend, getClassColor, type ClassLegendEntry } from "../../map/legend";
import { renderMapSvg } from "../../map/mapSvg";
import type { RankingRow } from "../../map/ranking";
import { renderElement, renderSvg, renderText } from "../../svg/markup";
import { estimateTextWidth } from "../../svg/textWidth";
import type { ExportRequest } from "../exportRequest";
import { SVG_TEXT_STYLES } from "./svgText";
import type { Graphic } from "./types";

/** As high as a ranking of the 27 states and the euro area. */
const MAP_SIZE = { width: 380, height: 504 };
const RANKING = { rowHeight: 18, baseline: 13, barHeight: 8, inset: 16, rankEnd: 34, gap: 8 };
const LEGEND = { height: 30, swatchHeight: 8, swatchGap: 3, baseline: 23, labelGap: 8 };

const { strong, regular, muted } = SVG_TEXT_STYLES;

function estimateMaxWidth(texts: string[], fontSize: number): number {
  return Math.max(...texts.map((text) => estimateTextWidth(text, fontSize)));
}

function renderRanking(
  { ranking, format, period }: Choropleth,
  width: number,
  separator: DecimalSeparator,
): ChartImage {
  const { rowHeight, baseline, barHeight, inset, rankEnd, gap } = RANKING;
  const names = ranking.map((row) => (row.period === period ? row.name : `${row.name}*`));
  const values = ranking.map(({ value }) => formatFigure(value, format, separator));
  const barsStart = rankEnd + gap + estimateMaxWidth(names, regular["font-size"]);
  const barsWidth = width - barsStart - gap - estimateMaxWidth(values, strong["font-size"]) - gap;

  const rows = ranking.map(({ rank, colorIndex, bar }, index) => {
    const isReference = rank === null;
    const highlight = { x: inset, width: width - inset, height: rowHeight, rx: 4, fill: LIGHT_COLORS.surfaceMuted };
    return renderElement("g", { transform: `translate(0 ${index * rowHeight})` }, [
      isReference
        ? renderElement("rect", highlight)
        : renderText(String(rank), { ...muted, x: rankEnd, y: baseline, "text-anchor": "end" }),
      renderText(names[index]!, { ...(isReference ? strong : regular), x: rankEnd + gap, y: baseline }),
      renderElement("rect", {
        x: barsStart + bar.offset * barsWidth,
        y: (rowHeight - barHeight) / 2,
        width: Math.max(bar.length * barsWidth, 1),
        height: barHeight,
        rx: 2,
        fill: isReference ? LIGHT_COLORS.textMuted : getClassColor(colorIndex, LIGHT_COLORS),
      }),
      renderText(values[index]!, { ...strong, x: width - gap / 2, y: baseline, "text-anchor": "end" }),
    ]);
  });
  return { svg: renderSvg(width, MAP_SIZE.height, rows), width, height: MAP_SIZE.height };
}

/** As wide as the map, unless the labels need more. */
function renderLegend(entries: ClassLegendEntry[]): ChartImage {
  const { height, swatchHeight, swatchGap, baseline, labelGap } = LEGEND;
  const labels = entries.map(({ label }) => label);
  const entryWidth = Math.max(MAP_SIZE.width / entries.length, estimateMaxWidth(labels, muted["font-size"]) + labelGap);
  const swatch = { width: entryWidth - swatchGap, height: swatchHeight, rx: 3 };
  const elements = entries.flatMap(({ label, color }, index) => [
    renderElement("rect", { ...swatch, x: index * entryWidth, fill: color }),
    renderText(label, { ...muted, x: index * entryWidth + swatch.width / 2, y: baseline, "text-anchor": "middle" }),
  ]);
  const width = Math.round(entryWidth * entries.length);
  return { svg: renderSvg(width, height, elements), width, height };
}

function listAreaNames(rows: RankingRow[], ranking: RankingRow[]): string {
  const hasEveryCountry = ranking.every((row) => row.rank === null || rows.includes(row));
  const names = rows.filter(({ rank }) => !hasEveryCountry || rank === null).map(({ name }) => name);
  return (hasEveryCountry ? ["all countries", ...names] : names).join(", ");
}

/** Names the older periods, which the ranking marks, and the statuses: "* Q1 2026: France. Provisional: Italy." */
function describeRankingNotes({ ranking, period }: Choropleth): string {
  const notesWithRows = [
    ...groups(ranking, (row) => row.period !== period && `* ${formatPeriod(row.period)}`),
    ...groups(ranking, (row) => row.statusLabel),
  ];
  return notesWithRows.flatMap(([note, rows]) => (note ? `${note}: ${listAreaNames(rows, ranking)}.` : [])).join(" ");
}

/** Returns null unless the request comes from the Map tab and a country has a value. */
export function buildMapGraphic(request: ExportRequest, width: number): Graphic | null {
  const { data, view, mapPeriod, decimalSeparator } = request;
  const choropleth = view === "map" ? buildChoropleth(data, mapPeriod) : null;
  if (!choropleth) return null;
  const map = { svg: renderMapSvg(buildMapDrawing(choropleth, LIGHT_COLORS), MAP_SIZE), ...MAP_SIZE };
  return {
    caption: choropleth.caption,
    imageRows: [
      [map, renderRanking(choropleth, width - map.width, decimalSeparator)],
      [renderLegend(buildLegend(choropleth, LIGHT_COLORS, decimalSeparator))],
    ],
    note: describeRankingNotes(choropleth),
  };
}
