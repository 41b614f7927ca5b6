import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RowGroup } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { NavigationRow } from "../../../components/NavigationRow";
import { useExplorerNavigation } from "../../../components/search/useExplorerNavigation";
import { SectionTitle } from "../../../components/SectionTitle";
import { TextButton } from "../../../components/TextButton";
import { useRecentSeries } from "../../../store/user/hooks";

/** More rows would push the categories off the screen. */
const COLLAPSED_ROW_COUNT = 3;

export function RecentSeries(): ReactElement | null {
  const recentSeries = useRecentSeries();
  const { openSeries } = useExplorerNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (recentSeries.length === 0) return null;
  return (
    <>
      <SectionTitle title="Recently viewed" />
      <RowGroup>
        {recentSeries.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map(({ key, title }) => (
          <NavigationRow
            key={key}
            title={title}
            titleVariant="body"
            leading={<Icon name="time-outline" color="textMuted" />}
            style={styles.row}
            onPress={() => openSeries([key])}
          />
        ))}
        {recentSeries.length > COLLAPSED_ROW_COUNT && (
          <TextButton
            label={isExpanded ? "Show fewer" : `Show all ${recentSeries.length}`}
            style={styles.expandButton}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46 },
  expandButton: { alignItems: "center" },
});
