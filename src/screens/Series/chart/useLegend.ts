import { useMemo } from "react";
import { buildLatestReadout, buildLegendEntries, type LegendEntry } from "../../../modules/chart/legend";
import type { Readout } from "../../../modules/chart/readout";
import { assignSeriesColors } from "../../../modules/chart/seriesColors";
import type { SelectionData } from "../../../modules/selection/selectionData";
import { useTheme } from "../../../theme/ThemeContext";

export interface Legend {
  /** Undefined if the range has no value. */
  period: string | undefined;
  entries: LegendEntry[];
  coloredEntries: LegendEntry[];
  colorByKey: Map<string, string>;
}

/** Returns each series' colour, and its value in `readout` or else its latest in the range. */
export function useLegend(data: SelectionData, pickedKeys: string[] | null, readout: Readout | null): Legend {
  const { colors } = useTheme();
  const colorByKey = useMemo(() => assignSeriesColors(data, pickedKeys, colors), [data, pickedKeys, colors]);
  const latestReadout = useMemo(() => buildLatestReadout(data), [data]);
  const shownReadout = readout ?? latestReadout;
  const entries = buildLegendEntries(data, shownReadout);
  const coloredEntries = entries.filter(({ series }) => colorByKey.has(series.key));
  return { period: shownReadout?.period, entries, coloredEntries, colorByKey };
}
