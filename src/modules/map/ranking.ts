import { sort } from "d3-array";
import { formatPeriod } from "../format/date";
import { roundToDecimals } from "../format/number";
import { joinParts } from "../format/text";
import { getNotableStatusLabel } from "../series/status";
import type { ValueClass } from "./classes";
import type { AreaValue, MapValues } from "./mapValues";

export interface RankingRow {
  areaCode: string;
  name: string;
  /** Rounded to the displayed decimals. */
  value: number;
  period: string;
  /** The status in words, unless it is Normal. */
  statusLabel: string | null;
  /** The period if it is older than the map's, and `statusLabel`. Empty if neither applies. */
  note: string;
  /** 1 for the highest value; equal values share a rank. Null for the euro area. */
  rank: number | null;
  /** Null for the euro area. */
  colorIndex: number | null;
  /** The bar between zero and the value, as fractions of the width that all bars share. */
  bar: { offset: number; length: number };
}

const ORDINAL_SUFFIXES: Record<number, string> = { 1: "st", 2: "nd", 3: "rd" };

/** Lists the countries from the highest value to the lowest, with the euro area at the position of its value. */
export function buildRanking(
  { period, countries, euroArea }: MapValues,
  classes: ValueClass[],
  decimals: number,
): RankingRow[] {
  const getValue = ({ observation }: AreaValue): number => roundToDecimals(observation.value, decimals);
  const countryValues = countries.map(getValue);
  const areaValues = [...sort(countries, ({ area }) => area.name), ...(euroArea ? [euroArea] : [])];
  const axisStart = Math.min(0, ...areaValues.map(getValue));
  const axisLength = Math.max(0, ...areaValues.map(getValue)) - axisStart || 1;

  const rows = areaValues.map((areaValue): RankingRow => {
    const { area, observation } = areaValue;
    const value = getValue(areaValue);
    const statusLabel = getNotableStatusLabel(observation);
    const isCountry = areaValue !== euroArea;
    return {
      areaCode: area.code,
      name: area.name,
      value,
      period: observation.period,
      statusLabel,
      note: joinParts(observation.period !== period && formatPeriod(observation.period), statusLabel),
      rank: isCountry ? countryValues.filter((otherValue) => otherValue > value).length + 1 : null,
      colorIndex: isCountry ? (classes.find(({ max }) => value <= max)?.colorIndex ?? null) : null,
      bar: { offset: (Math.min(value, 0) - axisStart) / axisLength, length: Math.abs(value) / axisLength },
    };
  });
  return rows.sort((first, second) => second.value - first.value);
}

function formatOrdinal(rank: number): string {
  const isTeen = rank > 10 && rank < 20;
  return `${rank}${(!isTeen && ORDINAL_SUFFIXES[rank % 10]) || "th"}`;
}

/** Returns "2nd of 26" or "joint 2nd of 26", and null for the euro area. */
export function describeRank({ rank }: RankingRow, ranking: RankingRow[]): string | null {
  if (rank === null) return null;
  const ranks = ranking.flatMap((row) => row.rank ?? []);
  const isShared = ranks.indexOf(rank) !== ranks.lastIndexOf(rank);
  return `${isShared ? "joint " : ""}${formatOrdinal(rank)} of ${ranks.length}`;
}
