import { groups, max, range, sum } from "d3-array";
import type { Observation } from "../../api/types";
import { formatCount } from "../../format/count";
import { formatPeriod } from "../../format/date";
import { formatNumber, type DecimalSeparator } from "../../format/number";
import { joinParts } from "../../format/text";
import type { DisplayedSeries } from "../../selection/selectionData";
import { buildTableRows, type TableRow } from "../../selection/tableRows";
import { getProjectionCutoff } from "../../series/observations";
import type { IsoDate } from "../../series/period";
import { getTableStatusLabel, NORMAL_LABEL } from "../../series/status";
import { estimateTextWidth } from "../../svg/textWidth";
import { describeStatusMarks, getStatusMark } from "../captions";
import { splitToFitWidth } from "../layout";
import type { Section } from "./pagination";
import { CELL_PADDING, CONTENT_WIDTH, getFontSize } from "./styles";
import { buildTableSection, type TableCell } from "./table";

export const MAX_PDF_ROW_COUNT = 500;

const PERIOD_COLUMN_WIDTH = 104;
const MIN_SERIES_COLUMN_WIDTH = 82;
/** A column is made wide enough for its label to take about this many lines. */
const LABEL_LINE_COUNT = 5;

function describeRowCount(shownCount: number, totalCount: number, noun: string, separator: DecimalSeparator): string {
  const total = formatCount(totalCount, noun, separator);
  return shownCount < totalCount ? `The latest ${shownCount} of ${total}` : total;
}

function buildSingleTable(
  { observations, unit, decimals, key }: DisplayedSeries,
  today: IsoDate,
  separator: DecimalSeparator,
): Section {
  const projectionCutoff = getProjectionCutoff(today);
  const shownObservations = observations.slice(-MAX_PDF_ROW_COUNT).reverse();
  return buildTableSection({
    heading: "Observations",
    note: joinParts(describeRowCount(shownObservations.length, observations.length, "observation", separator), key),
    leadingColumnWidths: [],
    headerCells: [{ text: "Period" }, { text: unit ? `Value (${unit})` : "Value" }, { text: "Status" }],
    rows: shownObservations.map((observation) => [
      { text: formatPeriod(observation.period) },
      { text: formatNumber(observation.value, decimals, separator) },
      { text: getTableStatusLabel(observation, projectionCutoff) ?? NORMAL_LABEL },
    ]),
  });
}

function estimateColumnWidth({ observations, decimals, label }: DisplayedSeries): number {
  const maxMagnitude = max(observations, ({ value }) => Math.abs(value ?? 0)) ?? 0;
  const valueWidth = estimateTextWidth(formatNumber(-maxMagnitude, decimals, "dot"), getFontSize("regular"));
  const labelWidth = estimateTextWidth(label, getFontSize("strong")) / LABEL_LINE_COUNT;
  return Math.max(valueWidth, labelWidth) + CELL_PADDING.horizontal;
}

function buildComparisonRow(row: TableRow, seriesList: DisplayedSeries[], separator: DecimalSeparator): TableCell[] {
  const valueCells = seriesList.map(({ decimals }, index) => {
    const observation = row.observations[index];
    const text = formatNumber(observation?.value ?? null, decimals, separator);
    return observation ? { text, mark: getStatusMark(observation) } : { text };
  });
  return [{ text: formatPeriod(row.period) }, ...valueCells];
}

function listObservations(rows: TableRow[]): Observation[] {
  return rows.flatMap((row) => row.observations).filter((observation) => observation !== null);
}

/** Series share a table if they have the same kind of period and their columns fit the page. */
function groupIntoTables(seriesList: DisplayedSeries[]): DisplayedSeries[][] {
  return groups(seriesList, (series) => series.isEventSeries || series.frequency).flatMap(([, members]) => {
    const columnWidth = Math.max(MIN_SERIES_COLUMN_WIDTH, ...members.map(estimateColumnWidth));
    return splitToFitWidth(members, columnWidth, CONTENT_WIDTH - PERIOD_COLUMN_WIDTH);
  });
}

/** Returns the highest limit per table that keeps the total within `MAX_PDF_ROW_COUNT`. */
function findRowLimit(rowCounts: number[]): number {
  const isWithinTotal = (limit: number): boolean =>
    sum(rowCounts, (rowCount) => Math.min(rowCount, limit)) <= MAX_PDF_ROW_COUNT;
  return range(MAX_PDF_ROW_COUNT, 0, -1).find(isWithinTotal) ?? 0;
}

function buildComparisonTables(seriesList: DisplayedSeries[], separator: DecimalSeparator): Section[] {
  const tables = groupIntoTables(seriesList).map((group) => ({ group, rows: buildTableRows(group).reverse() }));
  const rowLimit = findRowLimit(tables.map(({ rows }) => rows.length));
  return tables.map(({ group, rows }, index) => {
    const shownRows = rows.slice(0, rowLimit);
    return buildTableSection({
      heading: tables.length > 1 ? `Observations, part ${index + 1} of ${tables.length}` : "Observations",
      note: joinParts(
        describeRowCount(shownRows.length, rows.length, "period", separator),
        describeStatusMarks(listObservations(shownRows)),
      ),
      leadingColumnWidths: [PERIOD_COLUMN_WIDTH],
      headerCells: [{ text: "Period" }, ...group.map(({ label, unit }) => ({ text: label, detail: unit }))],
      rows: shownRows.map((row) => buildComparisonRow(row, group, separator)),
    });
  });
}

/** Lists the newest observations first, in at most `MAX_PDF_ROW_COUNT` rows. */
export function buildObservationTables(
  seriesList: DisplayedSeries[],
  today: IsoDate,
  separator: DecimalSeparator,
): Section[] {
  return seriesList.length > 1
    ? buildComparisonTables(seriesList, separator)
    : seriesList.map((series) => buildSingleTable(series, today, separator));
}
