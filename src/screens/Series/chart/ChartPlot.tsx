import { memo, useCallback, useId, useMemo, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { SvgXml } from "react-native-svg";
import { useAdapters } from "../../../adapters/AdaptersContext";
import { buildSnapTable } from "../../../modules/chart/cursor";
import type { EpochDay } from "../../../modules/chart/days";
import { layoutChart, type ChartLayout } from "../../../modules/chart/layout";
import type { ChartModel } from "../../../modules/chart/model";
import { renderPanels } from "../../../modules/chart/renderChart";
import { useSettings } from "../../../store/hooks";
import { useFontScale, CHART_MAX_FONT_SCALE } from "../../../theme/fontScale";
import { useTheme } from "../../../theme/ThemeContext";
import { TEXT_STYLES } from "../../../theme/typography";
import { ChartCursor } from "./ChartCursor";
import type { Legend } from "./useLegend";
import { useScrubGesture } from "./useScrubGesture";

/** More frequent ticks merge into a vibration. */
const MIN_HAPTIC_INTERVAL_MS = 60;

interface ChartPlotProps {
  model: ChartModel;
  legend: Legend;
  width: number;
  height: number;
  cursorDay: EpochDay | null;
  onCursorDayChange: (day: EpochDay | null) => void;
}

interface PanelsProps {
  layout: ChartLayout;
  colorByKey: Legend["colorByKey"];
}

/** Memoised, so that moving the cursor neither rebuilds nor redraws a path. */
const Panels = memo(function Panels({ layout, colorByKey }: PanelsProps): ReactElement[] {
  const { colors } = useTheme();
  const gradientId = useId();
  return renderPanels(layout, { colors, colorByKey, gradientId }).map(({ svg }, index) => (
    <SvgXml key={index} xml={svg} />
  ));
});

function useThrottledHaptic(): () => void {
  const { getCurrentTime, playSelectionHaptic } = useAdapters();
  const lastTimeRef = useRef(0);
  return useCallback(() => {
    if (getCurrentTime() - lastTimeRef.current < MIN_HAPTIC_INTERVAL_MS) return;
    lastTimeRef.current = getCurrentTime();
    playSelectionHaptic();
  }, [getCurrentTime, playSelectionHaptic]);
}

export function ChartPlot({
  model,
  legend,
  width,
  height,
  cursorDay,
  onCursorDayChange,
}: ChartPlotProps): ReactElement {
  const { decimalSeparator } = useSettings();
  const fontSize = TEXT_STYLES.axis.fontSize * Math.min(useFontScale(), CHART_MAX_FONT_SCALE);
  const layout = useMemo(
    () => layoutChart(model, { width, height, fontSize, decimalSeparator }),
    [model, width, height, fontSize, decimalSeparator],
  );
  const snapTable = useMemo(() => buildSnapTable(model.timeline, layout), [model, layout]);

  const playHaptic = useThrottledHaptic();
  const onDayChange = useCallback(
    (day: EpochDay | null) => {
      if (day !== null) playHaptic();
      onCursorDayChange(day);
    },
    [playHaptic, onCursorDayChange],
  );
  const { gesture, dragX } = useScrubGesture(snapTable, onDayChange);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.plot}>
        <Panels layout={layout} colorByKey={legend.colorByKey} />
        {cursorDay !== null && <ChartCursor layout={layout} legend={legend} day={cursorDay} dragX={dragX} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Spares react-native-svg a hit test against every path.
  plot: { pointerEvents: "box-only" },
});
