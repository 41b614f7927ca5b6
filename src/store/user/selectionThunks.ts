import type { UnknownAction } from "@reduxjs/toolkit";
import type { Series } from "../../modules/api/types";
import { normalizeName, validateName } from "../../modules/saved/name";
import { applyVisit, summarizeVisit, type SavedSelection } from "../../modules/saved/savedSelection";
import { MAX_SELECTION_KEY_COUNT, type Selection } from "../../modules/selection/selection";
import { toIsoDate } from "../../modules/series/period";
import type { AppThunk } from "../createStore";
import { deletionsStored, UNDO_DURATION_MS, type Deletion } from "./deletionsSlice";
import { selectionInserted, selectionRemoved, selectionUpdated } from "./savedSelectionsSlice";

/** Resolves to null once the change is stored, or to the message that says why nothing changed. */
type ChangeThunk = AppThunk<Promise<string | null>>;

/** Rolls a change back if it cannot be stored, so that the list never shows what a restart would lose. */
function commitChange(change: UnknownAction, rollback: UnknownAction): ChangeThunk {
  return async (dispatch, getState, { persistence }) => {
    dispatch(change);
    if (await persistence.flushChanges()) return null;
    dispatch(rollback);
    return getState().storageStatus === "writeFailed"
      ? "This could not be saved. Your device may be out of space."
      : "This cannot be saved until your saved selections can be read.";
  };
}

export function getUndoableDeletions(): AppThunk<Deletion[]> {
  return (_dispatch, getState, { adapters }) =>
    getState().deletions.filter(({ undoDeadline }) => adapters.getCurrentTime() < undoDeadline);
}

/** Validates `name` against the other saved selections, and those whose deletion can still be undone. */
export function validateSelectionName(name: string, ownId?: string): AppThunk<string | null> {
  return (dispatch, getState) => {
    const deletedRecords = dispatch(getUndoableDeletions()).map(({ record }) => record);
    const otherRecords = [...getState().savedSelections.records, ...deletedRecords].filter(({ id }) => id !== ownId);
    const reservedNames = otherRecords.map((record) => record.name);
    return validateName(name, reservedNames);
  };
}

/** `seriesList` holds the loaded series of `selection`, untransformed. */
export function saveSelection(name: string, selection: Selection, seriesList: Series[]): ChangeThunk {
  return async (dispatch, _getState, { adapters }) => {
    if (selection.seriesKeys.length > MAX_SELECTION_KEY_COUNT) {
      return `A selection can hold up to ${MAX_SELECTION_KEY_COUNT} series.`;
    }
    const nameError = dispatch(validateSelectionName(name));
    if (nameError) return nameError;

    const currentDate = new Date(adapters.getCurrentTime());
    const record: SavedSelection = {
      id: adapters.createUuid(),
      name: normalizeName(name),
      ...selection,
      ...summarizeVisit(seriesList, toIsoDate(currentDate)),
      createdAt: currentDate.toISOString(),
      updatedAt: currentDate.toISOString(),
    };
    return dispatch(commitChange(selectionInserted({ record, index: 0 }), selectionRemoved(record.id)));
  };
}

export function renameSelection(record: SavedSelection, name: string): ChangeThunk {
  return async (dispatch, _getState, { adapters }) => {
    if (normalizeName(name) === record.name) return null;
    const nameError = dispatch(validateSelectionName(name, record.id));
    if (nameError) return nameError;

    const updatedAt = new Date(adapters.getCurrentTime()).toISOString();
    const renamedRecord = { ...record, name: normalizeName(name), updatedAt };
    return dispatch(commitChange(selectionUpdated(renamedRecord), selectionUpdated(record)));
  };
}

export function deleteSelection(id: string): ChangeThunk {
  return async (dispatch, getState, { adapters }) => {
    const { records } = getState().savedSelections;
    const index = records.findIndex((record) => record.id === id);
    const record = records[index];
    if (!record) return null;

    const writeError = await dispatch(commitChange(selectionRemoved(id), selectionInserted({ record, index })));
    if (writeError) return writeError;

    // One Undo covers this deletion and the recent ones, so their names stay reserved equally long.
    const undoDeadline = adapters.getCurrentTime() + UNDO_DURATION_MS;
    const deletions = [{ record, index }, ...dispatch(getUndoableDeletions())];
    dispatch(deletionsStored(deletions.map((deletion) => ({ ...deletion, undoDeadline }))));
    return null;
  };
}

/** `deletions` are newest first, so that each index applies to the list as it was before that deletion. */
export function undoDeletions(deletions: Deletion[]): AppThunk<void> {
  return (dispatch) => {
    for (const deletion of deletions) dispatch(selectionInserted(deletion));
  };
}

export function recordSelectionVisit(id: string, seriesList: Series[]): AppThunk<void> {
  return (dispatch, getState, { adapters }) => {
    const record = getState().savedSelections.records.find((candidate) => candidate.id === id);
    if (record) dispatch(selectionUpdated(applyVisit(record, seriesList, toIsoDate(adapters.getCurrentTime()))));
  };
}
