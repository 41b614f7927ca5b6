import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Flag, getFlagCode } from "../../../components/Flag";
import { IconButton } from "../../../components/IconButton";
import { Touchable } from "../../../components/Touchable";
import type { DisplayedSeries } from "../../../modules/selection/selectionData";
import { SPACING } from "../../../theme/metrics";
import { LegendRowTexts } from "./LegendRowTexts";
import { Swatch } from "./Swatch";

interface LegendRowProps {
  series: DisplayedSeries;
  color: string | undefined;
  showsFlag: boolean;
  /** Null where every series has a colour. */
  onTogglePick: (() => void) | null;
  onRemove: () => void;
}

export function LegendRow({ series, color, showsFlag, onTogglePick, onRemove }: LegendRowProps): ReactElement {
  const content = (
    <>
      <Swatch color={color} />
      {showsFlag && <Flag areaCode={getFlagCode(series)} />}
      <LegendRowTexts series={series} variant={color ? "bodyStrong" : "body"} />
    </>
  );

  return (
    <View style={styles.row}>
      {onTogglePick ? (
        <Touchable role="checkbox" aria-checked={color !== undefined} onPress={onTogglePick} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      <IconButton icon="close" size={18} color="textMuted" label={`Remove ${series.label}`} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    // Fits a line of details, which can come and go during a read-out.
    minHeight: 50,
    paddingLeft: SPACING.card,
    paddingVertical: 7,
  },
});
