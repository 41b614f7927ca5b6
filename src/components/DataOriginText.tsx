import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { DataOrigin } from "../modules/api/types";
import { formatShortTimestamp, formatTimestamp } from "../modules/format/date";
import { useToday } from "../store/hooks";
import { Text } from "./Text";

interface DataOriginProps {
  origin: DataOrigin | null;
}

/** The age of the figures, for the end of a section title. */
export function UpdatedTime({ origin }: DataOriginProps): ReactElement | null {
  const today = useToday();
  if (!origin) return null;
  return (
    <Text variant="small" color="textMuted">
      Updated {formatShortTimestamp(origin.fetchedAt, today)}
    </Text>
  );
}

/** The attribution that ends every data screen. */
export function SourceNote({ origin }: DataOriginProps): ReactElement | null {
  if (!origin) return null;
  return (
    <Text variant="small" color="textMuted" style={styles.sourceNote}>
      {`Source: ${origin.sourceName}\nFetched ${formatTimestamp(origin.fetchedAt)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  sourceNote: { paddingTop: 4, textAlign: "center" },
});
