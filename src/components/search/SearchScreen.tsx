import type { ComponentProps, ReactElement } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/metrics";
import { Button } from "../Button";
import { Screen } from "../Screen";
import type { CheckedSeries } from "./useCheckedSeries";
import { useExplorerNavigation } from "./useExplorerNavigation";

function CompareBar({ seriesKeys, clearKeys }: CheckedSeries): ReactElement {
  const { openSeries } = useExplorerNavigation();
  return (
    <View style={styles.compareBar}>
      <Button variant="secondary" label="Clear" onPress={clearKeys} />
      <Button
        label={`${seriesKeys.length === 1 ? "Open" : "Compare"} ${seriesKeys.length} series`}
        onPress={() => openSeries(seriesKeys)}
        style={styles.fill}
      />
    </View>
  );
}

interface SearchScreenProps extends Omit<ComponentProps<typeof Screen>, "footer"> {
  searchField: ReactElement;
  checkedSeries: CheckedSeries;
}

/** A screen with a search field at its top. It ends above the keyboard, so that its last row stays reachable. */
export function SearchScreen({ searchField, checkedSeries, children, ...props }: SearchScreenProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen {...props} footer={checkedSeries.seriesKeys.length > 0 ? <CompareBar {...checkedSeries} /> : null}>
        <View style={styles.searchField}>{searchField}</View>
        {children}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  searchField: { paddingHorizontal: SPACING.screen },
  compareBar: {
    flexDirection: "row",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
  },
});
