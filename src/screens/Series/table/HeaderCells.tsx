import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { MIN_TOUCH_SIZE } from "../../../theme/metrics";
import { Cell } from "./Cell";
import type { TableColumns } from "./tableLayout";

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

function HeaderCell({ label, unit, width }: { label: string; unit?: string; width: number }): ReactElement {
  return (
    <Cell width={width}>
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

export function HeaderCells({ valueColumns, statusWidth }: TableColumns): ReactElement {
  return (
    <>
      {valueColumns.map(({ series: { key, label, unit }, width }) => (
        <HeaderCell key={key} label={statusWidth === null ? label : "Value"} unit={unit} width={width} />
      ))}
      {statusWidth !== null && <HeaderCell label="Status" width={statusWidth} />}
    </>
  );
}

const styles = StyleSheet.create({
  sortButton: { flexDirection: "row", alignItems: "center", gap: 3, minHeight: MIN_TOUCH_SIZE },
  text: { textAlign: "right" },
});
