import { useRef, type ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SourceNote } from "../../../components/DataOriginText";
import { LoadStateView } from "../../../components/LoadStateView";
import { SectionTitle } from "../../../components/SectionTitle";
import { useRefreshControl } from "../../../components/useRefreshControl";
import { formatCount } from "../../../modules/format/count";
import type { SavedSelection } from "../../../modules/saved/savedSelection";
import { useSettings } from "../../../store/hooks";
import { SPACING } from "../../../theme/metrics";
import { useFigureSources } from "../useSelectionFigures";
import { SelectionCard } from "./SelectionCard";

interface SelectionListProps {
  records: SavedSelection[];
  storageNotices: ReactElement;
}

export function SelectionList({ records, storageNotices }: SelectionListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { decimalSeparator } = useSettings();
  const sources = useFigureSources(records);
  const refreshControl = useRefreshControl(sources.refresh);
  const listRef = useRef<FlatList<SavedSelection>>(null);
  const focusedIdRef = useRef<string | null>(null);

  /** The keyboard shortens the list, which can hide the name that is being edited. */
  function scrollToFocusedName(): void {
    const index = records.findIndex(({ id }) => id === focusedIdRef.current);
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }

  const header = (
    <>
      {storageNotices}
      <SectionTitle title={formatCount(records.length, "selection", decimalSeparator)} />
    </>
  );

  return (
    <LoadStateView state={sources} keepsContent>
      <FlatList
        ref={listRef}
        data={records}
        renderItem={({ item }) => (
          <SelectionCard
            record={item}
            sources={sources}
            onNameFocusChange={(isFocused) => {
              focusedIdRef.current = isFocused ? item.id : null;
            }}
          />
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={<SourceNote origin={sources.origin} />}
        refreshControl={refreshControl}
        onLayout={scrollToFocusedName}
        keyboardShouldPersistTaps="handled"
        // On Android, clipping a row that the keyboard has covered would take the focus from its field.
        removeClippedSubviews={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.screen }]}
      />
    </LoadStateView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  header: { gap: SPACING.gap },
});
