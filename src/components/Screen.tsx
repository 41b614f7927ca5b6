import { DrawerActions, useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { Platform, View } from "react-native";
import { SafeAreaView, useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook } from "../theme/createStylesHook";
import { MAX_CONTENT_WIDTH } from "../theme/metrics";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface ScreenProps {
  title: string;
  /** Top screens open the side menu; the others go back. */
  navigationButton: "menu" | "back";
  headerAction?: ReactNode;
  /** A bar that stays at the bottom, above the home indicator. */
  footer?: ReactElement | null;
  children: ReactNode;
}

export function Screen({ title, navigationButton, headerAction, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaView edges={["top", "left", "right"]} style={styles.screen}>
      <View style={[styles.column, styles.header]}>
        {navigationButton === "menu" ? (
          <IconButton
            icon="menu-outline"
            size={26}
            label="Open menu"
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        ) : (
          <IconButton
            icon={Platform.OS === "android" ? "arrow-back" : "chevron-back"}
            label="Back"
            onPress={() => navigation.goBack()}
          />
        )}
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {headerAction}
      </View>
      <View style={[styles.column, styles.body]}>{children}</View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <View style={styles.column}>{footer}</View>
        </View>
      )}
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  header: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: 52, paddingHorizontal: 6 },
  title: { flex: 1 },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
}));
