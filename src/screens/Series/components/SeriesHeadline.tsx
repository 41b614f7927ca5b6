import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChangeBadge } from "../../../components/ChangeBadge";
import { DiscontinuedNote } from "../../../components/DiscontinuedNote";
import { Figure } from "../../../components/Figure";
import { Text } from "../../../components/Text";
import { useMeasuredSize } from "../../../components/useMeasuredSize";
import type { Readout } from "../../../modules/chart/readout";
import { describePeriod } from "../../../modules/format/date";
import { formatFigure } from "../../../modules/format/figure";
import { joinParts, preventLineBreaks } from "../../../modules/format/text";
import type { Transformation } from "../../../modules/selection/selection";
import type { DisplayedSeries } from "../../../modules/selection/selectionData";
import { describeContext } from "../../../modules/series/context";
import { findLatestPair } from "../../../modules/series/observations";
import { describeRevision, getNotableStatusLabel } from "../../../modules/series/status";
import { useSettings, useToday } from "../../../store/hooks";
import { SPACING } from "../../../theme/metrics";
import { useContentWidth } from "../../../theme/useContentWidth";
import { useLayoutClass } from "../../../theme/useLayoutClass";

interface SeriesHeadlineProps {
  series: DisplayedSeries;
  readout: Readout | null;
  transformation: Transformation;
  action: ReactNode;
}

/** The latest figure of one series, or the one under the user's finger. */
export function SeriesHeadline({ series, readout, transformation, action }: SeriesHeadlineProps): ReactElement {
  const today = useToday();
  const { decimalSeparator } = useSettings();
  const isStacked = useLayoutClass() === "stacked";
  const pair = useMemo(() => findLatestPair(series.history, today), [series, today]);
  const context = useMemo(
    () => describeContext({ ...series, observations: series.history }, today, decimalSeparator),
    [series, today, decimalSeparator],
  );
  // A read-out keeps this height, so that the chart does not move under the finger.
  const [idleHeight, setIdleHeight] = useState<number>();
  const [figuresSize, handleFiguresLayout] = useMeasuredSize();
  const [actionSize, handleActionLayout] = useMeasuredSize();
  const fitsBesideFigures = figuresSize.width + SPACING.gap + actionSize.width < useContentWidth();
  const actionView = action && <View onLayout={handleActionLayout}>{action}</View>;
  const observation = readout ? readout.observations[0] : pair?.latest;
  const revision =
    observation && describeRevision(observation, (value) => formatFigure(value, series, decimalSeparator));

  return (
    <View
      style={readout && { height: idleHeight }}
      onLayout={({ nativeEvent }) => setIdleHeight(nativeEvent.layout.height)}
    >
      <View style={styles.row}>
        <View style={styles.figures} onLayout={readout ? undefined : handleFiguresLayout}>
          <Figure value={observation?.value ?? null} format={series} variant="figureLarge" />
          {/* The change of a change would read as the series' own. */}
          {!readout && pair && transformation !== "change" && (
            <ChangeBadge
              format={series}
              latest={pair.latest.value}
              previous={pair.previous?.value}
              showsPercent={transformation === "level"}
            />
          )}
        </View>
        {fitsBesideFigures && actionView}
      </View>
      <View style={isStacked ? styles.stackedDetails : styles.row}>
        <View style={styles.captions}>
          <Text variant="caption" color="textMuted">
            {joinParts(
              series.area?.name,
              series.baseUnit,
              observation && preventLineBreaks(describePeriod(series, observation)),
              observation && getNotableStatusLabel(observation),
              readout && revision,
            )}
          </Text>
          {!readout && Boolean(revision) && (
            <Text variant="captionStrong" color="accentText">
              {revision}
            </Text>
          )}
          {!readout && context !== null && <Text variant="captionStrong">{context}</Text>}
          {!readout && pair && <DiscontinuedNote series={series} latestPeriod={pair.latest.period} />}
        </View>
        {!fitsBesideFigures && actionView}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.gap },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: SPACING.gap },
  stackedDetails: { alignItems: "flex-start" },
  captions: { flexShrink: 1 },
});
