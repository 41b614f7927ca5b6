import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { NO_DATA_TITLE } from "../../../components/LoadStateView";
import { buildTableRows } from "../../../modules/selection/tableRows";
import { RangePicker } from "../range/RangePicker";
import type { SelectionProps } from "../types";
import { ObservationTable } from "./ObservationTable";

export function TableTab(props: SelectionProps): ReactElement {
  const { seriesList } = props.data;
  const [isNewestFirst, setIsNewestFirst] = useState(true);
  const rows = useMemo(() => {
    const oldestFirst = buildTableRows(seriesList);
    return isNewestFirst ? oldestFirst.reverse() : oldestFirst;
  }, [seriesList, isNewestFirst]);

  return (
    <>
      <RangePicker {...props} />
      <Card style={styles.card}>
        {rows.length === 0 ? (
          <EmptyState icon="calendar-outline" title={NO_DATA_TITLE} message="Choose another range." />
        ) : (
          <ObservationTable
            seriesList={seriesList}
            rows={rows}
            isNewestFirst={isNewestFirst}
            onSortToggle={() => setIsNewestFirst(!isNewestFirst)}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 320 },
});
