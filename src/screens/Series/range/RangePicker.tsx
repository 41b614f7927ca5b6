import { useMemo, useState, type ReactElement } from "react";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { Sheet } from "../../../components/Sheet";
import { describeRange, resolveRange } from "../../../modules/selection/range";
import { RANGE_PRESETS, type Range } from "../../../modules/selection/selection";
import type { SelectionData } from "../../../modules/selection/selectionData";
import type { SeriesViewProps } from "../types";
import { CustomRangeForm } from "./CustomRangeForm";

const OPTIONS = ([...RANGE_PRESETS, "Custom"] as const).map((value) => ({ value, label: value }));

function describeAvailableRange({ seriesList, today }: SelectionData): string {
  const histories = seriesList.map((series) => ({ ...series, observations: series.history }));
  return `Figures cover ${describeRange(resolveRange("Max", histories, today))}`;
}

export function RangePicker({ viewState: { selection, changeSelection, data } }: SeriesViewProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const availableRange = useMemo(() => describeAvailableRange(data), [data]);

  function selectRange(range: Range): void {
    setIsSheetOpen(false);
    changeSelection({ range });
  }

  return (
    <>
      <SegmentedControl
        label="Range"
        options={OPTIONS}
        value={typeof selection.range === "string" ? selection.range : "Custom"}
        onChange={(option) => (option === "Custom" ? setIsSheetOpen(true) : selectRange(option))}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Custom range" subtitle={availableRange}>
        <CustomRangeForm initialInterval={data.interval} onSubmit={selectRange} />
      </Sheet>
    </>
  );
}
