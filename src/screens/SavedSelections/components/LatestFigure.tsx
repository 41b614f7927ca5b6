import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChangeBadge } from "../../../components/ChangeBadge";
import { DiscontinuedNote } from "../../../components/DiscontinuedNote";
import { Figure } from "../../../components/Figure";
import { NO_DATA_TITLE } from "../../../components/LoadStateView";
import { Skeleton } from "../../../components/Skeleton";
import { Sparkline } from "../../../components/Sparkline";
import { Text } from "../../../components/Text";
import type { RequestFailure } from "../../../modules/api/client";
import { formatPeriod } from "../../../modules/format/date";
import { joinParts, preventLineBreaks } from "../../../modules/format/text";
import { getNotableStatusLabel } from "../../../modules/series/status";
import { SPACING } from "../../../theme/metrics";
import type { FigureState } from "../useSelectionFigures";

const SPARKLINE_SIZE = { width: 112, height: 32 };

function describeFailure(reason: RequestFailure["reason"]): string {
  if (reason === "no_data") return NO_DATA_TITLE;
  return reason === "offline"
    ? "The latest figure is not available offline."
    : "The latest figure could not be loaded.";
}

export function LatestFigure({ figure, failureReason }: Omit<FigureState, "refreshedAt">): ReactElement {
  if (failureReason) {
    return (
      <Text variant="caption" color="textMuted">
        {describeFailure(failureReason)}
      </Text>
    );
  }
  if (!figure) {
    return (
      <View style={styles.skeletons}>
        <Skeleton width={90} height={12} />
        <View style={styles.row}>
          <Skeleton width={130} height={26} />
          <Skeleton {...SPARKLINE_SIZE} />
        </View>
        <Skeleton width={150} height={12} />
      </View>
    );
  }

  const { series, label } = figure;
  const { latest, previous } = series;
  const periodText = preventLineBreaks(formatPeriod(latest.period));
  return (
    <View>
      <Text variant="smallStrong" color="textMuted">
        {label}
      </Text>
      <View style={styles.row}>
        <View style={styles.value}>
          <Figure value={latest.value} format={series} variant="figure" />
          <ChangeBadge format={series} latest={latest.value} previous={previous?.value} />
        </View>
        <Sparkline series={series} style={styles.sparkline} />
      </View>
      <Text variant="small" color="textMuted">
        {joinParts(series.baseUnit, periodText, getNotableStatusLabel(latest))}
      </Text>
      <DiscontinuedNote series={series} latestPeriod={latest.period} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: SPACING.gap },
  skeletons: { gap: 4 },
  value: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  sparkline: {
    flexGrow: 1,
    width: 44,
    maxWidth: SPARKLINE_SIZE.width,
    height: SPARKLINE_SIZE.height,
    marginVertical: 4,
  },
});
