import { useCallback, useLayoutEffect, useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import { AdjustableView } from "../../../components/AdjustableView";
import { useMeasuredSize } from "../../../components/useMeasuredSize";
import { stepThroughTimeline } from "../../../modules/chart/cursor";
import type { EpochDay } from "../../../modules/chart/days";
import { buildChartModel } from "../../../modules/chart/model";
import { buildReadout, type Readout } from "../../../modules/chart/readout";
import { describeReadout, summarizeChart } from "../../../modules/chart/speech";
import type { SelectionData } from "../../../modules/selection/selectionData";
import { useSettings } from "../../../store/hooks";
import { EmptyRangeState } from "../range/EmptyRangeState";
import { ChartPlot } from "./ChartPlot";
import type { Legend } from "./useLegend";

interface ChartProps {
  data: SelectionData;
  legend: Legend;
  /** The height of the first panel. Each unit beyond two adds a panel. */
  height: number;
  hasReadout: boolean;
  /** Must keep its identity between renders. */
  onReadoutChange: (readout: Readout | null) => void;
}

export function Chart({ data, legend, height, hasReadout, onReadoutChange }: ChartProps): ReactElement {
  const { decimalSeparator } = useSettings();
  const [{ width }, onLayout] = useMeasuredSize();
  const [selectedDay, setSelectedDay] = useState<EpochDay | null>(null);
  const cursorDay = hasReadout ? selectedDay : null;
  const { period, coloredEntries, colorByKey } = legend;

  const model = useMemo(() => buildChartModel(data), [data]);
  const summary = useMemo(
    () => summarizeChart(data, { isBarChart: model.isBarChart, coloredKeys: [...colorByKey.keys()], decimalSeparator }),
    [data, model, colorByKey, decimalSeparator],
  );

  const selectDay = useCallback(
    (day: EpochDay | null) => {
      setSelectedDay(day);
      onReadoutChange(day === null ? null : buildReadout(data, day));
    },
    [data, onReadoutChange],
  );
  // A read-out belongs to the data that it was taken from, so it ends before other data is painted.
  useLayoutEffect(() => () => onReadoutChange(null), [data, onReadoutChange]);

  return (
    <View onLayout={onLayout} style={{ minHeight: height }}>
      {model.timeline.length === 0 ? (
        <EmptyRangeState />
      ) : (
        <AdjustableView
          label={summary}
          valueText={period && describeReadout(period, coloredEntries, decimalSeparator)}
          onStep={(direction) => selectDay(stepThroughTimeline(model.timeline, cursorDay, direction))}
        >
          {width > 0 && (
            <ChartPlot
              model={model}
              legend={legend}
              width={width}
              height={height}
              cursorDay={cursorDay}
              onCursorDayChange={selectDay}
            />
          )}
        </AdjustableView>
      )}
    </View>
  );
}
