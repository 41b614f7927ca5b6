import { findExtremes } from "../chart/extremes";
import { describePeriod, formatPeriod } from "../format/date";
import { formatAbsoluteChange, formatFigure } from "../format/figure";
import type { DisplayedSeries } from "../selection/selectionData";
import { describeValidity } from "../selection/validity";
import { computeChange } from "../series/change";
import { findLatestPair, hasValue, type LatestPair, type ValuedObservation } from "../series/observations";
import type { IsoDate } from "../series/period";
import { getNotableStatusLabel } from "../series/status";
import type { ExportRequest } from "./exportRequest";

export interface KeyFigure {
  /** In the series' `baseUnit`. */
  text: string;
  /** The period. For the latest figure, also the status unless it is Normal. */
  detail: string;
}

export const KEY_FIGURE_NAMES = ["latest", "change", "low", "high"] as const;

type KeyFigureName = (typeof KEY_FIGURE_NAMES)[number];

const NO_FIGURE: KeyFigure = { text: "–", detail: "" };

export function getKeyFigureLabels({ data: { seriesList, today } }: ExportRequest): Record<KeyFigureName, string> {
  // A custom range can end before the latest figure.
  const hasLaterFigure = seriesList.some(({ observations, history }) => {
    const lastPeriod = findLatestPair(observations, today)?.latest.period;
    return lastPeriod !== undefined && lastPeriod !== findLatestPair(history, today)?.latest.period;
  });
  return { latest: hasLaterFigure ? "Last in range" : "Latest", change: "Change", low: "Low", high: "High" };
}

/** Returns the last value of the range and the value before it, which can lie outside the range. */
function findLastPairInRange({ observations, history }: DisplayedSeries, today: IsoDate): LatestPair | null {
  const pair = findLatestPair(observations, today);
  if (!pair || pair.previous) return pair;
  return { ...pair, previous: history.slice(0, history.indexOf(pair.latest)).findLast(hasValue) ?? null };
}

/** Formats the key figures of the range. */
export function getKeyFigures(series: DisplayedSeries, request: ExportRequest): Record<KeyFigureName, KeyFigure> {
  const { data, decimalSeparator } = request;
  const pair = findLastPairInRange(series, data.today);
  const extremes = findExtremes(series.observations, data.today);

  function describeExtreme(observation: ValuedObservation | undefined): KeyFigure {
    if (!observation) return NO_FIGURE;
    return {
      text: formatFigure(observation.value, series, decimalSeparator),
      detail: describePeriod(series, observation),
    };
  }

  function describeLatest(): KeyFigure {
    if (!pair) return NO_FIGURE;
    const period = describeValidity(series, pair.latest, data.today);
    const status = getNotableStatusLabel(pair.latest);
    return {
      text: formatFigure(pair.latest.value, series, decimalSeparator),
      detail: status ? `${period}, ${status.toLowerCase()}` : period,
    };
  }

  function describeChange(): KeyFigure {
    if (!pair?.previous) return NO_FIGURE;
    const { latest, previous } = pair;
    const { absolute } = computeChange({ latest: latest.value, previous: previous.value, decimals: series.decimals });
    return {
      text: formatAbsoluteChange(absolute, series, decimalSeparator),
      detail: `vs ${formatPeriod(previous.period)}`,
    };
  }

  return {
    latest: describeLatest(),
    change: describeChange(),
    low: describeExtreme(extremes?.low),
    high: describeExtreme(extremes?.high),
  };
}
