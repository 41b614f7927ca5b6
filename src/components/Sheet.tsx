import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useId, useRef, type ReactElement, type ReactNode } from "react";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from "../theme/metrics";
import { useSheetModality } from "./SheetHost";
import { SHEET_PART_PROPS } from "./sheetParts";
import { Text } from "./Text";
import { useBackButton } from "./useBackButton";

const MAX_HEIGHT_RATIO = 0.9;
const TALL_SNAP_POINTS = [`${MAX_HEIGHT_RATIO * 100}%`];

interface OpenSheetProps {
  onClose: () => void;
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** A tall sheet has a fixed height and brings its own scrolling list. Any other fits its content. */
  isTall?: boolean;
  /**
   * Mounted only while the sheet is open, outside the screen's navigation context.
   * A text field keeps its state inside the children, because props cross the portal one render late.
   */
  children: ReactNode;
}

function OpenSheet({ onClose, title, subtitle, headerAction, isTall = false, children }: OpenSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  useSheetModality();
  useBackButton(() => sheetRef.current?.close());
  // The keyboard of a field on the screen would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <View
      role="dialog"
      aria-label={title}
      style={[styles.content, isTall && styles.tallContent, { paddingBottom: insets.bottom + SPACING.screen }]}
    >
      <View>
        <View style={styles.header}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          {headerAction}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );

  return (
    <Animated.View exiting={FadeOut.duration(150)} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <BottomSheet
        ref={sheetRef}
        onClose={onClose}
        {...SHEET_PART_PROPS}
        enablePanDownToClose
        enableDynamicSizing={!isTall}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        maxDynamicContentSize={MAX_HEIGHT_RATIO * (height - insets.top)}
        topInset={insets.top}
        keyboardBlurBehavior="restore"
        style={{ marginHorizontal: Math.max(width - MAX_CONTENT_WIDTH, 0) / 2 }}
      >
        {isTall ? (
          content
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
        )}
      </BottomSheet>
    </Animated.View>
  );
}

export function Sheet({ isOpen, ...props }: OpenSheetProps & { isOpen: boolean }): ReactElement | null {
  const isVisible = useIsFocused() && isOpen;
  // The portal renders its nodes by index. Without a key, a sheet that replaces another would inherit its position.
  const sheetId = useId();
  return isVisible ? (
    <Portal>
      <OpenSheet key={sheetId} {...props} />
    </Portal>
  ) : null;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  tallContent: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
