import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import type { DisplayedSeries } from "../../../modules/selection/selectionData";
import { MIN_TOUCH_SIZE } from "../../../theme/metrics";
import { Cell } from "./Cell";

interface SortButtonProps {
  isNewestFirst: boolean;
  onPress: () => void;
}

export function SortButton({ isNewestFirst, onPress }: SortButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`Period, ${isNewestFirst ? "newest" : "oldest"} first`}
      accessibilityHint="Reverses the order"
      onPress={onPress}
      style={styles.sortButton}
    >
      <Text variant="smallStrong" color="accentText">
        Period
      </Text>
      <Icon name={isNewestFirst ? "arrow-down" : "arrow-up"} size={14} color="accentText" />
    </Touchable>
  );
}

function HeaderCell({ label, unit }: { label: string; unit?: string }): ReactElement {
  return (
    <Cell>
      <Text variant="smallStrong" color="textMuted" numberOfLines={4} style={styles.text}>
        {label}
      </Text>
      {unit ? (
        <Text variant="axis" color="textMuted" numberOfLines={3} style={styles.text}>
          {unit}
        </Text>
      ) : null}
    </Cell>
  );
}

export function HeaderCells({ seriesList }: { seriesList: DisplayedSeries[] }): ReactElement {
  const isSingle = seriesList.length === 1;
  return (
    <>
      {seriesList.map(({ key, label, unit }) => (
        <HeaderCell key={key} label={isSingle ? "Value" : label} unit={unit} />
      ))}
      {isSingle && <HeaderCell label="Status" />}
    </>
  );
}

const styles = StyleSheet.create({
  sortButton: { flexDirection: "row", alignItems: "center", gap: 3, minHeight: MIN_TOUCH_SIZE },
  text: { textAlign: "right" },
});
