import type { ReactElement } from "react";
import type { SeriesRef } from "../modules/api/types";
import { formatPeriod } from "../modules/format/date";
import { isDiscontinued } from "../modules/series/observations";
import { useToday } from "../store/hooks";
import { Text } from "./Text";

interface DiscontinuedNoteProps {
  series: SeriesRef;
  latestPeriod: string;
}

export function DiscontinuedNote({ series, latestPeriod }: DiscontinuedNoteProps): ReactElement | null {
  const today = useToday();
  if (!isDiscontinued(series, latestPeriod, today)) return null;
  return (
    <Text variant="smallStrong" color="accentText">
      No new figures since {formatPeriod(latestPeriod)}
    </Text>
  );
}
