import type { SeriesRef } from "../api/types";
import { joinParts } from "../format/text";
import { getIndicatorTitle } from "../series/titles";

/** A short title that stands alone, such as "Core inflation · Italy". */
export function getTitleWithArea(series: SeriesRef): string {
  return joinParts(getIndicatorTitle(series), series.area?.name);
}
