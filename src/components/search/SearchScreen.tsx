import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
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
        style={styles.openButton}
      />
    </View>
  );
}

interface SearchScreenProps extends Omit<ComponentProps<typeof Screen>, "footer"> {
  searchField: ReactElement;
  checkedSeries: CheckedSeries;
}

/** A screen with a search field at its top. */
export function SearchScreen({ searchField, checkedSeries, children, ...props }: SearchScreenProps): ReactElement {
  return (
    <Screen
      {...props}
      avoidsKeyboard
      footer={checkedSeries.seriesKeys.length > 0 ? <CompareBar {...checkedSeries} /> : null}
    >
      <View style={styles.searchField}>{searchField}</View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  openButton: { flex: 1 },
  searchField: { paddingHorizontal: SPACING.screen },
  compareBar: {
    flexDirection: "row",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
  },
});
