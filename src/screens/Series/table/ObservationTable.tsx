import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedScrollHandler, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Text } from "../../../components/Text";
import { formatPeriod } from "../../../modules/format/date";
import type { DisplayedSeries } from "../../../modules/selection/selectionData";
import type { TableRow } from "../../../modules/selection/tableRows";
import { createStylesHook } from "../../../theme/createStylesHook";
import { useFontScale } from "../../../theme/fontScale";
import { MIN_TOUCH_SIZE, SPACING } from "../../../theme/metrics";
import { useContentWidth } from "../../../theme/useContentWidth";
import { HeaderCells, SortButton } from "./HeaderCells";
import { layoutTable } from "./tableLayout";
import { ValueCells } from "./ValueCells";

const CARD_BORDERS_WIDTH = 2;

interface ObservationTableProps {
  seriesList: DisplayedSeries[];
  rows: TableRow[];
  isNewestFirst: boolean;
  onSortToggle: () => void;
}

/** Scrolls both ways, with the header row and the period column fixed. Fills its parent. */
export function ObservationTable({
  seriesList,
  rows,
  isNewestFirst,
  onSortToggle,
}: ObservationTableProps): ReactElement {
  const styles = useStyles();
  const fontScale = useFontScale();
  const viewportWidth = useContentWidth() - CARD_BORDERS_WIDTH;
  const { periodWidth, valueColumns, statusWidth, totalWidth } = useMemo(
    () => layoutTable(seriesList, viewportWidth, fontScale),
    [seriesList, viewportWidth, fontScale],
  );

  // FlashList virtualises only rows. Columns mount a page ahead of the furthest scroll position.
  const [scrolledPageCount, setScrolledPageCount] = useState(0);
  const mountedColumns = valueColumns.filter(({ offset }) => offset < (scrolledPageCount + 2) * viewportWidth);

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.x);
    const pageCount = Math.ceil(contentOffset.x / viewportWidth);
    if (pageCount > scrolledPageCount) scheduleOnRN(setScrolledPageCount, pageCount);
  });
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));
  const shadowStyle = useAnimatedStyle(() => ({
    opacity: scrollOffset.get() + viewportWidth < totalWidth - 1 ? 1 : 0,
  }));
  const periodCellStyle = [styles.periodCell, { width: periodWidth }, pinnedStyle];

  return (
    <>
      <Animated.ScrollView
        horizontal
        bounces={false}
        onScroll={handleScroll}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={{ width: totalWidth }}
      >
        <View style={styles.table}>
          <View style={[styles.row, styles.header]}>
            <Animated.View style={[periodCellStyle, styles.header]}>
              <SortButton isNewestFirst={isNewestFirst} onPress={onSortToggle} />
            </Animated.View>
            <HeaderCells valueColumns={valueColumns} statusWidth={statusWidth} />
          </View>
          <FlashList
            // A new order starts at its first row.
            key={String(isNewestFirst)}
            data={rows}
            keyExtractor={(row) => row.period}
            bounces={false}
            nestedScrollEnabled
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item: row }) => (
              <View style={styles.row}>
                <Animated.View style={periodCellStyle}>
                  <Text>{formatPeriod(row.period)}</Text>
                </Animated.View>
                <ValueCells valueColumns={mountedColumns} statusWidth={statusWidth} row={row} />
              </View>
            )}
          />
        </View>
      </Animated.ScrollView>
      <Animated.View style={[styles.overflowShadow, shadowStyle]} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  table: { flex: 1 },
  // Shows that more columns follow, also when the last visible one ends at the edge.
  overflowShadow: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: "100%",
    width: 16,
    boxShadow: `0 0 12px 3px ${colors.overflowShadow}`,
  },
  row: { flexDirection: "row", minHeight: MIN_TOUCH_SIZE, borderBottomWidth: 1, borderBottomColor: colors.border },
  header: { backgroundColor: colors.surfaceMuted },
  periodCell: { zIndex: 1, justifyContent: "center", paddingLeft: SPACING.card, backgroundColor: colors.surface },
}));
