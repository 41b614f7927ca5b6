import { createContext, use, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Figure } from "../../../components/Figure";
import { Text } from "../../../components/Text";
import type { LegendEntry } from "../../../modules/chart/legend";
import { joinParts } from "../../../modules/format/text";
import type { DisplayedSeries } from "../../../modules/selection/selectionData";
import { getNotableStatusLabel } from "../../../modules/series/status";
import { SPACING } from "../../../theme/metrics";
import type { TextVariant } from "../../../theme/typography";
import { useLayoutClass } from "../../../theme/useLayoutClass";

/** Lets a read-out re-render the texts of each row, without its flag and buttons. */
export const LegendEntriesContext = createContext<LegendEntry[]>([]);

interface LegendRowTextsProps {
  series: DisplayedSeries;
  variant: TextVariant;
}

export function LegendRowTexts({ series, variant }: LegendRowTextsProps): ReactElement {
  const isStacked = useLayoutClass() === "stacked";
  const entry = use(LegendEntriesContext).find((candidate) => candidate.series.key === series.key);
  const observation = entry?.observation;
  const details = joinParts(entry?.ownUnit, entry?.ownPeriod, observation && getNotableStatusLabel(observation));

  return (
    <View style={[styles.texts, !isStacked && styles.inlineTexts]}>
      <View style={!isStacked && styles.texts}>
        <Text variant={variant}>{series.label}</Text>
        {details !== "" && (
          <Text variant="small" color="textMuted">
            {details}
          </Text>
        )}
      </View>
      <Figure value={observation?.value ?? null} format={series} variant={variant} />
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  inlineTexts: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
});
