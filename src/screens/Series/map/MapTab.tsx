import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { useAdapters } from "../../../adapters/AdaptersContext";
import { RowGroup } from "../../../components/Card";
import { DiscontinuedNote } from "../../../components/DiscontinuedNote";
import { EmptyState } from "../../../components/EmptyState";
import { NO_DATA_TITLE } from "../../../components/LoadStateView";
import { buildChoropleth } from "../../../modules/map/choropleth";
import { findMapValues, listMapPeriods } from "../../../modules/map/mapValues";
import { RangePicker } from "../range/RangePicker";
import type { SelectionProps } from "../types";
import { MapArea } from "./MapArea";
import { MapLegend } from "./MapLegend";
import { PeriodSlider } from "./PeriodSlider";
import { Ranking } from "./Ranking";

interface MapTabProps extends SelectionProps {
  /** Null shows each country's latest value. */
  period: string | null;
  onPeriodChange: (period: string | null) => void;
  /** Scrolls the page up to the map. */
  onRevealMap: () => void;
}

export function MapTab({ period, onPeriodChange, onRevealMap, ...selectionProps }: MapTabProps): ReactElement {
  const { data } = selectionProps;
  const { playSelectionHaptic } = useAdapters();
  const [selectedCountryCode, setSelectedCountryCode] = useState<string | null>(null);
  const periods = useMemo(() => listMapPeriods(data), [data]);
  const latestPeriod = useMemo(() => findMapValues(data, null)?.period, [data]);
  const choropleth = useMemo(() => buildChoropleth(data, period), [data, period]);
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
        <RangePicker {...selectionProps} />
        <EmptyState
          icon="map-outline"
          title={NO_DATA_TITLE}
          message="No EU country has a figure in this range. Choose another range."
        />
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
            onChange={(selectedPeriod) => onPeriodChange(selectedPeriod === latestPeriod ? null : selectedPeriod)}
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
