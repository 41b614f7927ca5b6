import { sort } from "d3-array";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RowGroup } from "../../../components/Card";
import { getFlagCode } from "../../../components/Flag";
import { Text } from "../../../components/Text";
import { showToast } from "../../../components/Toast";
import { canPickSeries, MAX_COLORED_SERIES_COUNT, togglePick } from "../../../modules/chart/seriesColors";
import type { SelectionData } from "../../../modules/selection/selectionData";
import { SPACING } from "../../../theme/metrics";
import { LegendRow } from "./LegendRow";
import type { Legend } from "./useLegend";

export interface LegendActions {
  /** Null stands for the default picks. */
  pickedKeys: string[] | null;
  onPickedKeysChange: (pickedKeys: string[]) => void;
  onRemoveSeries: (seriesKey: string) => void;
}

interface LegendCardProps extends LegendActions {
  data: SelectionData;
  legend: Legend;
}

export function LegendCard({
  data,
  legend,
  pickedKeys,
  onPickedKeysChange,
  onRemoveSeries,
}: LegendCardProps): ReactElement {
  const canPick = canPickSeries(data);
  const showsFlags = new Set(data.seriesList.map(getFlagCode)).size > 1;
  const entries = canPick ? sort(legend.entries, ({ series }) => series.label) : legend.entries;

  function handleTogglePick(seriesKey: string): void {
    const changedKeys = togglePick(data, pickedKeys, seriesKey);
    if (changedKeys) onPickedKeysChange(changedKeys);
    else showToast({ message: `Up to ${MAX_COLORED_SERIES_COUNT} series can be highlighted. Tap one to clear it.` });
  }

  return (
    <RowGroup>
      {canPick && (
        <Text variant="caption" color="textMuted" style={styles.hint}>
          Tap a series to highlight it in the chart.
        </Text>
      )}
      {entries.map((entry) => (
        <LegendRow
          key={entry.series.key}
          entry={entry}
          color={legend.colorByKey.get(entry.series.key)}
          showsFlag={showsFlags}
          onTogglePick={canPick ? () => handleTogglePick(entry.series.key) : null}
          onRemove={() => onRemoveSeries(entry.series.key)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
});
