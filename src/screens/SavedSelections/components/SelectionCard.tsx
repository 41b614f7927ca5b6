import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { IconTile } from "../../../components/IconTile";
import { SELECTION_VIEWS } from "../../../components/selectionViews";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { formatShortTimestamp } from "../../../modules/format/date";
import { joinParts } from "../../../modules/format/text";
import type { SavedSelection } from "../../../modules/saved/savedSelection";
import { useToday } from "../../../store/hooks";
import { SPACING } from "../../../theme/metrics";
import { useFigureState, type FigureSources } from "../useSelectionFigures";
import { LatestFigure } from "./LatestFigure";
import { RenameForm } from "./RenameForm";
import { SelectionMenu } from "./SelectionMenu";

interface SelectionCardProps {
  record: SavedSelection;
  sources: FigureSources;
  onNameFocusChange: (isFocused: boolean) => void;
}

export function SelectionCard({ record, sources, onNameFocusChange }: SelectionCardProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [isRenaming, setIsRenaming] = useState(false);
  const { figure, failureReason, refreshedAt } = useFigureState(record, sources);

  function openSelection(): void {
    const { id, seriesKeys, range, view, transformation } = record;
    navigation.navigate("Series", { seriesKeys, range, view, transformation, savedSelectionId: id });
  }

  function stopRenaming(): void {
    setIsRenaming(false);
    onNameFocusChange(false);
  }

  if (isRenaming) {
    return (
      <Card>
        <RenameForm record={record} onFocus={() => onNameFocusChange(true)} onClose={stopRenaming} />
      </Card>
    );
  }

  return (
    <Card>
      <Touchable onPress={openSelection} style={styles.content}>
        <View style={styles.header}>
          <IconTile icon={SELECTION_VIEWS[record.view].icon} />
          <View style={styles.texts}>
            <View style={styles.nameRow}>
              <Text variant="bodyStrong" style={styles.name}>
                {record.name}
              </Text>
              {figure?.isNew && <Badge label="New figure" tone="accent" />}
            </View>
            <Text variant="small" color="textMuted">
              {joinParts(
                `${record.seriesCount} series`,
                refreshedAt && `Refreshed ${formatShortTimestamp(refreshedAt, today)}`,
              )}
            </Text>
          </View>
        </View>
        <LatestFigure figure={figure} failureReason={failureReason} />
      </Touchable>
      {/* Outside the card's button, since a screen reader cannot reach a control inside another. */}
      <View style={styles.menu}>
        <SelectionMenu record={record} onOpen={openSelection} onRename={() => setIsRenaming(true)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, padding: SPACING.card },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, paddingRight: 34 },
  texts: { flex: 1 },
  nameRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  name: { maxWidth: "100%", fontSize: 16, lineHeight: 22 },
  menu: { position: "absolute", top: 10, right: 4 },
});
