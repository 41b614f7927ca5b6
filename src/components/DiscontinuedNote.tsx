import type { ReactElement } from "react";
import type { LatestSeries, Series } from "../modules/api/types";
import { formatPeriod } from "../modules/format/date";
import { preventLineBreaks } from "../modules/format/text";
import { isDiscontinued } from "../modules/series/observations";
import { Text } from "./Text";

interface DiscontinuedNoteProps {
  series: Series | LatestSeries;
  latestPeriod: string;
}

export function DiscontinuedNote({ series, latestPeriod }: DiscontinuedNoteProps): ReactElement | null {
  if (!isDiscontinued(series, latestPeriod)) return null;
  return (
    <Text variant="smallStrong" color="accentText">
      No new figures since {preventLineBreaks(formatPeriod(latestPeriod))}
    </Text>
  );
}
