import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "../../../components/Badge";
import { Text } from "../../../components/Text";
import type { Observation } from "../../../modules/api/types";
import { formatPeriod } from "../../../modules/format/date";
import { formatNumber } from "../../../modules/format/number";
import { joinParts } from "../../../modules/format/text";
import type { TableRow } from "../../../modules/selection/tableRows";
import { getProjectionCutoff } from "../../../modules/series/observations";
import { describeRevision, getTableStatusLabel, NORMAL_LABEL } from "../../../modules/series/status";
import { useSettings, useToday } from "../../../store/hooks";
import { TEXT_STYLES } from "../../../theme/typography";
import { Cell } from "./Cell";
import type { TableColumns, ValueColumn } from "./tableLayout";

interface ValueCellProps {
  column: ValueColumn;
  periodLabel: string;
  observation: Observation | null;
  statusLabel: string | null;
}

/** Memoised, so that mounting further columns does not re-render the earlier ones. */
const ValueCell = memo(function ValueCell({
  column: { series, width },
  periodLabel,
  observation,
  statusLabel,
}: ValueCellProps): ReactElement {
  const { decimalSeparator } = useSettings();
  const formatValue = (value: number | null): string => formatNumber(value, series.decimals, decimalSeparator);
  const valueText = formatValue(observation?.value ?? null);
  const note = observation && joinParts(statusLabel, describeRevision(observation, formatValue));
  return (
    <Cell
      width={width}

      aria-label={joinParts(valueText, note, series.label, periodLabel)}
    >
      <Text variant="bodyStrong" style={note ? styles.valueWithNote : null}>
        {valueText}
      </Text>
      {note ? (
        <Text variant="axis" color="accentText" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </Cell>
  );
});

function StatusCell({ statusLabel, width }: { statusLabel: string | null; width: number }): ReactElement {
  return (
    <Cell width={width}>
      {statusLabel ? (
        <Badge label={statusLabel} />
      ) : (
        <Text variant="small" color="textMuted">
          {NORMAL_LABEL}
        </Text>
      )}
    </Cell>
  );
}

interface ValueCellsProps extends TableColumns {
  row: TableRow;
}

export function ValueCells({
  valueColumns,
  statusWidth,
  row: { period, observations },
}: ValueCellsProps): ReactElement {
  const periodLabel = formatPeriod(period);
  const projectionCutoff = getProjectionCutoff(useToday());
  const statusLabels = observations.map(
    (observation) => observation && getTableStatusLabel(observation, projectionCutoff),
  );
  return (
    <>
      {valueColumns.map((column, index) => (
        <ValueCell
          key={column.series.key}
          column={column}
          periodLabel={periodLabel}
          observation={observations[index] ?? null}
          statusLabel={statusWidth === null ? (statusLabels[index] ?? null) : null}
        />
      ))}
      {statusWidth !== null && <StatusCell statusLabel={statusLabels[0] ?? null} width={statusWidth} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Balances the line of the note, so that the value stays level with the rest of its row.
  valueWithNote: { marginTop: TEXT_STYLES.axis.lineHeight },
  note: { textAlign: "right" },
});
