import { max, sum } from "d3-array";
import { formatNumber } from "../../../modules/format/number";
import type { DisplayedSeries } from "../../../modules/selection/selectionData";
import { SPACING } from "../../../theme/metrics";

const PERIOD_COLUMN_WIDTHS = { A: 80, H: 84, Q: 84, M: 92, D: 112, W: 128 };
const MAX_PERIOD_COLUMN_RATIO = 0.45;
const VALUE_HEADER_WIDTHS = { single: 82, shortLabel: 98, longLabel: 124 };
const STATUS_COLUMN_WIDTH = 92;
const LONG_LABEL_LENGTH = 16;
const DIGIT_WIDTH = 9;

export interface ValueColumn {
  series: DisplayedSeries;
  /** The distance from the first value column. */
  offset: number;
  width: number;
}

export interface TableColumns {
  valueColumns: ValueColumn[];
  /** Null in a comparison, where a status is shown below its value. */
  statusWidth: number | null;
}

interface TableLayout extends TableColumns {
  periodWidth: number;
  totalWidth: number;
}

/** With large text, periods and headers wrap so that a value stays in view. A number never wraps. */
export function layoutTable(seriesList: DisplayedSeries[], viewportWidth: number, fontScale: number): TableLayout {
  const periodWidths = seriesList.map(({ frequency }) => PERIOD_COLUMN_WIDTHS[frequency] * fontScale);
  const periodWidth = Math.min(Math.max(...periodWidths), viewportWidth * MAX_PERIOD_COLUMN_RATIO);
  const isSingle = seriesList.length === 1;

  const minWidths = seriesList.map(({ observations, decimals, label }) => {
    const magnitude = max(observations, ({ value }) => Math.abs(value ?? 0)) ?? 0;
    const numberWidth = formatNumber(-magnitude, decimals, "dot").length * DIGIT_WIDTH * fontScale + SPACING.card;
    const labelKind = label.length > LONG_LABEL_LENGTH ? "longLabel" : "shortLabel";
    const headerWidth = VALUE_HEADER_WIDTHS[isSingle ? "single" : labelKind] * fontScale;
    return Math.max(numberWidth, Math.min(headerWidth, viewportWidth - periodWidth));
  });
  if (isSingle) minWidths.push(STATUS_COLUMN_WIDTH * fontScale);

  const freeWidth = Math.max(viewportWidth - periodWidth - sum(minWidths), 0);
  const widths = minWidths.map((width) => width + freeWidth / minWidths.length);
  return {
    periodWidth,
    valueColumns: seriesList.map((series, index) => ({
      series,
      offset: sum(widths.slice(0, index)),
      width: widths[index]!,
    })),
    statusWidth: widths[seriesList.length] ?? null,
    totalWidth: periodWidth + sum(widths),
  };
}
