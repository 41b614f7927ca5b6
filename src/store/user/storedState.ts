import { createMigrate, type MigrationManifest } from "redux-persist";
import * as v from "valibot";
import { savedSelectionSchema } from "../../modules/saved/savedSelection";
import { recentSeriesSchema } from "./recentSeriesSlice";
import type { SavedSelectionsState } from "./savedSelectionsSlice";
import { DEFAULT_SETTINGS, settingsSchema } from "./settingsSlice";

/** When the stored shape changes, increment this, add its migration, and add a fixture of the new version. */
export const STORED_STATE_VERSION = 1;

/** The entry for version N converts state of version N − 1. */
const MIGRATIONS: MigrationManifest = {};

function partitionRecords(candidates: unknown[]): SavedSelectionsState {
  const state: SavedSelectionsState = { records: [], invalidRecords: [] };
  for (const candidate of candidates) {
    const result = v.safeParse(savedSelectionSchema, candidate);
    if (result.success) state.records.push(result.output);
    else state.invalidRecords.push(candidate);
  }
  return state;
}

const jsonSchema = v.pipe(v.string(), v.parseJson());
const metadataSchema = v.object({ version: v.number(), rehydrated: v.boolean() });

// redux-persist encodes each slice as JSON, and then the object that holds them.
const envelopeSchema = v.pipe(
  jsonSchema,
  v.objectWithRest({ _persist: v.pipe(jsonSchema, metadataSchema) }, v.fallback(jsonSchema, null)),
);

const storedStateSchema = v.object({
  _persist: metadataSchema,
  settings: v.fallback(settingsSchema, DEFAULT_SETTINGS),
  // No fallback: an empty list would overwrite whatever is left of the user's selections.
  savedSelections: v.pipe(
    v.object({ records: v.array(v.unknown()), invalidRecords: v.array(v.unknown()) }),
    v.transform(({ records, invalidRecords }) => partitionRecords([...records, ...invalidRecords])),
  ),
  recentSeries: v.pipe(
    v.fallback(v.array(v.unknown()), []),
    v.transform((candidates) => candidates.filter((candidate) => v.is(recentSeriesSchema, candidate))),
  ),
});

export type StoredState = v.InferOutput<typeof storedStateSchema>;

type ParseResult = { status: "ready"; state?: StoredState } | { status: "corrupt" | "newerVersion" };

/** Decodes, migrates and validates stored state. `text` is null on a fresh install. */
export async function parseStoredState(text: string | null): Promise<ParseResult> {
  if (text === null) return { status: "ready" };
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return { status: "corrupt" };
  if (envelope.output._persist.version > STORED_STATE_VERSION) return { status: "newerVersion" };

  const migratedState = await createMigrate(MIGRATIONS)(envelope.output, STORED_STATE_VERSION);
  const result = v.safeParse(storedStateSchema, migratedState);
  return result.success ? { status: "ready", state: result.output } : { status: "corrupt" };
}
