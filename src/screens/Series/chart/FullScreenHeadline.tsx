import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Figure } from "../../../components/Figure";
import { Text } from "../../../components/Text";
import { describePeriod, formatPeriod } from "../../../modules/format/date";
import { joinParts } from "../../../modules/format/text";
import type { SelectionData } from "../../../modules/selection/selectionData";
import { getNotableStatusLabel } from "../../../modules/series/status";
import { SPACING } from "../../../theme/metrics";
import type { Legend } from "./useLegend";

interface FullScreenHeadlineProps {
  data: SelectionData;
  legend: Legend;
}

/** Leads with the value of a single series, or with the period of a comparison. Its height never changes. */
export function FullScreenHeadline({ data, legend: { entries, period } }: FullScreenHeadlineProps): ReactElement {
  const { series, observation, ownUnit } = entries[0]!;
  const isComparison = entries.length > 1;
  const hasCommonArea = data.seriesList.every(({ area }) => area?.name === series.area?.name);
  const details = isComparison
    ? [`${entries.length} series`]
    : [observation && describePeriod(series, observation), observation && getNotableStatusLabel(observation)];

  return (
    <View accessible style={styles.headline}>
      <Text role="heading" variant="bodyStrong" numberOfLines={1}>
        {joinParts(data.title, hasCommonArea && series.area?.name)}
      </Text>
      <View style={styles.row}>
        {isComparison ? (
          <Text variant="figure">{period ? formatPeriod(period) : "–"}</Text>
        ) : (
          <Figure value={observation?.value ?? null} format={series} variant="figure" />
        )}
        <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.details}>
          {joinParts(ownUnit === null && series.baseUnit, ...details)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flex: 1 },
  row: { flexDirection: "row", alignItems: "baseline", gap: SPACING.gap },
  details: { flex: 1 },
});
