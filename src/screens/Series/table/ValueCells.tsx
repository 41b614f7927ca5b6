import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "../../../components/Badge";
import { Text } from "../../../components/Text";
import type { Observation } from "../../../modules/api/types";
import { formatPeriod } from "../../../modules/format/date";
import { formatNumber } from "../../../modules/format/number";
import { joinParts } from "../../../modules/format/text";
import type { DisplayedSeries } from "../../../modules/selection/selectionData";
import type { TableRow } from "../../../modules/selection/tableRows";
import { describeRevision, getNotableStatusLabel, getStatusLabel } from "../../../modules/series/status";
import { useSettings } from "../../../store/hooks";
import { Cell } from "./Cell";

interface ValueCellProps {
  series: DisplayedSeries;
  periodLabel: string;
  observation: Observation | null;
  showsStatus: boolean;
}

/** Memoised, so that mounting further columns does not re-render the earlier ones. */
const ValueCell = memo(function ValueCell({
  series,
  periodLabel,
  observation,
  showsStatus,
}: ValueCellProps): ReactElement {
  const { decimalSeparator } = useSettings();
  const formatValue = (value: number | null): string => formatNumber(value, series.decimals, decimalSeparator);
  const valueText = formatValue(observation?.value ?? null);
  const note =
    observation &&
    joinParts(showsStatus && getNotableStatusLabel(observation), describeRevision(observation, formatValue));
  return (
    <Cell aria-label={joinParts(valueText, note, series.label, periodLabel)}>
      <Text variant="bodyStrong">{valueText}</Text>
      {note ? (
        <Text variant="axis" color="accentText" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </Cell>
  );
});

function StatusCell({ observation }: { observation: Observation }): ReactElement {
  const notableLabel = getNotableStatusLabel(observation);
  return (
    <Cell>
      {notableLabel ? (
        <Badge label={notableLabel} />
      ) : (
        <Text variant="small" color="textMuted">
          {getStatusLabel(observation)}
        </Text>
      )}
    </Cell>
  );
}

interface ValueCellsProps {
  seriesList: DisplayedSeries[];
  row: TableRow;
}

export function ValueCells({ seriesList, row: { period, observations } }: ValueCellsProps): ReactElement {
  const isSingle = seriesList.length === 1;
  const periodLabel = formatPeriod(period);
  return (
    <>
      {seriesList.map((series, index) => (
        <ValueCell
          key={series.key}
          series={series}
          periodLabel={periodLabel}
          observation={observations[index] ?? null}
          showsStatus={!isSingle}
        />
      ))}
      {isSingle && observations[0] && <StatusCell observation={observations[0]} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: "right" },
});
