import { useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";

export interface NameForm {
  name: string;
  errorMessage: string | null;
  changeName: (name: string) => void;
  submitName: () => Promise<void>;
}

export interface NameFormOptions {
  initialName: string;
  onChange?: (name: string) => void;
  /** Resolves to null if the name was stored, or to the message to show. */
  onSubmit: (name: string) => Promise<string | null>;
  onStored: (name: string) => void;
}

export function useNameForm({ initialName, onChange, onSubmit, onStored }: NameFormOptions): NameForm {
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isSubmittingRef = useRef(false);

  function changeName(changedName: string): void {
    setName(changedName);
    setErrorMessage(null);
    onChange?.(changedName);
  }

  async function submitName(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    const message = await onSubmit(name);
    isSubmittingRef.current = false;
    setErrorMessage(message);
    if (message) AccessibilityInfo.announceForAccessibility(message);
    else onStored(name);
  }

  return { name, errorMessage, changeName, submitName };
}
