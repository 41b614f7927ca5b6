import { useCallback, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../components/Chip";
import { LoadStateView } from "../../components/LoadStateView";
import { Screen } from "../../components/Screen";
import { findBasketItem } from "../../modules/baskets/baskets";
import type { Selection } from "../../modules/selection/selection";
import { removeSeriesKey } from "../../modules/selection/seriesKeys";
import type { SeriesParams, StackScreenProps } from "../../routes/types";
import { useSettings } from "../../store/hooks";
import { SPACING } from "../../theme/metrics";
import { FullScreenChart } from "./chart/FullScreenChart";
import { CompareSheet } from "./compare/CompareSheet";
import { SelectionContent } from "./components/SelectionContent";
import { SelectionNotices } from "./components/SelectionNotices";
import { SeriesSkeleton } from "./components/SeriesSkeleton";
import { ExportActions } from "./export/ExportActions";
import { SaveAction } from "./save/SaveAction";
import { useRecordVisit } from "./save/useRecordVisit";
import type { SelectionProps } from "./types";
import { useLoadedSelection } from "./useLoadedSelection";

function useSelectionState(params: SeriesParams): [Selection, SelectionProps["onChange"]] {
  const { defaultRange } = useSettings();
  const { seriesKeys, range = defaultRange, view = "chart", transformation = "level" } = params;
  const [selection, setSelection] = useState<Selection>({ seriesKeys, range, view, transformation });
  return [selection, useCallback((changes) => setSelection((current) => ({ ...current, ...changes })), [])];
}

export function SeriesScreen({ route: { params } }: StackScreenProps<"Series">): ReactElement {
  const [requestedSelection, onChange] = useSelectionState(params);
  const [pickedKeys, setPickedKeys] = useState<string[] | null>(null);
  const [mapPeriod, setMapPeriod] = useState<string | null>(null);
  const [isCompareOpen, setIsCompareOpen] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);

  const { seriesKeys } = requestedSelection;
  const loadedSelection = useLoadedSelection(requestedSelection);
  const { resources, data, mapUnavailableReason } = loadedSelection;
  const { origin, items: sourceSeries } = resources;
  useRecordVisit(params.savedSelectionId, seriesKeys, sourceSeries);

  // What is saved, shared and exported is what the screen shows, which can be less than what was requested.
  const view = requestedSelection.view === "map" && mapUnavailableReason ? "chart" : requestedSelection.view;
  const shown = data &&
    origin && { selection: { ...requestedSelection, view, transformation: data.transformation }, data, origin };

  if (shown && isFullScreen) {
    return (
      <FullScreenChart {...shown} onChange={onChange} pickedKeys={pickedKeys} onClose={() => setIsFullScreen(false)} />
    );
  }

  const compareButton = sourceSeries.length > 0 && (
    <View style={styles.compareButton}>
      <Chip icon="add" label="Compare" isHighlighted onPress={() => setIsCompareOpen(true)} />
    </View>
  );
  const actionBar = shown && (
    <View style={styles.actionBar}>
      <SaveAction selection={shown.selection} data={shown.data} />
      <ExportActions
        {...shown}
        pickedKeys={pickedKeys}
        mapPeriod={mapPeriod}
        savedSelectionId={params.savedSelectionId}
      />
    </View>
  );

  return (
    <Screen
      title={data?.title ?? findBasketItem(seriesKeys[0] ?? "")?.title ?? "Series"}
      navigationButton="back"
      headerAction={compareButton}
      footer={actionBar}
    >
      <LoadStateView state={resources}>
        {shown ? (
          <SelectionContent
            selection={shown.selection}
            data={shown.data}
            onChange={onChange}
            resources={resources}
            notices={
              <SelectionNotices
                requestedSelection={requestedSelection}
                loadedSelection={loadedSelection}
                onChange={onChange}
              />
            }
            mapUnavailableReason={mapUnavailableReason}
            pickedKeys={pickedKeys}
            onPickedKeysChange={setPickedKeys}
            mapPeriod={mapPeriod}
            onMapPeriodChange={setMapPeriod}
            onRemoveSeries={(key) => onChange({ seriesKeys: removeSeriesKey(seriesKeys, key, sourceSeries) })}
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
        seriesList={sourceSeries}
        onSeriesKeysChange={(changedKeys) => onChange({ seriesKeys: changedKeys })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  compareButton: { marginRight: SPACING.gap },
  actionBar: { flexDirection: "row" },
});
