import type { Colors } from "../../theme/colors";
import { FONT_FAMILIES } from "../../theme/typography";
import { renderElement, renderText } from "../svg/markup";
import { truncateToWidth } from "../svg/textWidth";
import type { ChartLayout, Panel, ValueAxis } from "./layout";
import { renderDot } from "./renderShapes";

const SWATCH_RADIUS = 3.5;
const SWATCH_SPACING = 10;
/** The distance from the middle of a digit to its baseline. */
const BASELINE_OFFSET_EM = 0.35;

export interface ChartPalette {
  colors: Colors;
  /** A series that is absent from it is drawn in grey. */
  colorByKey: Map<string, string>;
}

function renderGrid({ xScale }: ChartLayout, { axes }: Panel, colors: Colors): string[] {
  const [x1, x2] = xScale.range();
  const { ticks, scale } = axes[0]!;
  return ticks.map(({ amount }, index) => {
    const isZeroLine = axes.every((axis) => axis.ticks[index]?.amount === 0);
    const y = scale(amount);
    const stroke = isZeroLine ? colors.textMuted : colors.border;
    return renderElement("line", { x1, x2, y1: y, y2: y, stroke, "stroke-opacity": isZeroLine ? 0.7 : undefined });
  });
}

/** Returns the position of text that starts `inset` from the chart's edge on the side of `axis`. */
function alignToSide({ side }: ValueAxis, chartWidth: number, inset: number): { x: number; "text-anchor": string } {
  return side === "left" ? { x: inset, "text-anchor": "start" } : { x: chartWidth - inset, "text-anchor": "end" };
}

function renderValueLabels({ width, fontSize }: ChartLayout, axis: ValueAxis): string[] {
  return axis.ticks.map(({ amount, label }) =>
    renderText(label, { ...alignToSide(axis, width, 0), y: axis.scale(amount) + fontSize * BASELINE_OFFSET_EM }),
  );
}

/** The unit, led by a dot in the colour of each series that the axis measures. */
function renderAxisTitle(layout: ChartLayout, panel: Panel, axis: ValueAxis, { colorByKey }: ChartPalette): string[] {
  const { width, fontSize } = layout;
  const swatches = axis.traces
    .flatMap(({ series }) => colorByKey.get(series.key) ?? [])
    .map((color, index) => {
      const { x } = alignToSide(axis, width, SWATCH_RADIUS + index * SWATCH_SPACING);
      return renderDot({ x, y: fontSize }, SWATCH_RADIUS, color);
    });
  const inset = swatches.length * SWATCH_SPACING + Math.min(swatches.length, 1) * 2;
  const title = truncateToWidth(axis.unit, width / panel.axes.length - inset, fontSize);
  const y = fontSize * (1 + BASELINE_OFFSET_EM);
  return [...swatches, renderText(title, { ...alignToSide(axis, width, inset), y, "font-family": FONT_FAMILIES.bold })];
}

export function renderAxes(layout: ChartLayout, panel: Panel, palette: ChartPalette): string {
  const { fontSize, timeTicks, hasAxisTitles } = layout;
  const timeLabelY = panel.plotBottom + fontSize * 1.7;
  const labels = [
    ...timeTicks.map(({ x, label }) => renderText(label, { x, y: timeLabelY, "text-anchor": "middle" })),
    ...panel.axes.flatMap((axis) => renderValueLabels(layout, axis)),
    ...panel.axes.flatMap((axis) => (hasAxisTitles ? renderAxisTitle(layout, panel, axis, palette) : [])),
  ];
  const font = { "font-family": FONT_FAMILIES.regular, "font-size": fontSize, fill: palette.colors.textMuted };
  return renderGrid(layout, panel, palette.colors).join("") + renderElement("g", font, labels);
}
