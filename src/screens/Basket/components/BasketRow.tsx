import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ChangeBadge } from "../../../components/ChangeBadge";
import { DiscontinuedNote } from "../../../components/DiscontinuedNote";
import { Figure } from "../../../components/Figure";
import { Flag, getFlagCode } from "../../../components/Flag";
import { Skeleton } from "../../../components/Skeleton";
import { Sparkline } from "../../../components/Sparkline";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { BasketItem } from "../../../modules/baskets/baskets";
import { formatPeriod } from "../../../modules/format/date";
import { joinParts } from "../../../modules/format/text";
import { getNotableStatusLabel } from "../../../modules/series/status";
import type { BasketFigure } from "../../../store/resources/useBasketFigures";
import { SPACING } from "../../../theme/metrics";
import { useLayoutClass } from "../../../theme/useLayoutClass";

const SPARKLINE_WIDTH = 52;

interface BasketRowProps {
  item: BasketItem;
  figure: BasketFigure;
  showsFlag: boolean;
  onOpen: (seriesKey: string) => void;
}

function RowCaption({ series, failureMessage }: BasketFigure): ReactElement {
  if (!series && !failureMessage) {
    return (
      <View style={styles.captionSkeleton}>
        <Skeleton width={100} height={12} />
      </View>
    );
  }
  return (
    <>
      <Text variant="small" color="textMuted">
        {series?.baseUnit ?? failureMessage}
      </Text>
      {series && (
        <>
          <Text variant="small" color="textMuted">
            {joinParts(formatPeriod(series.latest.period), getNotableStatusLabel(series.latest))}
          </Text>
          <DiscontinuedNote series={series} latestPeriod={series.latest.period} />
        </>
      )}
    </>
  );
}

export function BasketRow({ item, figure, showsFlag, onOpen }: BasketRowProps): ReactElement {
  const layoutClass = useLayoutClass();
  const { series, failureMessage } = figure;
  return (
    <Touchable onPress={() => onOpen(series?.key ?? item.key)} style={styles.row}>
      {showsFlag && layoutClass === "regular" && (
        <Flag areaCode={getFlagCode({ key: item.key, area: null })} size={34} />
      )}
      <View style={layoutClass === "stacked" ? styles.stackedTexts : styles.texts}>
        <Text variant="bodyStrong">{item.title}</Text>
        <RowCaption {...figure} />
      </View>
      {series && (
        <>
          <Sparkline series={series} style={layoutClass === "narrow" ? styles.narrowSparkline : styles.sparkline} />
          <View style={[styles.figures, layoutClass === "regular" && !showsFlag && styles.wideFigures]}>
            <Figure value={series.latest.value} format={series} variant="bodyStrong" />
            <ChangeBadge format={series} latest={series.latest.value} previous={series.previous?.value} />
          </View>
        </>
      )}
      {!series && !failureMessage && (
        <>
          <Skeleton width={SPARKLINE_WIDTH} height={22} />
          <View style={styles.figures}>
            <Skeleton width={56} height={16} />
            <Skeleton width={72} height={18} />
          </View>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    gap: 8,
    minHeight: 72,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  texts: { flex: 1 },
  captionSkeleton: { paddingTop: 5 },
  stackedTexts: { width: "100%" },
  sparkline: { width: SPARKLINE_WIDTH, height: 28 },
  narrowSparkline: { width: 36, height: 24 },
  figures: { minWidth: 84, alignItems: "flex-end", gap: 3 },
  wideFigures: { minWidth: 92 },
});
