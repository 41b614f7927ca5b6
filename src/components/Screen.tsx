import { DrawerActions, useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../theme/createStylesHook";
import { MAX_CONTENT_WIDTH } from "../theme/metrics";
import { IconButton } from "./IconButton";
import { ScreenTitle, type ScreenTitleProps } from "./ScreenTitle";

interface ScreenProps extends ScreenTitleProps {
  /** Top screens open the side menu; the others go back. */
  navigationButton: "menu" | "back";
  headerAction?: ReactNode;
  /** A bar that stays at the bottom, above the home indicator. */
  footer?: ReactElement | null;
  /** For a screen with a text field: it ends above the keyboard, so that its last row stays reachable. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

function MenuButton(): ReactElement {
  const navigation = useNavigation();
  const openMenu = (): void => navigation.dispatch(DrawerActions.openDrawer());
  return <IconButton icon="menu-outline" size={26} label="Open menu" onPress={openMenu} />;
}

function BackButton(): ReactElement {
  const navigation = useNavigation();
  const icon = Platform.OS === "android" ? "arrow-back" : "chevron-back";
  return <IconButton icon={icon} label="Back" onPress={() => navigation.goBack()} />;
}

export function Screen({
  navigationButton,
  headerAction,
  footer,
  avoidsKeyboard = false,
  children,
  ...titleProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    // Android needs the padding as well as iOS: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard && isFocused}
      style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.column, styles.header]}>
        {navigationButton === "menu" ? <MenuButton /> : <BackButton />}
        <ScreenTitle {...titleProps} />
        {headerAction}
      </View>
      <View style={[styles.column, styles.body]}>{children}</View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <View style={styles.column}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  header: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: 52, paddingHorizontal: 6 },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
}));
