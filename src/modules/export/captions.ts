import { count, greatest, least, sum } from "d3-array";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { DataOrigin, Observation } from "../api/types";
import { findSharedValue } from "../collections";
import { formatPeriod, formatTimestamp } from "../format/date";
import { joinParts } from "../format/text";
import type { SelectionData } from "../selection/selectionData";
import { expandEventSeries } from "../series/eventSeries";
import { hasValue } from "../series/observations";
import { parsePeriod } from "../series/period";
import { getNotableStatusLabel, getStatusLabel } from "../series/status";
import type { ExportRequest } from "./exportRequest";

const CALCULATION_NOTE = "Figures calculated by Eurogauge from the source’s data.";

export function countValues({ seriesList }: SelectionData): number {
  return sum(seriesList, ({ observations }) => count(observations, ({ value }) => value));
}

/** An export is read without the screen around it, so its title names the area that its series share. */
export function getExportTitle({ title, seriesList }: SelectionData): string {
  const areaName = findSharedValue(seriesList, (series) => series.area?.name);
  return joinParts(title, areaName && !title.toLowerCase().includes(areaName.toLowerCase()) && areaName);
}

/** Names the first and last period that have a value, since a custom range can be wider than the data. */
export function describePeriods({ seriesList, interval, today }: SelectionData): string {
  const outerPeriods = seriesList.flatMap((series) => {
    const observations = series.isEventSeries ? expandEventSeries(series, interval, today) : series.observations;
    return [observations.find(hasValue), observations.findLast(hasValue)].flatMap((bound) => bound?.period ?? []);
  });
  const first = least(outerPeriods, (period) => parsePeriod(period).start);
  const last = greatest(outerPeriods, (period) => parsePeriod(period).end);
  if (first === undefined || last === undefined) return "";
  return first === last ? formatPeriod(first) : `${formatPeriod(first)} – ${formatPeriod(last)}`;
}

export function describeSource({ data, origin }: ExportRequest): string {
  const datasets = [...new Set(data.seriesList.map((series) => `${series.datasetName} (${series.datasetId})`))];
  const attribution = `Source: ${origin.sourceName}. Dataset${datasets.length > 1 ? "s" : ""}: ${datasets.join(", ")}.`;
  return data.transformation === "level" ? attribution : `${attribution} ${CALCULATION_NOTE}`;
}

/** Includes the device's offset from UTC, since the reader may be in another time zone. */
export function describeFetchTime({ fetchedAt }: DataOrigin): string {
  return `Fetched ${formatTimestamp(fetchedAt)} ${format(parseISO(fetchedAt), "'UTC'xxx").replace("+00:00", "")}`;
}

/** Returns the status code that marks a value in a cell, or an empty string for a normal or missing value. */
export function getStatusMark(observation: Observation): string {
  return hasValue(observation) && getNotableStatusLabel(observation) ? observation.status : "";
}

/** Explains the marks that occur in `observations`: "E = Estimated, P = Provisional". */
export function describeStatusMarks(observations: Observation[]): string {
  const explanations = observations
    .filter(getStatusMark)
    .map((observation) => `${observation.status} = ${getStatusLabel(observation)}`);
  return [...new Set(explanations)].sort().join(", ");
}
