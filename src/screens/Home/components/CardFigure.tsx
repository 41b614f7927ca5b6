import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChangeBadge } from "../../../components/ChangeBadge";
import { DiscontinuedNote } from "../../../components/DiscontinuedNote";
import { Figure } from "../../../components/Figure";
import { Skeleton } from "../../../components/Skeleton";
import { Sparkline } from "../../../components/Sparkline";
import { Text } from "../../../components/Text";
import { formatPeriod } from "../../../modules/format/date";
import { joinParts } from "../../../modules/format/text";
import { describeLastMove } from "../../../modules/series/policyRate";
import { getNotableStatusLabel } from "../../../modules/series/status";
import { useSettings } from "../../../store/hooks";
import type { BasketFigure } from "../../../store/resources/useBasketFigures";

interface CardFigureProps {
  caption: string;
  figure: BasketFigure;
  isHero: boolean;
  isFullWidth: boolean;
}

function Caption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="small" color="textMuted">
      {children}
    </Text>
  );
}

export function CardFigure({
  caption,
  figure: { series, failureMessage },
  isHero,
  isFullWidth,
}: CardFigureProps): ReactElement {
  const { decimalSeparator } = useSettings();
  const figureVariant = isHero ? "figureLarge" : "figure";
  if (!series) {
    return (
      <View style={[styles.placeholder, isHero && styles.heroPlaceholder]}>
        <Caption>{caption}</Caption>
        {failureMessage ? (
          <View>
            <Text aria-hidden variant={figureVariant} color="textMuted">
              –
            </Text>
            <Caption>{failureMessage}</Caption>
          </View>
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
    <View style={styles.content}>
      <Caption>{caption}</Caption>
      <View style={styles.figureRow}>
        <Figure value={latest.value} format={series} variant={figureVariant} />
        <Sparkline series={series} style={isHero ? styles.heroSparkline : styles.sparkline} />
      </View>
      <View style={styles.changeRow}>
        <View style={styles.period}>
          <Caption>{joinParts(formatPeriod(latest.period), isFullWidth && statusLabel)}</Caption>
          {!isFullWidth && statusLabel !== null && <Caption>{statusLabel}</Caption>}
        </View>
        <ChangeBadge format={series} latest={latest.value} previous={previous?.value} />
      </View>
      {lastMove !== null && <Caption>{lastMove}</Caption>}
      <DiscontinuedNote series={series} latestPeriod={latest.period} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  placeholder: { minHeight: 72, gap: 6 },
  heroPlaceholder: { minHeight: 100 },
  figureRow: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-between", gap: 10 },
  sparkline: { flex: 1, maxWidth: "50%", height: 26, marginTop: 4 },
  heroSparkline: { flex: 1, maxWidth: "55%", height: 48 },
  // Fills the card, so that the badges of neighbouring cards are level.
  changeRow: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "stretch",
    alignItems: "center",
    justifyContent: "space-between",
    rowGap: 4,
    marginTop: 4,
  },
  period: { flexShrink: 1 },
});
