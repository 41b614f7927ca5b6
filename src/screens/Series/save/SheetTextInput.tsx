import { BottomSheetTextInput, useBottomSheet } from "@gorhom/bottom-sheet";
import { useCallback, useRef, type ComponentRef, type ReactElement } from "react";
import type { TextInputProps } from "react-native";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/** A sheet's index runs from −1 (closed) to 0 (open), and its spring is slow to cover the last part. */
const NEARLY_OPEN_INDEX = -0.02;

/** Delays `autoFocus` until the sheet is open, so that the keyboard does not interrupt its entrance. */
export function SheetTextInput({ autoFocus, ...props }: TextInputProps): ReactElement {
  const inputRef = useRef<ComponentRef<typeof BottomSheetTextInput>>(null);
  const { animatedIndex } = useBottomSheet();
  const focusInput = useCallback(() => inputRef.current?.focus(), []);
  useAnimatedReaction(
    () => animatedIndex.get() > NEARLY_OPEN_INDEX,
    (isOpen, wasOpen) => {
      if (autoFocus && isOpen && !wasOpen) scheduleOnRN(focusInput);
    },
  );
  return <BottomSheetTextInput ref={inputRef} {...props} />;
}
