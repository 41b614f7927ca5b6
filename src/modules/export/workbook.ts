import { max, sum } from "d3-array";
import writeXlsxFile, { type Cell, type Row } from "write-excel-file/universal-single-thread";
import { LIGHT_COLORS } from "../../theme/colors";
import type { Observation } from "../api/types";
import type { DisplayedSeries, SelectionData } from "../selection/selectionData";
import { buildTableRows } from "../selection/tableRows";
import { hasValue } from "../series/observations";
import { parsePeriod } from "../series/period";
import {
  describeFetchTime,
  describePeriods,
  describeSource,
  describeStatusMarks,
  getExportTitle,
  getStatusMark,
} from "./captions";
import type { ExportRequest } from "./exportRequest";

/** The library blocks the JavaScript thread. This many cells take it 2 to 3 seconds without a JIT. */
export const MAX_WORKBOOK_CELL_COUNT = 30_000;

const COLUMN_WIDTHS = { period: 14, series: 26, notes: 100 };
const HEADER_STYLE = { backgroundColor: LIGHT_COLORS.surfaceMuted, alignVertical: "top", wrap: true } as const;

export function exceedsWorkbookLimit({ seriesList }: SelectionData): boolean {
  const columnLengths = seriesList.map(({ observations }) => observations.length);
  const periodColumnLength = max(columnLengths) ?? 0;
  return periodColumnLength + sum(columnLengths) > MAX_WORKBOOK_CELL_COUNT;
}

function buildHeaderRows({ data, origin }: ExportRequest): Row[] {
  function buildRow(label: string, getText: (series: DisplayedSeries) => string, fontWeight?: "bold"): Row {
    return [
      { ...HEADER_STYLE, value: label, fontWeight: "bold" },
      ...data.seriesList.map((series): Cell => ({
        ...HEADER_STYLE,
        value: getText(series),
        align: "right",
        fontWeight,
      })),
    ];
  }
  const source = data.transformation === "level" ? origin.sourceName : `${origin.sourceName}; calculated by Eurogauge`;
  return [
    buildRow("Series", (series) => series.title, "bold"),
    buildRow("Unit", (series) => series.unit),
    buildRow("Key", (series) => series.key),
    buildRow("Source", () => source),
  ];
}

/** A day becomes a date, which a spreadsheet can chart. The library reads dates in UTC, as `Date` parses them here. */
function buildPeriodCell(period: string): Cell {
  if (parsePeriod(period).frequency !== "D") return period;
  return { value: new Date(period), format: "yyyy-mm-dd", align: "left" };
}

/** The number format rounds the value and shows its status, so the cell stays a number with all its digits. */
function buildValueCell(observation: Observation | null | undefined, decimals: number): Cell {
  if (!observation || !hasValue(observation)) return null;
  const numberFormat = `#,##${(0).toFixed(decimals)}`;
  const mark = getStatusMark(observation);
  return { value: observation.value, format: mark ? `${numberFormat}" ${mark}"` : numberFormat };
}

function buildObservationRows({ seriesList }: SelectionData): Row[] {
  return buildTableRows(seriesList).map(({ period, observations }) => [
    buildPeriodCell(period),
    ...seriesList.map((series, index) => buildValueCell(observations[index], series.decimals)),
  ]);
}

function buildNoteRows(request: ExportRequest): Row[] {
  const { data, origin } = request;
  const notes = [
    describePeriods(data),
    describeSource(request),
    describeFetchTime(origin),
    describeStatusMarks(data.seriesList.flatMap((series) => series.observations)),
  ];
  return [
    [{ value: getExportTitle(data), fontWeight: "bold", wrap: true }],
    ...notes.filter(Boolean).map((note) => [{ value: note, wrap: true }]),
  ];
}

/** Builds an Excel workbook with one column per series, oldest first. Check `exceedsWorkbookLimit` beforehand. */
export async function buildWorkbook(request: ExportRequest): Promise<Uint8Array> {
  const workbook = writeXlsxFile([
    {
      sheet: "Data",
      data: [...buildHeaderRows(request), ...buildObservationRows(request.data)],
      columns: [
        { width: COLUMN_WIDTHS.period },
        ...request.data.seriesList.map(() => ({ width: COLUMN_WIDTHS.series })),
      ],
      stickyRowsCount: 2,
      stickyColumnsCount: 1,
    },
    { sheet: "Notes", data: buildNoteRows(request), columns: [{ width: COLUMN_WIDTHS.notes }], showGridLines: false },
  ]);
  return new Uint8Array(await workbook.toArrayBuffer());
}
