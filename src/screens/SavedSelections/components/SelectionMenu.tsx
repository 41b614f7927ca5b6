import { useState, type ReactElement } from "react";
import { ConfirmButtons } from "../../../components/ConfirmButtons";
import { IconButton } from "../../../components/IconButton";
import { IconTile } from "../../../components/IconTile";
import { OptionRow } from "../../../components/OptionRow";
import { describeSelection } from "../../../components/saved/describeSelection";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { showToast } from "../../../components/Toast";
import type { SavedSelection } from "../../../modules/saved/savedSelection";
import { useAppDispatch } from "../../../store/hooks";
import { UNDO_DURATION_MS } from "../../../store/user/deletionsSlice";
import { deleteSelection, getUndoableDeletions, undoDeletions } from "../../../store/user/selectionThunks";

interface SelectionMenuProps {
  record: SavedSelection;
  onOpen: () => void;
  onRename: () => void;
}

export function SelectionMenu({ record, onOpen, onRename }: SelectionMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<"actions" | "confirmation" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function runAction(action: () => void): void {
    closeSheet();
    action();
  }

  async function deleteRecord(): Promise<void> {
    const writeError = await dispatch(deleteSelection(record.id));
    if (writeError) {
      showToast({ icon: "alert-circle-outline", message: `“${record.name}” was not deleted`, detail: writeError });
      return;
    }
    // This notice replaces that of an earlier deletion, so its Undo covers both.
    const deletions = dispatch(getUndoableDeletions());
    const message = deletions.length > 1 ? `${deletions.length} selections deleted` : `“${record.name}” deleted`;
    const action = { label: "Undo", onPress: () => dispatch(undoDeletions(deletions)) };
    showToast({ message, action }, UNDO_DURATION_MS);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        size={20}
        color="textMuted"
        label={`Actions for ${record.name}`}
        onPress={() => setOpenSheet("actions")}
      />
      <Sheet
        isOpen={openSheet === "actions"}
        onClose={closeSheet}
        title={record.name}
        subtitle={describeSelection(record, record.seriesCount)}
      >
        <OptionRow label="Open" leading={<IconTile icon="open-outline" />} onPress={() => runAction(onOpen)} />
        <OptionRow label="Rename" leading={<IconTile icon="create-outline" />} onPress={() => runAction(onRename)} />
        <OptionRow
          label="Delete"
          leading={<IconTile icon="trash-outline" />}
          onPress={() => setOpenSheet("confirmation")}
        />
      </Sheet>
      <Sheet isOpen={openSheet === "confirmation"} onClose={closeSheet} title="Delete this selection?">
        <Text color="textMuted">“{record.name}” will be removed from your saved selections.</Text>
        <ConfirmButtons
          confirmLabel="Delete"
          confirmVariant="destructive"
          onConfirm={() => runAction(deleteRecord)}
          onCancel={closeSheet}
        />
      </Sheet>
    </>
  );
}
