import * as v from "valibot";
import { MAX_SELECTION_KEY_COUNT, RANGE_PRESETS, selectionSchema, type Selection } from "./selection";

const LINK_SYNTAX = /^eurogauge:\/*(?<path>[^?#]*?)\/?(?:\?(?<query>[^#]*))?(?:#.*)?$/i;

const linkedSelectionSchema = v.partial(selectionSchema, ["range", "view", "transformation"]);

const FIELD_MESSAGES: Record<keyof Selection, string> = {
  seriesKeys: `It must name 1 to ${MAX_SELECTION_KEY_COUNT} series keys, such as EXR.D.USD.EUR.SP00.A.`,
  range: "Its range must be 1Y, 5Y, 10Y, Max, or a start date and a later end date.",
  view: "Its view must be chart, table or map.",
  transformation: "It asks for a calculation that this version of Eurogauge does not offer.",
};

type Link =
  | { kind: "selection"; selection: v.InferOutput<typeof linkedSelectionSchema> }
  | { kind: "invalid"; message: string }
  /** A URL that only starts the app, such as a development client's. */
  | { kind: "launch" };

export function buildLink({ seriesKeys, range, view, transformation }: Selection): string {
  const query = new URLSearchParams([
    ...seriesKeys.map((key) => ["key", key]),
    ...Object.entries(typeof range === "string" ? { range } : range),
    ["view", view],
  ]);
  if (transformation !== "level") query.append("transformation", transformation);
  return `eurogauge://series?${query.toString()}`;
}

/** Returns the option that equals `text` in any letter case, or `text` itself for the schema to reject. */
function matchOption(text: string | null, options: readonly string[]): string | undefined {
  return options.find((option) => option.toLowerCase() === text?.trim().toLowerCase()) ?? text ?? undefined;
}

export function parseLink(url: string): Link {
  const parts = LINK_SYNTAX.exec(url.trim())?.groups;
  if (!parts?.path || parts.path === "expo-development-client") return { kind: "launch" };
  if (parts.path.toLowerCase() !== "series") return { kind: "invalid", message: "It does not lead to a series." };

  // In a key, "+" joins codes; a query string would read it as a space.
  const query = new URLSearchParams(parts.query?.replaceAll("+", "%2B"));
  const hasDates = query.has("start") || query.has("end");
  const result = v.safeParse(linkedSelectionSchema, {
    seriesKeys: query.getAll("key").flatMap((keys) => keys.split(",")),
    range: hasDates
      ? { start: query.get("start"), end: query.get("end") }
      : matchOption(query.get("range"), RANGE_PRESETS),
    view: matchOption(query.get("view"), selectionSchema.entries.view.options),
    transformation: matchOption(query.get("transformation"), selectionSchema.entries.transformation.options),
  });
  if (result.success) return { kind: "selection", selection: result.output };
  return { kind: "invalid", message: FIELD_MESSAGES[result.issues[0].path?.[0].key as keyof Selection] };
}
