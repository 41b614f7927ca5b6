import { StackActions, useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState, type ReactElement, type ReactNode } from "react";
import type { ScrollView } from "react-native";
import { Chip } from "../../../components/Chip";
import { SourceNote } from "../../../components/DataOriginText";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { Text } from "../../../components/Text";
import type { Series } from "../../../modules/api/types";
import type { Readout } from "../../../modules/chart/readout";
import { getMapCaption } from "../../../modules/map/choropleth";
import { getByCountryKeys } from "../../../modules/selection/countryKeys";
import type { SeriesParams } from "../../../routes/types";
import type { Resources } from "../../../store/resources/useResources";
import { ChartTab } from "../chart/ChartTab";
import { MapTab } from "../map/MapTab";
import { TableTab } from "../table/TableTab";
import type { SelectionProps } from "../types";
import { ComparisonHeadline } from "./ComparisonHeadline";
import { FullTitle } from "./FullTitle";
import { Metadata } from "./Metadata";
import { SeriesHeadline } from "./SeriesHeadline";
import { TransformationMenu } from "./TransformationMenu";
import { ViewTabs } from "./ViewTabs";

interface SelectionContentProps extends SelectionProps {
  resources: Resources<Series>;
  notices: ReactNode;
  mapUnavailableReason: string | null;
  pickedKeys: string[] | null;
  onPickedKeysChange: (pickedKeys: string[] | null) => void;
  mapPeriod: string | null;
  onMapPeriodChange: (period: string | null) => void;
  onRemoveSeries: (seriesKey: string) => void;
  onOpenFullScreen: () => void;
}

/** Returns the action that opens the map of the first series' indicator, or null if there is no other to open. */
function useByCountryAction({ selection }: SelectionProps, sourceSeries: Series[]): (() => void) | null {
  const navigation = useNavigation();
  const seriesKeys = sourceSeries[0] && getByCountryKeys(sourceSeries[0]);
  if (!seriesKeys || selection.transformation === "difference" || String(seriesKeys) === String(selection.seriesKeys)) {
    return null;
  }
  const params: SeriesParams = { ...selection, seriesKeys, view: "map" };
  return () => navigation.dispatch(StackActions.push("Series", params));
}

export function SelectionContent(props: SelectionContentProps): ReactElement {
  const { selection, data, onChange, resources } = props;
  const selectionProps = { selection, data, onChange };
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToTop = useCallback(() => scrollViewRef.current?.scrollTo({ y: 0 }), []);
  const [readout, setReadout] = useState<Readout | null>(null);
  const openByCountry = useByCountryAction(selectionProps, resources.items);
  const onlySeries = data.seriesList.length === 1 ? data.seriesList[0] : undefined;

  return (
    <ScreenScrollView ref={scrollViewRef} onRefresh={resources.refresh}>
      {props.notices}
      <FullTitle title={data.title} />
      {onlySeries && (
        <SeriesHeadline
          series={onlySeries}
          readout={readout}
          showsPercent={data.transformation === "level"}
          action={openByCountry && <Chip icon="earth-outline" label="By country" onPress={openByCountry} />}
        />
      )}
      {!onlySeries && selection.view !== "map" && <ComparisonHeadline data={data} readout={readout} />}
      {selection.view === "map" && (
        <Text variant="caption" color="textMuted">
          {getMapCaption(data, props.mapPeriod)}
        </Text>
      )}
      <ViewTabs
        activeView={selection.view}
        onChange={(view) => onChange({ view })}
        mapUnavailableReason={props.mapUnavailableReason}
        onOpenByCountry={openByCountry}
      />
      {selection.view === "chart" && (
        <ChartTab
          {...selectionProps}
          pickedKeys={props.pickedKeys}
          onPickedKeysChange={props.onPickedKeysChange}
          readout={readout}
          onReadoutChange={setReadout}
          onRemoveSeries={props.onRemoveSeries}
          toolbar={
            <TransformationMenu
              transformation={data.transformation}
              sourceSeries={resources.items}
              onChange={onChange}
            />
          }
          onOpenFullScreen={props.onOpenFullScreen}
        />
      )}
      {selection.view === "map" && (
        <MapTab
          {...selectionProps}
          period={props.mapPeriod}
          onPeriodChange={props.onMapPeriodChange}
          onRevealMap={scrollToTop}
        />
      )}
      {selection.view === "table" ? <TableTab {...selectionProps} /> : <Metadata sourceSeries={resources.items} />}
      <SourceNote origin={resources.origin} />
    </ScreenScrollView>
  );
}
