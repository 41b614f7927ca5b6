import type { ReactElement } from "react";
import { AccessibilityInfo, Keyboard, StyleSheet } from "react-native";
import FlashMessage, { hideMessage, showMessage, type Message } from "react-native-flash-message";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, SPACING } from "../theme/metrics";
import { Notice, type NoticeProps } from "./Notice";

const DEFAULT_DURATION_MS = 3_000;
/** Keeps the buttons in the footer of a screen within reach. */
const FOOTER_CLEARANCE = 76;

interface ToastMessage extends Message {
  notice: NoticeProps;
}

/** Shows a notice at the bottom of the screen, replacing any earlier one. */
export function showToast(notice: NoticeProps, durationMs: number = DEFAULT_DURATION_MS): void {
  const toastMessage = { message: notice.message, duration: durationMs, notice } satisfies ToastMessage;
  // The keyboard would cover the toast.
  Keyboard.dismiss();
  showMessage(toastMessage);
  AccessibilityInfo.announceForAccessibility(notice.message);
}

function ToastContent({ message: { notice } }: { message: ToastMessage }): ReactElement {
  const insets = useSafeAreaInsets();
  const { action } = notice;

  function handleActionPress(): void {
    hideMessage();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(200)}
      style={[styles.toast, { marginBottom: insets.bottom + FOOTER_CLEARANCE }]}
    >
      <Notice {...notice} action={action && { label: action.label, onPress: handleActionPress }} />
    </Animated.View>
  );
}

export function ToastHost(): ReactElement {
  // The library's own animation completes even when it is interrupted, and then removes the toast that interrupted it.
  return <FlashMessage position="bottom" animated={false} MessageComponent={ToastContent} />;
}

const styles = StyleSheet.create({
  toast: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", paddingHorizontal: SPACING.screen },
});
