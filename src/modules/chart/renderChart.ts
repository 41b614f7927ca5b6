import { sum } from "d3-array";
import type { Colors } from "../../theme/colors";
import { TEXT_STYLES } from "../../theme/typography";
import type { SelectionData } from "../selection/selectionData";
import { renderSvg } from "../svg/markup";
import { layoutChart, type ChartLayout, type LayoutOptions, type Mark, type Panel } from "./layout";
import { buildChartModel } from "./model";
import { renderAxes, type ChartPalette } from "./renderAxes";
import { renderArea, renderBars, renderLine } from "./renderShapes";
import { assignSeriesColors } from "./seriesColors";

const STROKE_WIDTHS = { regular: 2, dense: 1.6, muted: 1.2 };

export interface ChartImage {
  /** An `<svg>` element, for `SvgXml` or for inline use in HTML. */
  svg: string;
  width: number;
  height: number;
}

interface ChartStyle extends ChartPalette {
  /** Must be unique in the document. */
  gradientId: string;
}

interface ChartOptions extends Omit<LayoutOptions, "fontSize"> {
  colors: Colors;
  pickedKeys: string[] | null;
}

/** Returns the y of zero, or of the plot's edge that is nearest to it. */
function getBaseline({ plotTop, plotBottom }: Panel, { yScale }: Mark): number {
  return Math.min(Math.max(yScale(0), plotTop), plotBottom);
}

/** The fill is opaque and lies under the grid, because iOS drops the transparency of gradients from a PDF. */
function renderAreaFill(layout: ChartLayout, panel: Panel, { colors, gradientId }: ChartStyle): string {
  const [mark] = panel.marks;
  if (!layout.isSingleSeries || mark?.shape.kind !== "line") return "";
  return renderArea(mark.shape, {
    gradientId,
    top: panel.plotTop,
    bottom: panel.plotBottom,
    baseline: getBaseline(panel, mark),
    edgeFill: { color: colors.accentBorder },
    baselineFill: { color: colors.surface },
  });
}

function renderMark(layout: ChartLayout, panel: Panel, mark: Mark, { colors, colorByKey }: ChartStyle): string {
  const { seriesKey, shape } = mark;
  const color = colorByKey.get(seriesKey) ?? colors.seriesMuted;
  if (shape.kind === "bars") {
    return renderBars(shape, { color, baseline: getBaseline(panel, mark), marksLatest: layout.isSingleSeries });
  }
  if (!colorByKey.has(seriesKey)) {
    return renderLine(shape, { color, strokeWidth: STROKE_WIDTHS.muted, marksLatest: false });
  }
  const isDense = sum(shape.segments, ({ points }) => points.length) > layout.width;
  const strokeWidth = isDense ? STROKE_WIDTHS.dense : STROKE_WIDTHS.regular;
  return renderLine(shape, { color, strokeWidth, marksLatest: true });
}

export function renderPanels(layout: ChartLayout, style: ChartStyle): ChartImage[] {
  const isColored = (mark: Mark): boolean => style.colorByKey.has(mark.seriesKey);
  return layout.panels.map((panel) => {
    const marksBackToFront = [...panel.marks.filter((mark) => !isColored(mark)), ...panel.marks.filter(isColored)];
    const svg = renderSvg(layout.width, panel.height, [
      renderAreaFill(layout, panel, style),
      renderAxes(layout, panel, style),
      ...marksBackToFront.map((mark) => renderMark(layout, panel, mark, style)),
    ]);
    return { svg, width: layout.width, height: panel.height };
  });
}

/** Draws a selection for an export: one image, and one more per unit beyond two. None if the range has no value. */
export function renderChart(data: SelectionData, { colors, pickedKeys, ...options }: ChartOptions): ChartImage[] {
  const layout = layoutChart(buildChartModel(data), { ...options, fontSize: TEXT_STYLES.axis.fontSize });
  const colorByKey = assignSeriesColors(data, pickedKeys, colors);
  return renderPanels(layout, { colors, colorByKey, gradientId: "chart-area" });
}
