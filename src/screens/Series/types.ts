import type { Selection } from "../../modules/selection/selection";
import type { SelectionData } from "../../modules/selection/selectionData";

/** What every part of the Series view receives. `data.seriesList` is never empty. */
export interface SelectionProps {
  selection: Selection;
  data: SelectionData;
  onChange: (changes: Partial<Selection>) => void;
}
