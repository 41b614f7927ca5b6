import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { SourceNote } from "../../../components/DataOriginText";
import { IconButton } from "../../../components/IconButton";
import { useMeasuredSize } from "../../../components/useMeasuredSize";
import { fitPanelHeight } from "../../../modules/chart/layout";
import type { Readout } from "../../../modules/chart/readout";
import { createStylesHook } from "../../../theme/createStylesHook";
import { CHART_MAX_FONT_SCALE, MaxFontScaleContext, useFontScale } from "../../../theme/fontScale";
import { SPACING } from "../../../theme/metrics";
import { RangePicker } from "../range/RangePicker";
import type { SeriesViewProps } from "../types";
import { Chart } from "./Chart";
import { ClearReadoutButton } from "./ClearReadoutButton";
import { CompactLegend } from "./CompactLegend";
import { FullScreenHeadline } from "./FullScreenHeadline";
import { useLandscapeMode } from "./useLandscapeMode";
import { useLegend } from "./useLegend";

const MIN_CHART_HEIGHT = 130;
const MIN_RANGE_PICKER_WIDTH = 300;
const MIN_LEGEND_COLUMN_WIDTH = 110;

interface FullScreenChartProps extends SeriesViewProps {
  onClose: () => void;
}

export function FullScreenChart({ viewState, onClose }: FullScreenChartProps): ReactElement {
  const { data, origin, pickedKeys } = viewState;
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fontScale = Math.min(useFontScale(), CHART_MAX_FONT_SCALE);
  const [chartArea, onChartAreaLayout] = useMeasuredSize();
  const [readout, setReadout] = useState<Readout | null>(null);
  const legend = useLegend(data, pickedKeys, readout);
  const maxColumnCount = Math.floor(width / (MIN_LEGEND_COLUMN_WIDTH * fontScale));
  useLandscapeMode(onClose);

  return (
    <MaxFontScaleContext value={CHART_MAX_FONT_SCALE}>
      <SafeAreaView onAccessibilityEscape={onClose} style={styles.screen}>
        <StatusBar hidden />
        <View style={styles.header}>
          <FullScreenHeadline data={data} legend={legend} />
          {readout && <ClearReadoutButton period={readout.period} onPress={() => setReadout(null)} />}
          <IconButton icon="contract-outline" size={22} label="Close full screen" onPress={onClose} />
        </View>
        {legend.entries.length > 1 && (
          <CompactLegend legend={legend} columnCount={Math.min(legend.coloredEntries.length, maxColumnCount)} />
        )}
        <ScrollView onLayout={onChartAreaLayout} alwaysBounceVertical={false} style={styles.chartArea}>
          <Chart
            data={data}
            legend={legend}
            height={Math.max(fitPanelHeight(data.seriesList, chartArea.height), MIN_CHART_HEIGHT)}
            hasReadout={readout !== null}
            onReadoutChange={setReadout}
          />
        </ScrollView>
        <View style={styles.footer}>
          <View style={[styles.rangePicker, { flexBasis: MIN_RANGE_PICKER_WIDTH * fontScale }]}>
            <RangePicker viewState={viewState} />
          </View>
          <SourceNote origin={origin} />
        </View>
      </SafeAreaView>
    </MaxFontScaleContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, gap: 4, paddingHorizontal: SPACING.screen, paddingVertical: 8, backgroundColor: colors.surface },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, marginRight: -SPACING.gap },
  chartArea: { flex: 1 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.screen,
    rowGap: 6,
  },
  rangePicker: { flexGrow: 1, maxWidth: 460 },
}));
