import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { joinParts } from "../../modules/format/text";
import type { ResultItem } from "../../modules/search/resultItems";
import { SPACING } from "../../theme/metrics";
import { useLayoutClass } from "../../theme/useLayoutClass";
import { Flag, getFlagCode } from "../Flag";
import { CheckMark } from "../OptionRow";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

interface ResultSummaryProps {
  item: ResultItem;
  note: string | null;
}

/** Memoised, because the list renders again on every tick. */
const ResultSummary = memo(function ResultSummary({ item, note }: ResultSummaryProps): ReactElement {
  const { series, title, description } = item;
  const isStacked = useLayoutClass() === "stacked";
  return (
    <>
      {!isStacked && <Flag areaCode={getFlagCode(series)} size={30} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="textMuted">
          {description}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {series.key}
        </Text>
        {note !== null && (
          <Text variant="smallStrong" color="accentText">
            {note}
          </Text>
        )}
      </View>
    </>
  );
});

interface ResultRowProps extends ResultSummaryProps {
  isChecked: boolean;
  onOpen: () => void;
  onToggle: () => void;
}

export function ResultRow({ item, note, isChecked, onOpen, onToggle }: ResultRowProps): ReactElement {
  const { title, description } = item;
  return (
    <View style={styles.row}>
      <Touchable aria-label={joinParts(title, description, note)} onPress={onOpen} style={styles.link}>
        <ResultSummary item={item} note={note} />
      </Touchable>
      <Touchable role="checkbox" aria-label={title} aria-checked={isChecked} onPress={onToggle} style={styles.checkbox}>
        <CheckMark isChecked={isChecked} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.gap, paddingLeft: SPACING.card },
  texts: { flex: 1, gap: 1, paddingVertical: 11 },
  checkbox: { width: 52, alignItems: "center", justifyContent: "center" },
});
