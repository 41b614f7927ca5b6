import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { Text } from "../../../components/Text";
import type { Choropleth } from "../../../modules/map/choropleth";
import { buildLegend } from "../../../modules/map/legend";
import { useSettings } from "../../../store/hooks";
import { SPACING } from "../../../theme/metrics";
import { useTheme } from "../../../theme/ThemeContext";
import { useLayoutClass } from "../../../theme/useLayoutClass";

const SWATCH_HEIGHT = 8;

export function MapLegend({ choropleth }: { choropleth: Choropleth }): ReactElement {
  const entries = buildLegend(choropleth, useTheme().colors, useSettings().decimalSeparator);
  const isStacked = useLayoutClass() === "stacked";
  return (
    <View
      accessible
      role="img"
      aria-label={`Legend: ${entries.map(({ label }) => label).join("; ")}`}
      style={styles.legend}
    >
      {entries.map(({ label, color }) => (
        <View key={color} style={[styles.entry, isStacked && styles.stackedEntry]}>
          <Svg width="100%" height={SWATCH_HEIGHT}>
            <Rect width="100%" height={SWATCH_HEIGHT} rx={3} fill={color} />
          </Svg>
          <Text variant="axis" color="textMuted" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 4,
    // Has room for labels of two lines, so that the slider below does not move while it is dragged.
    minHeight: 56,
    paddingHorizontal: SPACING.gap,
    paddingTop: 12,
    paddingBottom: 2,
  },
  entry: { flexGrow: 1, flexBasis: 0, gap: 4 },
  stackedEntry: { flexGrow: 0, flexBasis: "49%" },
  label: { textAlign: "center" },
});
