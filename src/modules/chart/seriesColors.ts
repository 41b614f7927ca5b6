import { greatest, groups, least, range } from "d3-array";
import type { Colors } from "../../theme/colors";
import type { DisplayedSeries, SelectionData } from "../selection/selectionData";
import { EURO_AREA_CODES } from "../series/countries";
import { findLatestPair } from "../series/observations";
import { getAxisUnit } from "../series/units";

export const MAX_COLORED_SERIES_COUNT = 6;

/** Stands in `pickedKeys` for a colour that no series has, so that the other series keep theirs. */
const UNASSIGNED = "";

export function canPickSeries({ seriesList }: SelectionData): boolean {
  return seriesList.length > MAX_COLORED_SERIES_COUNT;
}

/** Returns the euro area, then the highest and the lowest series of each unit. */
function getDefaultPicks({ seriesList, today }: SelectionData): string[] {
  const getLatestAmount = ({ observations, unitMultiplier }: DisplayedSeries): number =>
    (findLatestPair(observations, today)?.latest.value ?? NaN) * 10 ** unitMultiplier;
  const [euroArea] = EURO_AREA_CODES.flatMap((code) => seriesList.filter((series) => series.area?.code === code));
  const extremes = groups(seriesList, getAxisUnit).flatMap(([, unitSeries]) => [
    greatest(unitSeries, getLatestAmount),
    least(unitSeries, getLatestAmount),
  ]);
  return [...new Set([euroArea, ...extremes].flatMap((series) => series?.key ?? []))];
}

/** Returns the series key that has each colour of the palette. Null `pickedKeys` means the default picks. */
function resolvePicks(data: SelectionData, pickedKeys: string[] | null): string[] {
  const seriesKeys = data.seriesList.map((series) => series.key);
  const picks = canPickSeries(data) ? (pickedKeys ?? getDefaultPicks(data)) : seriesKeys;
  return range(MAX_COLORED_SERIES_COUNT).map((index) => seriesKeys.find((key) => key === picks[index]) ?? UNASSIGNED);
}

/** Returns the colours by series key. The series that it omits are drawn in `colors.seriesMuted`. */
export function assignSeriesColors(
  data: SelectionData,
  pickedKeys: string[] | null,
  colors: Colors,
): Map<string, string> {
  const colorByKey = new Map(resolvePicks(data, pickedKeys).map((key, index) => [key, colors.series[index]!]));
  colorByKey.delete(UNASSIGNED);
  return colorByKey;
}

/** Returns the new `pickedKeys`, or null if `seriesKey` needs a colour and none is free. */
export function togglePick(data: SelectionData, pickedKeys: string[] | null, seriesKey: string): string[] | null {
  const picks = resolvePicks(data, pickedKeys);
  if (picks.includes(seriesKey)) return picks.with(picks.indexOf(seriesKey), UNASSIGNED);
  return picks.includes(UNASSIGNED) ? picks.with(picks.indexOf(UNASSIGNED), seriesKey) : null;
}
