import { formatPeriod } from "../format/date";
import { formatFigure } from "../format/figure";
import type { DecimalSeparator } from "../format/number";
import type { DisplayedSeries, SelectionData } from "../selection/selectionData";
import { findLatestPair, hasValue, type ValuedObservation } from "../series/observations";
import type { IsoDate } from "../series/period";
import { getNotableStatusLabel } from "../series/status";
import { findExtremes } from "./extremes";
import type { LegendEntry } from "./legend";

interface SummaryOptions {
  isBarChart: boolean;
  /** Only these series are spoken, as only they stand out to the eye. */
  coloredKeys: string[];
  decimalSeparator: DecimalSeparator;
}

function summarizeSeries(series: DisplayedSeries, today: IsoDate, separator: DecimalSeparator): string {
  const first = series.observations.find(hasValue);
  const latest = findLatestPair(series.observations, today)?.latest;
  const extremes = findExtremes(series.observations, today);
  if (!first || !latest || !extremes) return `${series.label}: no data.`;

  const describeValue = ({ value, period }: ValuedObservation): string =>
    `${formatFigure(value, series, separator)} (${formatPeriod(period)})`;
  const trendDescription =
    first === latest
      ? describeValue(latest)
      : `from ${describeValue(first)} to ${describeValue(latest)}, ` +
        `low ${describeValue(extremes.low)}, high ${describeValue(extremes.high)}`;
  return `${series.label}, ${series.baseUnit}: ${trendDescription}.`;
}

/** Describes the whole chart for a screen reader. */
export function summarizeChart({ seriesList, today }: SelectionData, options: SummaryOptions): string {
  const kind = options.isBarChart ? "Bar chart" : "Line chart";
  const summaries = seriesList
    .filter((series) => options.coloredKeys.includes(series.key))
    .map((series) => summarizeSeries(series, today, options.decimalSeparator));
  return [seriesList.length > 1 ? `${kind} of ${seriesList.length} series.` : `${kind}.`, ...summaries].join(" ");
}

/** Describes one read-out for a screen reader: "Apr 2023. Germany, 8.0%. France, 4.5%, Provisional". */
export function describeReadout(period: string, entries: LegendEntry[], separator: DecimalSeparator): string {
  const descriptions = entries.map(({ series, observation, ownUnit, ownPeriod }) => {
    const details =
      observation && hasValue(observation)
        ? [formatFigure(observation.value, series, separator), ownUnit, ownPeriod, getNotableStatusLabel(observation)]
        : ["no value"];
    return [series.label, ...details].filter(Boolean).join(", ");
  });
  return [formatPeriod(period), ...descriptions].join(". ");
}
