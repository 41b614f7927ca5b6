import { useState, type ReactElement } from "react";
import { describeSelection } from "../../../components/saved/describeSelection";
import { Sheet } from "../../../components/Sheet";
import { showToast } from "../../../components/Toast";
import { normalizeName } from "../../../modules/saved/name";
import { useAppDispatch } from "../../../store/hooks";
import { saveSelection, validateSelectionName } from "../../../store/user/selectionThunks";
import { ActionButton } from "../components/ActionButton";
import type { SeriesViewProps } from "../types";
import { SaveForm } from "./SaveForm";

export function SaveAction({ viewState: { selection, data, sourceSeries } }: SeriesViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const [suggestedName, setSuggestedName] = useState("");
  // Outlives a swipe or a tap outside the sheet. Only Cancel and a successful save discard it.
  const [draftName, setDraftName] = useState<string | null>(null);

  function openSheet(): void {
    const isTitleValid = dispatch(validateSelectionName(data.title)) === null;
    setSuggestedName(isTitleValid ? data.title : "");
    setIsOpen(true);
  }

  function discardDraft(): void {
    setDraftName(null);
    setIsOpen(false);
  }

  function handleStored(name: string): void {
    discardDraft();
    showToast({ icon: "checkmark-circle-outline", message: `“${normalizeName(name)}” saved` });
  }

  return (
    <>
      <ActionButton icon="bookmark-outline" label="Save" onPress={openSheet} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Save selection"
        subtitle={describeSelection(selection, sourceSeries.length)}
      >
        <SaveForm
          initialName={draftName ?? suggestedName}
          onChange={setDraftName}
          onSubmit={(name) => dispatch(saveSelection(name, selection, sourceSeries))}
          onStored={handleStored}
          onCancel={discardDraft}
        />
      </Sheet>
    </>
  );
}
