import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import FlashMessage, { hideMessage, showMessage, type Message } from "react-native-flash-message";
import { useReducedMotion } from "react-native-reanimated";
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
    <View style={[styles.toast, { marginBottom: insets.bottom + FOOTER_CLEARANCE }]}>
      <Notice {...notice} action={action && { label: action.label, onPress: handleActionPress }} />
    </View>
  );
}

export function ToastHost(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <FlashMessage position="bottom" accessible={false} animated={!isMotionReduced} MessageComponent={ToastContent} />
  );
}

const styles = StyleSheet.create({
  toast: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", paddingHorizontal: SPACING.screen },
});
