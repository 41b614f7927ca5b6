import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChangeBadge } from "../../../components/ChangeBadge";
import { DiscontinuedNote } from "../../../components/DiscontinuedNote";
import { Figure } from "../../../components/Figure";
import { Skeleton } from "../../../components/Skeleton";
import { Sparkline } from "../../../components/Sparkline";
import { Text } from "../../../components/Text";
import { formatPeriod } from "../../../modules/format/date";
import { describeLastMove } from "../../../modules/series/policyRate";
import { getNotableStatusLabel } from "../../../modules/series/status";
import { useSettings } from "../../../store/hooks";
import type { BasketFigure } from "../../../store/resources/useBasketFigures";
import { useLayoutClass } from "../../../theme/useLayoutClass";

interface CardFigureProps {
  caption: string;
  figure: BasketFigure;
  isHero: boolean;
}

function Caption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="small" color="textMuted">
      {children}
    </Text>
  );
}

export function CardFigure({ caption, figure: { series, failureMessage }, isHero }: CardFigureProps): ReactElement {
  const { decimalSeparator } = useSettings();
  const isStacked = useLayoutClass() === "stacked";
  if (!series) {
    return (
      <View style={[styles.placeholder, isHero && styles.heroPlaceholder]}>
        <Caption>{caption}</Caption>
        {failureMessage ? (
          <Text variant="label" color="textMuted">
            {failureMessage}
          </Text>
        ) : (
          <>
            <Skeleton width="50%" height={isHero ? 44 : 26} />
            <Skeleton height={16} />
          </>
        )}
      </View>
    );
  }

  const { latest, previous } = series;
  const statusLabel = getNotableStatusLabel(latest);
  const lastMove = series.isPolicyRate ? describeLastMove(series, series.sparkline, decimalSeparator) : null;
  return (
    <View>
      <Caption>{caption}</Caption>
      <View style={styles.figureRow}>
        <Figure value={latest.value} format={series} variant={isHero ? "figureLarge" : "figure"} />
        <Sparkline
          series={series}
          style={[isHero ? styles.heroSparkline : styles.sparkline, isStacked && styles.belowCaption]}
        />
      </View>
      <View style={styles.changeRow}>
        <View style={styles.period}>
          <Caption>{formatPeriod(latest.period)}</Caption>
          {statusLabel !== null && <Caption>{statusLabel}</Caption>}
          {lastMove !== null && <Caption>{lastMove}</Caption>}
        </View>
        <ChangeBadge format={series} latest={latest.value} previous={previous?.value} />
      </View>
      <DiscontinuedNote series={series} latestPeriod={latest.period} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: 72, gap: 6 },
  heroPlaceholder: { minHeight: 100 },
  figureRow: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-between", gap: 10 },
  // Its height follows its width, so it grows in a card that fills a row.
  sparkline: { flex: 1, maxWidth: "50%", aspectRatio: 2.4, maxHeight: 56, marginTop: -26 },
  heroSparkline: { flex: 1, maxWidth: "55%", height: 64, marginTop: -16 },
  belowCaption: { marginTop: 0 },
  changeRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    rowGap: 4,
    marginTop: 4,
  },
  period: { flexShrink: 1 },
});
