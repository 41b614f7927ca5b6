import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../components/Chip";
import { LoadStateView } from "../../components/LoadStateView";
import { Screen } from "../../components/Screen";
import { findBasketItem } from "../../modules/baskets/baskets";
import type { StackScreenProps } from "../../routes/types";
import { SPACING } from "../../theme/metrics";
import { useLayoutClass } from "../../theme/useLayoutClass";
import { FullScreenChart } from "./chart/FullScreenChart";
import { CompareSheet } from "./compare/CompareSheet";
import { SelectionContent } from "./components/SelectionContent";
import { SeriesSkeleton } from "./components/SeriesSkeleton";
import { ExportActions } from "./export/ExportActions";
import { SaveAction } from "./save/SaveAction";
import { useSeriesViewState } from "./useSeriesViewState";

export function SeriesScreen({ route: { params } }: StackScreenProps<"Series">): ReactElement {
  const { resources, seriesKeys, changeSelection, viewState } = useSeriesViewState(params);
  const layoutClass = useLayoutClass();
  const [isCompareOpen, setIsCompareOpen] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [isTitleTruncated, setIsTitleTruncated] = useState(false);

  if (viewState && isFullScreen)
    return <FullScreenChart viewState={viewState} onClose={() => setIsFullScreen(false)} />;

  const compareButton = resources.items.length > 0 && (
    <View style={styles.compareButton}>
      <Chip
        icon={layoutClass === "regular" ? "add" : undefined}
        label="Compare"
        isHighlighted
        onPress={() => setIsCompareOpen(true)}
      />
    </View>
  );
  const actionBar = viewState && (
    <View style={styles.actionBar}>
      <SaveAction viewState={viewState} />
      <ExportActions viewState={viewState} savedSelectionId={params.savedSelectionId} />
    </View>
  );

  return (
    <Screen
      title={viewState?.data.title ?? findBasketItem(seriesKeys[0] ?? "")?.title ?? "Series"}
      onTitleTruncationChange={setIsTitleTruncated}
      navigationButton="back"
      headerAction={compareButton}
      footer={actionBar}
    >
      <LoadStateView state={resources}>
        {viewState ? (
          <SelectionContent
            viewState={viewState}
            repeatsTitle={isTitleTruncated}
            onRefresh={resources.refresh}
            onOpenFullScreen={() => setIsFullScreen(true)}
          />
        ) : (
          <SeriesSkeleton />
        )}
      </LoadStateView>
      <CompareSheet
        isOpen={isCompareOpen}
        onClose={() => setIsCompareOpen(false)}
        seriesKeys={seriesKeys}
        seriesList={resources.items}
        onSeriesKeysChange={(changedKeys) => changeSelection({ seriesKeys: changedKeys })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  compareButton: { marginRight: SPACING.gap },
  actionBar: { flexDirection: "row" },
});
