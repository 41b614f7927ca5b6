import { useId, useMemo, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { SvgXml } from "react-native-svg";
import type { LatestSeries } from "../modules/api/types";
import { renderSparkline } from "../modules/chart/sparkline";
import { useToday } from "../store/hooks";
import { useTheme } from "../theme/ThemeContext";
import { useMeasuredSize } from "./useMeasuredSize";

/** A narrower line shows no trend. */
const MIN_WIDTH = 20;

interface SparklineProps {
  series: LatestSeries;
  /** Sizes the box that the line fills. */
  style: StyleProp<ViewStyle>;
}

export function Sparkline({ series, style }: SparklineProps): ReactElement {
  const color = useTheme().colors.accent;
  const today = useToday();
  const gradientId = useId();
  const [{ width, height }, onLayout] = useMeasuredSize();
  const svg = useMemo(
    () =>
      width >= MIN_WIDTH && height > 0 ? renderSparkline(series, { width, height, color, gradientId, today }) : null,
    [series, width, height, color, gradientId, today],
  );
  return (
    <View aria-hidden onLayout={onLayout} style={[styles.box, style]}>
      <SvgXml xml={svg} style={styles.drawing} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { pointerEvents: "none" },
  drawing: { position: "absolute" },
});
