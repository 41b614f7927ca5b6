import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RowGroup } from "../../../components/Card";
import { getFlagCode } from "../../../components/Flag";
import { Text } from "../../../components/Text";
import { showToast } from "../../../components/Toast";
import { sortForLegend } from "../../../modules/chart/legend";
import { canPickSeries, MAX_COLORED_SERIES_COUNT, togglePick } from "../../../modules/chart/seriesColors";
import { removeSeriesKey } from "../../../modules/selection/seriesKeys";
import { SPACING } from "../../../theme/metrics";
import { useLayoutClass } from "../../../theme/useLayoutClass";
import type { SeriesViewProps } from "../types";
import { LegendRow } from "./LegendRow";
import { LegendEntriesContext } from "./LegendRowTexts";
import type { Legend } from "./useLegend";

/** Memoised, so that a read-out re-renders only the texts of each row. */
const LegendRows = memo(function LegendRows({
  viewState,
  colorByKey,
}: SeriesViewProps & Pick<Legend, "colorByKey">): ReactElement {
  const { selection, changeSelection, data, sourceSeries, pickedKeys, setPickedKeys } = viewState;
  const canPick = canPickSeries(data);
  const showsFlags = useLayoutClass() === "regular" && new Set(data.seriesList.map(getFlagCode)).size > 1;

  function handleTogglePick(seriesKey: string): void {
    const changedKeys = togglePick(data, pickedKeys, seriesKey);
    if (changedKeys) setPickedKeys(changedKeys);
    else showToast({ message: `Up to ${MAX_COLORED_SERIES_COUNT} series can be highlighted. Tap one to clear it.` });
  }

  return (
    <RowGroup>
      {canPick && (
        <Text variant="caption" color="textMuted" style={styles.hint}>
          Tap a series to highlight it in the chart.
        </Text>
      )}
      {sortForLegend(data.seriesList).map((series) => (
        <LegendRow
          key={series.key}
          series={series}
          color={colorByKey.get(series.key)}
          showsFlag={showsFlags}
          onTogglePick={canPick ? () => handleTogglePick(series.key) : null}
          onRemove={() =>
            changeSelection({ seriesKeys: removeSeriesKey(selection.seriesKeys, series.key, sourceSeries) })
          }
        />
      ))}
    </RowGroup>
  );
});

export function LegendCard({ viewState, legend }: SeriesViewProps & { legend: Legend }): ReactElement {
  return (
    <LegendEntriesContext value={legend.entries}>
      <LegendRows viewState={viewState} colorByKey={legend.colorByKey} />
    </LegendEntriesContext>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
});
