import type { ReactElement } from "react";
import { View } from "react-native";
import { Flag } from "../../../components/Flag";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { getClassColor } from "../../../modules/map/legend";
import type { RankingRow } from "../../../modules/map/ranking";
import { createStylesHook } from "../../../theme/createStylesHook";
import { useFontScale } from "../../../theme/fontScale";
import { SPACING } from "../../../theme/metrics";
import { useTheme } from "../../../theme/ThemeContext";
import { useLayoutClass } from "../../../theme/useLayoutClass";

const BAR_RADIUS = 4;
// In points. The longest name is "Euro area (21)".
const NAME_WIDTH = 96;
const DIGIT_WIDTH = 8.4;

interface RankingRowViewProps {
  row: RankingRow;
  figure: string;
  /** The longest figure of the ranking, in characters. With equal columns, the bars share one scale. */
  maxFigureLength: number;
  /** The whole row in words, for screen readers. */
  label: string;
  showsNote: boolean;
  isSelected: boolean;
  onSelect: (countryCode: string) => void;
}

function Bar({ row: { bar, value, colorIndex } }: { row: RankingRow }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const backgroundColor = colorIndex === null ? colors.textMuted : getClassColor(colorIndex, colors);
  const zeroOffset = value < 0 ? bar.offset + bar.length : bar.offset;
  return (
    <View style={styles.barTrack}>
      <View
        style={[
          styles.bar,
          zeroOffset > 0 && (value < 0 ? styles.barBeforeAxis : styles.barAfterAxis),
          { left: `${bar.offset * 100}%`, width: `${bar.length * 100}%`, backgroundColor },
        ]}
      />
      {zeroOffset > 0 && <View style={[styles.zeroAxis, { left: `${zeroOffset * 100}%` }]} />}
    </View>
  );
}

export function RankingRowView(props: RankingRowViewProps): ReactElement {
  const { row, figure, maxFigureLength, label, showsNote, isSelected, onSelect } = props;
  const styles = useStyles();
  const layoutClass = useLayoutClass();
  const fontScale = useFontScale();
  const hasBar = layoutClass !== "stacked";
  const figureWidth = maxFigureLength * DIGIT_WIDTH * fontScale;
  const content = (
    <>
      {layoutClass === "regular" && (
        <Text variant="small" color="textMuted" style={styles.rank}>
          {row.rank}
        </Text>
      )}
      <Flag areaCode={row.areaCode} size={22} />
      <View style={[styles.name, hasBar && { width: NAME_WIDTH * fontScale }]}>
        <Text variant="label">{row.name}</Text>
        {showsNote && row.note !== "" && (
          <Text variant="axis" color="textMuted">
            {row.note}
          </Text>
        )}
      </View>
      {hasBar && <Bar row={row} />}
      <Text variant="label" style={[styles.figure, hasBar && { minWidth: figureWidth }]}>
        {figure}
      </Text>
    </>
  );
  return row.rank === null ? (
    <View accessible aria-label={label} style={[styles.row, styles.referenceRow]}>
      {content}
    </View>
  ) : (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(row.areaCode)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "stretch",
    columnGap: 8,
    minHeight: 46,
    paddingHorizontal: SPACING.card,
  },
  selectedRow: { backgroundColor: colors.accentSurface },
  referenceRow: { backgroundColor: colors.surfaceMuted },
  rank: { minWidth: 17, textAlign: "center" },
  name: { flexShrink: 1, paddingVertical: 6 },
  figure: { marginLeft: "auto", textAlign: "right" },
  barTrack: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
  bar: { height: 2 * BAR_RADIUS, borderRadius: BAR_RADIUS },
  barBeforeAxis: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  barAfterAxis: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  zeroAxis: { position: "absolute", top: 0, bottom: 0, width: 1, backgroundColor: colors.mapNoData },
}));
