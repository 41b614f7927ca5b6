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
import type { LatestSeries } from "../../../modules/api/types";
import type { BasketItem } from "../../../modules/baskets/baskets";
import { formatPeriod } from "../../../modules/format/date";
import { joinParts } from "../../../modules/format/text";
import { getNotableStatusLabel } from "../../../modules/series/status";
import type { BasketFigure } from "../../../store/resources/useBasketFigures";
import { SPACING } from "../../../theme/metrics";
import { useLayoutClass } from "../../../theme/useLayoutClass";

const SPARKLINE_WIDTH = 52;
const FIGURE_WIDTH = 76;

interface BasketRowProps {
  item: BasketItem;
  figure: BasketFigure;
  showsFlag: boolean;
  onOpen: (seriesKey: string) => void;
}

function describeLatest({ baseUnit, latest }: LatestSeries): string {
  return joinParts(baseUnit, formatPeriod(latest.period), getNotableStatusLabel(latest));
}

export function BasketRow({
  item,
  figure: { series, failureMessage },
  showsFlag,
  onOpen,
}: BasketRowProps): ReactElement {
  const isStacked = useLayoutClass() === "stacked";
  const isLoading = !series && !failureMessage;
  return (
    <Touchable onPress={() => onOpen(series?.key ?? item.key)} style={styles.row}>
      {showsFlag && <Flag areaCode={getFlagCode({ key: item.key, area: null })} size={34} />}
      <View style={[styles.texts, isStacked && styles.stackedTexts]}>
        <Text variant="bodyStrong">{item.title}</Text>
        {isLoading ? (
          <Skeleton width={100} height={12} />
        ) : (
          <Text variant="small" color="textMuted">
            {series ? describeLatest(series) : failureMessage}
          </Text>
        )}
        {series && <DiscontinuedNote series={series} latestPeriod={series.latest.period} />}
      </View>
      {series && (
        <>
          <Sparkline series={series} style={styles.sparkline} />
          <View style={styles.figures}>
            <Figure value={series.latest.value} format={series} variant="bodyStrong" />
            <ChangeBadge format={series} latest={series.latest.value} previous={series.previous?.value} />
          </View>
        </>
      )}
      {isLoading && (
        <>
          <Skeleton width={SPARKLINE_WIDTH} height={22} />
          <View style={styles.figures}>
            <Skeleton width={56} height={16} />
            <Skeleton width={FIGURE_WIDTH} height={18} />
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
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 2 },
  stackedTexts: { minWidth: "80%" },
  sparkline: { width: SPARKLINE_WIDTH, height: 28 },
  figures: { minWidth: FIGURE_WIDTH, alignItems: "flex-end", gap: 3 },
});
