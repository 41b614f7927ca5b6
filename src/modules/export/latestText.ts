import { findSharedValue } from "../collections";
import { describeSource, getExportTitle } from "./captions";
import type { ExportRequest } from "./exportRequest";
import { getKeyFigures } from "./keyFigures";

function appendDetail(text: string, detail: string | undefined): string {
  return detail ? `${text} (${detail})` : text;
}

/** Returns the last figure of each series in the range, with its unit, period and source, for pasting. */
export function buildLatestText(request: ExportRequest): string {
  const { seriesList } = request.data;
  const sharedUnit = findSharedValue(seriesList, (series) => series.baseUnit);
  const heading = appendDetail(getExportTitle(request.data), sharedUnit);
  const isComparison = seriesList.length > 1;

  const figureLines = seriesList.map((series) => {
    const { text, detail } = getKeyFigures(series, request).latest;
    const label = sharedUnit === undefined ? appendDetail(series.label, series.baseUnit) : series.label;
    return `${isComparison ? label : heading}: ${appendDetail(text, detail)}`;
  });
  return [...(isComparison ? [heading] : []), ...figureLines, describeSource(request)].join("\n");
}
