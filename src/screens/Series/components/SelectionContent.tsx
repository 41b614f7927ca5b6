import { useCallback, useRef, useState, type ReactElement } from "react";
import type { ScrollView } from "react-native";
import { Chip } from "../../../components/Chip";
import { SourceNote } from "../../../components/DataOriginText";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { Text } from "../../../components/Text";
import type { Readout } from "../../../modules/chart/readout";
import { getMapCaption } from "../../../modules/map/choropleth";
import { ChartTab } from "../chart/ChartTab";
import { MapTab } from "../map/MapTab";
import { TableTab } from "../table/TableTab";
import type { SeriesViewProps } from "../types";
import { useByCountryAction } from "../useByCountryAction";
import { ComparisonHeadline } from "./ComparisonHeadline";
import { Metadata } from "./Metadata";
import { SelectionNotices } from "./SelectionNotices";
import { SeriesHeadline } from "./SeriesHeadline";
import { ViewTabs } from "./ViewTabs";

interface SelectionContentProps extends SeriesViewProps {
  /** For a title that the header truncates. */
  repeatsTitle: boolean;
  onRefresh: () => Promise<void>;
  onOpenFullScreen: () => void;
}

export function SelectionContent({
  viewState,
  repeatsTitle,
  onRefresh,
  onOpenFullScreen,
}: SelectionContentProps): ReactElement {
  const { selection, changeSelection, data, origin, sourceSeries, mapPeriod, mapUnavailableReason } = viewState;
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToTop = useCallback(() => scrollViewRef.current?.scrollTo({ y: 0 }), []);
  const [readout, setReadout] = useState<Readout | null>(null);
  const openByCountry = useByCountryAction(viewState);
  const onlySeries = data.seriesList.length === 1 ? data.seriesList[0] : undefined;

  return (
    <ScreenScrollView ref={scrollViewRef} onRefresh={onRefresh}>
      <SelectionNotices viewState={viewState} />
      {repeatsTitle && (
        <Text aria-hidden variant="bodyStrong">
          {data.title}
        </Text>
      )}
      {onlySeries && (
        <SeriesHeadline
          series={onlySeries}
          readout={readout}
          transformation={data.transformation}
          action={openByCountry && <Chip icon="earth-outline" label="By country" onPress={openByCountry} />}
        />
      )}
      {!onlySeries && selection.view !== "map" && <ComparisonHeadline data={data} readout={readout} />}
      {selection.view === "map" && (
        <Text variant="caption" color="textMuted">
          {getMapCaption(data, mapPeriod)}
        </Text>
      )}
      <ViewTabs
        activeView={selection.view}
        onChange={(view) => changeSelection({ view })}
        mapUnavailableReason={mapUnavailableReason}
        onOpenByCountry={openByCountry}
      />
      {selection.view === "chart" && (
        <ChartTab
          viewState={viewState}
          readout={readout}
          onReadoutChange={setReadout}
          onOpenFullScreen={onOpenFullScreen}
        />
      )}
      {selection.view === "map" && <MapTab viewState={viewState} onRevealMap={scrollToTop} />}
      {selection.view === "table" ? (
        <TableTab viewState={viewState} />
      ) : (
        <Metadata sourceSeries={sourceSeries} isTransformed={data.transformation !== "level"} />
      )}
      <SourceNote origin={origin} />
    </ScreenScrollView>
  );
}
