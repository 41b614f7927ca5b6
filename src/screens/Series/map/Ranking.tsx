import { memo, type ReactElement } from "react";
import { RowGroup } from "../../../components/Card";
import { SectionTitle } from "../../../components/SectionTitle";
import { Text } from "../../../components/Text";
import { formatPeriod } from "../../../modules/format/date";
import { formatFigure } from "../../../modules/format/figure";
import { joinParts } from "../../../modules/format/text";
import type { Choropleth } from "../../../modules/map/choropleth";
import { NO_VALUE_LABEL } from "../../../modules/map/legend";
import { describeRank, type RankingRow } from "../../../modules/map/ranking";
import { useSettings } from "../../../store/hooks";
import { RankingRowView } from "./RankingRowView";

interface RankingProps {
  choropleth: Choropleth;
  selectedCountryCode: string | null;
  onSelectCountry: (countryCode: string) => void;
}

/** Holds every figure of the map as text, so it is also the map's alternative for screen readers. */
export const Ranking = memo(function Ranking({
  choropleth: { ranking, format, period, missingCountries },
  selectedCountryCode,
  onSelectCountry,
}: RankingProps): ReactElement {
  const { decimalSeparator } = useSettings();
  // The title states the unit, and a status that all rows share, which leaves more room for the bars.
  const sharedNote = ranking.every(({ note }) => note === ranking[0]?.note) && ranking[0]?.note;
  const formatRow = ({ value }: RankingRow): string =>
    formatFigure(value, { ...format, isPercentage: false }, decimalSeparator);
  const maxFigureLength = Math.max(...ranking.map((row) => formatRow(row).length));

  function describeRow(row: RankingRow): string {
    const figure = formatFigure(row.value, format, decimalSeparator);
    return [row.name, figure, describeRank(row, ranking) ?? "for reference", row.note].filter(Boolean).join(", ");
  }

  return (
    <>
      <SectionTitle
        title="Ranking"
        trailing={
          <Text variant="small" color="textMuted">
            {joinParts(format.baseUnit, formatPeriod(period), sharedNote)}
          </Text>
        }
      />
      <RowGroup>
        {ranking.map((row) => (
          <RankingRowView
            key={row.areaCode}
            row={row}
            figure={formatRow(row)}
            maxFigureLength={maxFigureLength}
            label={describeRow(row)}
            showsNote={!sharedNote}
            isSelected={row.areaCode === selectedCountryCode}
            onSelect={onSelectCountry}
          />
        ))}
      </RowGroup>
      {missingCountries.length > 0 && (
        <Text variant="caption" color="textMuted">
          {NO_VALUE_LABEL} in this selection: {missingCountries.map(({ name }) => name).join(", ")}
        </Text>
      )}
    </>
  );
});
