import { sort } from "d3-array";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RowGroup } from "../../../components/Card";
import { getFlagCode } from "../../../components/Flag";
import { Text } from "../../../components/Text";
import { showToast } from "../../../components/Toast";
import { canPickSeries, MAX_COLORED_SERIES_COUNT, togglePick } from "../../../modules/chart/seriesColors";
import type { SelectionData } from "../../../modules/selection/selectionData";
import { SPACING } from "../../../theme/metrics";
import { LegendRow } from "./LegendRow";
import { LegendEntriesContext } from "./LegendRowTexts";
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

type LegendRowsProps = Omit<LegendCardProps, "legend"> & Pick<Legend, "colorByKey">;

const LegendRows = memo(function LegendRows({
  data,
  colorByKey,
  pickedKeys,
  onPickedKeysChange,
  onRemoveSeries,
}: LegendRowsProps): ReactElement {
  const canPick = canPickSeries(data);
  const showsFlags = new Set(data.seriesList.map(getFlagCode)).size > 1;
  const seriesList = canPick ? sort(data.seriesList, ({ label }) => label) : data.seriesList;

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
      {seriesList.map((series) => (
        <LegendRow
          key={series.key}
          series={series}
          color={colorByKey.get(series.key)}
          showsFlag={showsFlags}
          onTogglePick={canPick ? () => handleTogglePick(series.key) : null}
          onRemove={() => onRemoveSeries(series.key)}
        />
      ))}
    </RowGroup>
  );
});

export function LegendCard({ legend, ...props }: LegendCardProps): ReactElement {
  return (
    <LegendEntriesContext value={legend.entries}>
      <LegendRows {...props} colorByKey={legend.colorByKey} />
    </LegendEntriesContext>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
});
