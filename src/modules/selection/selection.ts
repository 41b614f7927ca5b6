import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import * as v from "valibot";
import { isValidKey, normalizeKey } from "../series/keys";

/** Counts entries of `seriesKeys`, so a key pattern for 27 countries is one. */
export const MAX_SELECTION_KEY_COUNT = 20;

export const RANGE_PRESETS = ["1Y", "5Y", "10Y", "Max"] as const;

const isoDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((date) => isValid(parseISO(date))),
);

const customRangeSchema = v.pipe(
  v.object({ start: isoDateSchema, end: isoDateSchema }),
  v.check(({ start, end }) => start <= end),
);

/** Validates a selection that comes from outside the running app: stored state or a link. */
export const selectionSchema = v.object({
  seriesKeys: v.pipe(
    v.array(v.pipe(v.string(), v.transform(normalizeKey), v.check(isValidKey))),
    v.minLength(1),
    v.maxLength(MAX_SELECTION_KEY_COUNT),
  ),
  range: v.union([v.picklist(RANGE_PRESETS), customRangeSchema]),
  view: v.picklist(["chart", "table", "map"]),
  transformation: v.picklist(["level", "change", "yearOnYear", "index", "difference"]),
});

export type Selection = v.InferOutput<typeof selectionSchema>;
export type Range = Selection["range"];
export type RangePreset = (typeof RANGE_PRESETS)[number];
export type SelectionView = Selection["view"];
export type Transformation = Selection["transformation"];
