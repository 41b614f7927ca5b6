import { scaleLinear } from "d3-scale";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { findExtremes } from "../../../modules/chart/extremes";
import { type LegendEntry } from "../../../modules/chart/legend";
import { describePeriod } from "../../../modules/format/date";
import { formatFigure } from "../../../modules/format/figure";
import { useSettings, useToday } from "../../../store/hooks";
import { createStylesHook } from "../../../theme/createStylesHook";
import { RADII, SPACING } from "../../../theme/metrics";

const MARKER_SIZE = 14;

/** The range's low and high, with a marker for the value of `entry` between them. */
export function LowHighCard({ entry: { series, observation } }: { entry: LegendEntry }): ReactElement | null {
  const styles = useStyles();
  const today = useToday();
  const { decimalSeparator } = useSettings();
  const extremes = useMemo(() => findExtremes(series.observations, today), [series, today]);
  if (!extremes) return null;

  const { low, high } = extremes;
  const toPercent = scaleLinear([low.value, high.value], [0, 100]).clamp(true);
  const columns = [
    { label: "Low", extreme: low, textAlign: "left" },
    { label: "High", extreme: high, textAlign: "right" },
  ] as const;

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.track}>
        {typeof observation?.value === "number" && (
          <View style={[styles.marker, { left: `${toPercent(observation.value)}%` }]} />
        )}
      </View>
      <View style={styles.columns}>
        {columns.map(({ label, extreme, textAlign }) => (
          <View key={label} accessible style={styles.column}>
            <Text variant="label" style={{ textAlign }}>
              {label} {formatFigure(extreme.value, series, decimalSeparator)}
            </Text>
            <Text variant="small" color="textMuted" style={{ textAlign }}>
              {describePeriod(series, extreme)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 12, padding: SPACING.card, paddingTop: 18 },
  track: {
    height: 6,
    justifyContent: "center",
    paddingRight: MARKER_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: RADII.pill, backgroundColor: colors.accent },
  columns: { flexDirection: "row", gap: SPACING.gap },
  column: { flex: 1 },
}));
