import type { ReactElement } from "react";
import { ConfirmButtons } from "../../../components/ConfirmButtons";
import { NameField } from "../../../components/saved/NameField";
import { useNameForm, type NameFormOptions } from "../../../components/saved/useNameForm";
import { SheetTextInput } from "./SheetTextInput";

export function SaveForm({ onCancel, ...options }: NameFormOptions & { onCancel: () => void }): ReactElement {
  const form = useNameForm(options);
  return (
    <>
      <NameField form={form} InputComponent={SheetTextInput} />
      <ConfirmButtons confirmLabel="Save" onConfirm={form.submitName} onCancel={onCancel} />
    </>
  );
}
