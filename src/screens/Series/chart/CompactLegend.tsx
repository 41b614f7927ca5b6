import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Figure } from "../../../components/Figure";
import { Text } from "../../../components/Text";
import { MaxFontScaleContext, CHART_MAX_FONT_SCALE } from "../../../theme/fontScale";
import { Swatch } from "./Swatch";
import type { Legend } from "./useLegend";

interface CompactLegendProps {
  legend: Legend;
  columnCount: number;
}

/** The coloured series and their values. No cell's size depends on its text, so a read-out moves nothing. */
export function CompactLegend({ legend, columnCount }: CompactLegendProps): ReactElement {
  return (
    <MaxFontScaleContext value={CHART_MAX_FONT_SCALE}>
      <View style={styles.grid}>
        {legend.coloredEntries.map(({ series, observation, ownPeriod }) => (
          <View key={series.key} accessible style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
            <View style={styles.row}>
              <Swatch color={legend.colorByKey.get(series.key)} />
              <Text variant="small" color="textMuted" numberOfLines={1} style={styles.text}>
                {series.label}
              </Text>
            </View>
            <View style={styles.row}>
              <Figure value={observation?.value ?? null} format={series} variant="label" />
              <Text variant="axis" color="textMuted" numberOfLines={1} style={styles.text}>
                {ownPeriod}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 6 },
  cell: { maxWidth: 220, paddingRight: 4 },
  row: { flexDirection: "row", alignItems: "center", gap: 5 },
  text: { flex: 1 },
});
