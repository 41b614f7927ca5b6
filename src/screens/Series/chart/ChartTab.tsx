import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import type { Readout } from "../../../modules/chart/readout";
import { canPickSeries } from "../../../modules/chart/seriesColors";
import { describeRange } from "../../../modules/selection/range";
import { SPACING } from "../../../theme/metrics";
import { useLayoutClass } from "../../../theme/useLayoutClass";
import { TransformationMenu } from "../components/TransformationMenu";
import { RangePicker } from "../range/RangePicker";
import type { SeriesViewProps } from "../types";
import { Chart } from "./Chart";
import { ClearReadoutButton } from "./ClearReadoutButton";
import { CompactLegend } from "./CompactLegend";
import { LegendCard } from "./LegendCard";
import { LowHighCard } from "./LowHighCard";
import { useLegend } from "./useLegend";

const WINDOW_HEIGHT_RATIO = 0.3;
const MIN_CHART_HEIGHT = 190;

interface ChartTabProps extends SeriesViewProps {
  readout: Readout | null;
  /** Must keep its identity between renders. */
  onReadoutChange: (readout: Readout | null) => void;
  onOpenFullScreen: () => void;
}

export function ChartTab({ viewState, readout, onReadoutChange, onOpenFullScreen }: ChartTabProps): ReactElement {
  const { selection, changeSelection, data, sourceSeries, pickedKeys } = viewState;
  const height = Math.max(Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO), MIN_CHART_HEIGHT);
  const legendColumnCount = useLayoutClass() === "regular" ? 3 : 2;
  const legend = useLegend(data, pickedKeys, readout);
  const onlyEntry = legend.entries.length === 1 ? legend.entries[0] : undefined;
  // A read-out needs its values in view, and on a short screen the legend card is out of view.
  const showsCompactLegend = canPickSeries(data) || (!onlyEntry && height === MIN_CHART_HEIGHT);

  return (
    <>
      <Card>
        <View style={styles.toolbar}>
          <TransformationMenu
            transformation={data.transformation}
            sourceSeries={sourceSeries}
            onChange={changeSelection}
          />
          <Text variant="small" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.range}>
            {!readout && typeof selection.range !== "string" && describeRange(selection.range)}
          </Text>
          {readout && <ClearReadoutButton period={readout.period} onPress={() => onReadoutChange(null)} />}
          <IconButton
            icon="expand-outline"
            size={19}
            color="textMuted"
            label="Full screen"
            onPress={onOpenFullScreen}
          />
        </View>
        <View style={styles.chart}>
          <Chart
            data={data}
            legend={legend}
            height={height}
            hasReadout={readout !== null}
            onReadoutChange={onReadoutChange}
          />
          {showsCompactLegend && <CompactLegend legend={legend} columnCount={legendColumnCount} />}
        </View>
        <View style={styles.rangePicker}>
          <RangePicker viewState={viewState} />
        </View>
      </Card>
      {onlyEntry ? <LowHighCard entry={onlyEntry} /> : <LegendCard viewState={viewState} legend={legend} />}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.card },
  range: { flex: 1, paddingLeft: SPACING.gap, textAlign: "right" },
  chart: { gap: 2, paddingHorizontal: 12 },
  rangePicker: { padding: 8 },
});
