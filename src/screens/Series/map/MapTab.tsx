import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { useAdapters } from "../../../adapters/AdaptersContext";
import { RowGroup } from "../../../components/Card";
import { DiscontinuedNote } from "../../../components/DiscontinuedNote";
import { buildChoropleth } from "../../../modules/map/choropleth";
import { findMapValues, listMapPeriods } from "../../../modules/map/mapValues";
import { EmptyRangeState } from "../range/EmptyRangeState";
import { RangePicker } from "../range/RangePicker";
import type { SeriesViewProps } from "../types";
import { MapArea } from "./MapArea";
import { MapLegend } from "./MapLegend";
import { PeriodSlider } from "./PeriodSlider";
import { Ranking } from "./Ranking";

interface MapTabProps extends SeriesViewProps {
  /** Scrolls the page up to the map. */
  onRevealMap: () => void;
}

export function MapTab({ viewState, onRevealMap }: MapTabProps): ReactElement {
  const { data, mapPeriod, setMapPeriod } = viewState;
  const { playSelectionHaptic } = useAdapters();
  const [selectedCountryCode, setSelectedCountryCode] = useState<string | null>(null);
  const periods = useMemo(() => listMapPeriods(data), [data]);
  const latestPeriod = useMemo(() => findMapValues(data, null)?.period, [data]);
  const choropleth = useMemo(() => buildChoropleth(data, mapPeriod), [data, mapPeriod]);
  // The map follows the slider at once, and the 28 rows below it catch up.
  const deferredChoropleth = useDeferredValue(choropleth);

  const selectFromRanking = useCallback(
    (countryCode: string) => {
      setSelectedCountryCode(countryCode);
      onRevealMap();
    },
    [onRevealMap],
  );

  function selectFromMap(countryCode: string | null): void {
    if (countryCode !== null) playSelectionHaptic();
    setSelectedCountryCode(countryCode);
  }

  if (!choropleth) {
    return (
      <>
        <RangePicker viewState={viewState} />
        <EmptyRangeState />
      </>
    );
  }
  const isLatest = choropleth.periodKind === "latest";
  return (
    <>
      <RowGroup>
        <MapArea choropleth={choropleth} selectedCountryCode={selectedCountryCode} onSelectCountry={selectFromMap} />
        <MapLegend choropleth={choropleth} />
        {periods.length > 1 && (
          <PeriodSlider
            periods={periods}
            period={choropleth.period}
            isLatest={isLatest}
            onChange={(selectedPeriod) => setMapPeriod(selectedPeriod === latestPeriod ? null : selectedPeriod)}
          />
        )}
      </RowGroup>
      {isLatest && <DiscontinuedNote series={choropleth.format} latestPeriod={choropleth.period} />}
      <Ranking
        choropleth={deferredChoropleth ?? choropleth}
        selectedCountryCode={selectedCountryCode}
        onSelectCountry={selectFromRanking}
      />
    </>
  );
}
