import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import Svg, { Line } from "react-native-svg";
import { locateMarkers } from "../../../modules/chart/cursor";
import type { EpochDay } from "../../../modules/chart/days";
import type { ChartLayout } from "../../../modules/chart/layout";
import { createStylesHook } from "../../../theme/createStylesHook";
import { RADII } from "../../../theme/metrics";
import { useTheme } from "../../../theme/ThemeContext";
import type { Legend } from "./useLegend";

const MARKER_SIZE = 14;

interface ChartCursorProps {
  layout: ChartLayout;
  legend: Legend;
  day: EpochDay;
  /** During a drag, moves the line on the UI thread, ahead of `day`. */
  dragX: SharedValue<number | null>;
}

export function ChartCursor({ layout, legend, day, dragX }: ChartCursorProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const dayX = layout.xScale(day);
  const lineStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragX.get() ?? dayX }] }));
  return (
    <View style={styles.overlay}>
      <Animated.View style={[styles.line, lineStyle]}>
        {layout.panels.map(({ height, plotTop, plotBottom }, index) => (
          <Svg key={index} width={2} height={height}>
            <Line x1={1} x2={1} y1={plotTop} y2={plotBottom} stroke={colors.textMuted} strokeDasharray="3 3" />
          </Svg>
        ))}
      </Animated.View>
      {locateMarkers(layout, legend.coloredEntries, day).map(({ seriesKey, x, y }) => (
        <View
          key={seriesKey}
          style={[styles.marker, { left: x, top: y, backgroundColor: legend.colorByKey.get(seriesKey) }]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { position: "absolute", inset: 0 },
  line: { position: "absolute", left: -1 },
  marker: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
