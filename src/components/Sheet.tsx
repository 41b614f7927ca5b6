import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../theme/createStylesHook";
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADII, SPACING } from "../theme/metrics";
import { Text } from "./Text";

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

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Close"
    />
  );
}

function OpenSheet({ onClose, title, subtitle, headerAction, isTall = false, children }: OpenSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      sheetRef.current?.close();
      return true;
    });
    return () => subscription.remove();
  }, []);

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
    <Animated.View
      aria-modal
      exiting={FadeOut.duration(150)}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheetRef}
        onClose={onClose}
        accessible={false}
        enablePanDownToClose
        enableDynamicSizing={!isTall}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        maxDynamicContentSize={MAX_HEIGHT_RATIO * (height - insets.top)}
        topInset={insets.top}
        keyboardBlurBehavior="restore"
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handleIndicator}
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
  useEffect(() => {
    // The keyboard of a field on the screen would cover the sheet.
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);
  return isVisible ? (
    <Portal>
      <OpenSheet {...props} />
    </Portal>
  ) : null;
}

const useStyles = createStylesHook((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handleIndicator: { width: 38, backgroundColor: colors.seriesMuted },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  tallContent: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
}));
