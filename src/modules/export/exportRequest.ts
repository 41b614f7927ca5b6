import type { DataOrigin } from "../api/types";
import type { DecimalSeparator } from "../format/number";
import type { SelectionView } from "../selection/selection";
import type { SelectionData } from "../selection/selectionData";

/** What the Series view shows, which is what an export holds. */
export interface ExportRequest {
  data: SelectionData;
  origin: DataOrigin;
  view: SelectionView;
  /** Null for the chart's default picks. */
  pickedKeys: string[] | null;
  /** Null for each country's latest value. */
  mapPeriod: string | null;
  decimalSeparator: DecimalSeparator;
}
