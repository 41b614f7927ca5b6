import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Figure } from "../../../components/Figure";
import { Flag, getFlagCode } from "../../../components/Flag";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { LegendEntry } from "../../../modules/chart/legend";
import { joinParts } from "../../../modules/format/text";
import { getNotableStatusLabel } from "../../../modules/series/status";
import { SPACING } from "../../../theme/metrics";
import { useLayoutClass } from "../../../theme/useLayoutClass";
import { Swatch } from "./Swatch";

interface LegendRowProps {
  entry: LegendEntry;
  color: string | undefined;
  showsFlag: boolean;
  /** Null where every series has a colour. */
  onTogglePick: (() => void) | null;
  onRemove: () => void;
}

export function LegendRow({ entry, color, showsFlag, onTogglePick, onRemove }: LegendRowProps): ReactElement {
  const isStacked = useLayoutClass() === "stacked";
  const { series, observation, ownUnit, ownPeriod } = entry;
  const details = joinParts(ownUnit, ownPeriod, observation && getNotableStatusLabel(observation));

  const content = (
    <>
      <Swatch color={color} />
      {showsFlag && <Flag areaCode={getFlagCode(series)} />}
      <View style={[styles.texts, !isStacked && styles.inlineTexts]}>
        <View style={!isStacked && styles.texts}>
          <Text variant={color ? "bodyStrong" : "body"}>{series.label}</Text>
          {details !== "" && (
            <Text variant="small" color="textMuted">
              {details}
            </Text>
          )}
        </View>
        <Figure value={observation?.value ?? null} format={series} variant={color ? "bodyStrong" : "body"} />
      </View>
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
  texts: { flex: 1 },
  inlineTexts: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
});
