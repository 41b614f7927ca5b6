import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics";
import { RowGroup } from "./Card";
import { ScreenScrollView } from "./ScreenScrollView";
import { SectionTitle } from "./SectionTitle";
import { Skeleton } from "./Skeleton";

const TITLE_WIDTHS = ["72%", "58%", "80%", "64%", "76%", "52%"] as const;

export function ListSkeleton({ title }: { title: string }): ReactElement {
  return (
    <ScreenScrollView>
      <SectionTitle title={title} />
      <RowGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={32} height={32} />
            <View style={styles.texts}>
              <Skeleton width={width} height={14} />
              <Skeleton width="36%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, padding: SPACING.card },
  texts: { flex: 1, gap: 7 },
});
