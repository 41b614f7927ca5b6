import type { ReactElement, Ref } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../theme/metrics";
import { useRefreshControl } from "./useRefreshControl";

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  onRefresh?: () => Promise<void>;
}

/** The scrolling body of a screen, with the standard padding and gap. */
export function ScreenScrollView({ onRefresh, ...props }: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      refreshControl={useRefreshControl(onRefresh)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.screen }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen },
});
