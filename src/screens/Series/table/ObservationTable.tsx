import { FlashList } from "@shopify/flash-list";
import { max } from "d3-array";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedScrollHandler, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Text } from "../../../components/Text";
import { formatPeriod } from "../../../modules/format/date";
import { formatNumber } from "../../../modules/format/number";
import type { DisplayedSeries } from "../../../modules/selection/selectionData";
import type { TableRow } from "../../../modules/selection/tableRows";
import { createStylesHook } from "../../../theme/createStylesHook";
import { useFontScale } from "../../../theme/fontScale";
import { MIN_TOUCH_SIZE, SPACING } from "../../../theme/metrics";
import { useContentWidth } from "../../../theme/useContentWidth";
import { HeaderCells, SortButton } from "./HeaderCells";
import { ValueCells } from "./ValueCells";

const PERIOD_COLUMN_WIDTHS = { A: 80, H: 84, Q: 84, M: 92, D: 112, W: 128 };
const MAX_PERIOD_COLUMN_RATIO = 0.45;
const MIN_VALUE_COLUMN_WIDTH = 98;
const LONG_LABEL_COLUMN_WIDTH = 124;
const LONG_LABEL_LENGTH = 16;
const DIGIT_WIDTH = 9;

interface ObservationTableProps {
  seriesList: DisplayedSeries[];
  rows: TableRow[];
  isNewestFirst: boolean;
  onSortToggle: () => void;
}

/** With large text, periods and headers wrap so that a value stays in view. A number never wraps. */
function getColumnWidths(
  seriesList: DisplayedSeries[],
  tableWidth: number,
  fontScale: number,
): { periodWidth: number; valueWidth: number } {
  const periodWidths = seriesList.map(({ frequency }) => PERIOD_COLUMN_WIDTHS[frequency] * fontScale);
  const periodWidth = Math.min(Math.max(...periodWidths), tableWidth * MAX_PERIOD_COLUMN_RATIO);
  const valueWidths = seriesList.map(({ observations, decimals, label }) => {
    const magnitude = max(observations, ({ value }) => Math.abs(value ?? 0)) ?? 0;
    const numberWidth = formatNumber(-magnitude, decimals, "dot").length * DIGIT_WIDTH * fontScale + SPACING.card;
    const hasLongLabel = seriesList.length > 1 && label.length > LONG_LABEL_LENGTH;
    const headerWidth = (hasLongLabel ? LONG_LABEL_COLUMN_WIDTH : MIN_VALUE_COLUMN_WIDTH) * fontScale;
    return Math.max(numberWidth, Math.min(headerWidth, tableWidth - periodWidth));
  });
  return { periodWidth, valueWidth: Math.max(...valueWidths) };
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
  const tableWidth = useContentWidth();
  const { periodWidth, valueWidth } = useMemo(
    () => getColumnWidths(seriesList, tableWidth, fontScale),
    [seriesList, tableWidth, fontScale],
  );
  // A single series has a second column for its status.
  const minWidth = periodWidth + Math.max(seriesList.length, 2) * valueWidth;

  // FlashList virtualises only rows. Columns mount a page ahead of the furthest scroll position.
  const [scrolledPageCount, setScrolledPageCount] = useState(0);
  const mountedSeries = seriesList.slice(0, Math.ceil(((scrolledPageCount + 2) * tableWidth) / valueWidth));
  const unmountedWidth = (seriesList.length - mountedSeries.length) * valueWidth;

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.x);
    const pageCount = Math.ceil(contentOffset.x / tableWidth);
    if (pageCount > scrolledPageCount) scheduleOnRN(setScrolledPageCount, pageCount);
  });
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));
  const periodCellStyle = [styles.periodCell, { width: periodWidth }, pinnedStyle];

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      onScroll={handleScroll}
      style={StyleSheet.absoluteFill}
      contentContainerStyle={[styles.scrollContent, { width: minWidth }]}
    >
      <View style={styles.table}>
        <View style={[styles.row, styles.header]}>
          <Animated.View style={[periodCellStyle, styles.header]}>
            <SortButton isNewestFirst={isNewestFirst} onPress={onSortToggle} />
          </Animated.View>
          <HeaderCells seriesList={seriesList} />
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
            <View style={[styles.row, { paddingRight: unmountedWidth }]}>
              <Animated.View style={periodCellStyle}>
                <Text>{formatPeriod(row.period)}</Text>
              </Animated.View>
              <ValueCells seriesList={mountedSeries} row={row} />
            </View>
          )}
        />
      </View>
    </Animated.ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollContent: { flexGrow: 1 },
  table: { flex: 1 },
  row: { flexDirection: "row", minHeight: MIN_TOUCH_SIZE, borderBottomWidth: 1, borderBottomColor: colors.border },
  header: { backgroundColor: colors.surfaceMuted },
  periodCell: { zIndex: 1, justifyContent: "center", paddingLeft: SPACING.card, backgroundColor: colors.surface },
}));
