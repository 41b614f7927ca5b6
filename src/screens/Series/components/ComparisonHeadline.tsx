import { greatest } from "d3-array";
import type { ReactElement } from "react";
import { View } from "react-native";
import { DiscontinuedNote } from "../../../components/DiscontinuedNote";
import { Text } from "../../../components/Text";
import { buildLatestReadout } from "../../../modules/chart/legend";
import type { Readout } from "../../../modules/chart/readout";
import { findSharedValue } from "../../../modules/collections";
import { formatPeriod } from "../../../modules/format/date";
import { joinParts } from "../../../modules/format/text";
import type { SelectionData } from "../../../modules/selection/selectionData";
import { hasValue, isDiscontinued } from "../../../modules/series/observations";
import { parsePeriod } from "../../../modules/series/period";

interface ComparisonHeadlineProps {
  data: SelectionData;
  readout: Readout | null;
}

/** The period to which the legend's values belong. */
export function ComparisonHeadline({ data, readout }: ComparisonHeadlineProps): ReactElement {
  const { seriesList } = data;
  const period = (readout ?? buildLatestReadout(data))?.period;
  const seriesEnds = seriesList.flatMap((series) => {
    const latestPeriod = series.history.findLast(hasValue)?.period;
    return latestPeriod ? { series, latestPeriod } : [];
  });
  const haveAllEnded = seriesEnds.every(({ series, latestPeriod }) => isDiscontinued(series, latestPeriod));
  const lastEnd = greatest(seriesEnds, ({ latestPeriod }) => parsePeriod(latestPeriod).end);
  return (
    <View>
      <Text variant="figureLarge">{period ? formatPeriod(period) : "–"}</Text>
      <Text variant="caption" color="textMuted">
        {joinParts(
          findSharedValue(seriesList, (series) => series.area?.name),
          findSharedValue(seriesList, (series) => series.baseUnit),
          `${seriesList.length} series`,
        )}
      </Text>
      {haveAllEnded && lastEnd && <DiscontinuedNote {...lastEnd} />}
    </View>
  );
}
