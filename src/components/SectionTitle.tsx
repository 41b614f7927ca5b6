import type { ReactElement } from "react";
import { View } from "react-native";
import { createStylesHook } from "../theme/createStylesHook";
import { SPACING } from "../theme/metrics";
import { Text } from "./Text";

interface SectionTitleProps {
  title: string;
  trailing?: ReactElement | null;
}

export function SectionTitle({ title, trailing }: SectionTitleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text role="heading" variant="smallStrong" color="textMuted" style={styles.title}>
        {title}
      </Text>
      <View style={styles.rule} />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.gap, paddingTop: 4 },
  title: { textTransform: "uppercase", letterSpacing: 0.9 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
