import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "../../../components/Card";
import { sortForLegend } from "../../../modules/chart/legend";
import { buildTableRows } from "../../../modules/selection/tableRows";
import { EmptyRangeState } from "../range/EmptyRangeState";
import { RangePicker } from "../range/RangePicker";
import type { SeriesViewProps } from "../types";
import { ObservationTable } from "./ObservationTable";

export function TableTab({ viewState }: SeriesViewProps): ReactElement {
  const seriesList = useMemo(() => sortForLegend(viewState.data.seriesList), [viewState.data]);
  const [isNewestFirst, setIsNewestFirst] = useState(true);
  const rows = useMemo(() => {
    const oldestFirst = buildTableRows(seriesList);
    return isNewestFirst ? oldestFirst.reverse() : oldestFirst;
  }, [seriesList, isNewestFirst]);

  return (
    <>
      <RangePicker viewState={viewState} />
      <Card style={styles.card}>
        {rows.length === 0 ? (
          <EmptyRangeState />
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
