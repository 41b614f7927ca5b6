import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "../../../components/Icon";
import { IconTile } from "../../../components/IconTile";
import { RowLabel } from "../../../components/RowLabel";
import { SPACING } from "../../../theme/metrics";

interface SettingRowProps {
  icon: IconName;
  title: string;
  description?: string;
  trailing?: ReactNode;
  /** Shown below the title, at the full width. */
  children?: ReactNode;
}

export function SettingRow({ icon, title, description, trailing, children }: SettingRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <IconTile icon={icon} />
        <RowLabel title={title} description={description} />
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.gap, paddingHorizontal: SPACING.card, paddingVertical: 12 },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
});
