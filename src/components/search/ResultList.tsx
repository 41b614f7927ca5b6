import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { useCallback, useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getSuccessorNote } from "../../modules/search/catalog";
import { buildResultItems, getResultsTitle, type ResultItem } from "../../modules/search/resultItems";
import type { SearchResult } from "../../store/resources/useSearch";
import { SPACING } from "../../theme/metrics";
import { CardSlice } from "../Card";
import { SourceNote } from "../DataOriginText";
import { SectionTitle } from "../SectionTitle";
import { useRefreshControl } from "../useRefreshControl";
import { SEARCH_LIST_PROPS, useScrollReset } from "./listBehavior";
import { ResultRow } from "./ResultRow";
import type { CheckedSeries } from "./useCheckedSeries";
import { useExplorerNavigation } from "./useExplorerNavigation";

export interface ResultListProps {
  result: SearchResult;
  checkedSeries: CheckedSeries;
  onRefresh: () => Promise<void>;
}

interface LayoutProps {
  /** Sections above the series. */
  header: ReactNode;
  /** Sections below the series. */
  footer: ReactNode;
  marksSupersededSeries?: boolean;
}

export function ResultList({
  result: { requestId, response },
  checkedSeries: { seriesKeys, toggleKey },
  onRefresh,
  header,
  footer,
  marksSupersededSeries = false,
}: ResultListProps & LayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { openSeries } = useExplorerNavigation();
  const items = useMemo(() => buildResultItems(response.series), [response]);
  const hasItems = items.length > 0;

  // FlashList re-renders every row when this function changes, and each keystroke re-renders this component.
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<ResultItem>) => (
      <CardSlice isFirst={index === 0} isLast={index === items.length - 1}>
        <ResultRow
          item={item}
          note={marksSupersededSeries ? getSuccessorNote(item.series) : null}
          isChecked={seriesKeys.includes(item.series.key)}
          onOpen={() => openSeries([item.series.key])}
          onToggle={() => toggleKey(item.series.key)}
        />
      </CardSlice>
    ),
    [items, marksSupersededSeries, seriesKeys, openSeries, toggleKey],
  );

  return (
    <FlashList
      ref={useScrollReset<ResultItem>(requestId)}
      {...SEARCH_LIST_PROPS}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{ paddingHorizontal: SPACING.screen, paddingBottom: insets.bottom + SPACING.screen }}
      data={items}
      keyExtractor={({ series }) => series.key}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {hasItems && <SectionTitle title={getResultsTitle(response)} />}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.footer, hasItems && styles.footerBelowItems]}>
          {footer}
          {hasItems && <SourceNote origin={response} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
  footer: { gap: SPACING.gap },
  footerBelowItems: { paddingTop: SPACING.gap },
});
