import { joinParts } from "../../modules/format/text";
import { describeRange } from "../../modules/selection/range";
import type { Selection } from "../../modules/selection/selection";
import { SELECTION_VIEWS } from "../selectionViews";

/** Returns a summary such as "1 series · Chart · last 5 years". */
export function describeSelection({ view, range }: Selection, seriesCount: number): string {
  return joinParts(`${seriesCount} series`, SELECTION_VIEWS[view].label, describeRange(range));
}
