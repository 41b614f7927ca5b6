import { greatest } from "d3-array";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../../../components/Text";
import type { Readout } from "../../../modules/chart/readout";
import { formatPeriod } from "../../../modules/format/date";
import { joinParts } from "../../../modules/format/text";
import type { SelectionData } from "../../../modules/selection/selectionData";
import { findLatestPair } from "../../../modules/series/observations";
import { parsePeriod } from "../../../modules/series/period";

interface ComparisonHeadlineProps {
  data: SelectionData;
  readout: Readout | null;
}

function getCommonValue(values: (string | undefined)[]): string | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

/** The period to which the legend's values belong. */
export function ComparisonHeadline({ data: { seriesList, today }, readout }: ComparisonHeadlineProps): ReactElement {
  const newestPeriod = useMemo(() => {
    const periods = seriesList.flatMap((series) => findLatestPair(series.observations, today)?.latest.period ?? []);
    return greatest(periods, (period) => parsePeriod(period).end);
  }, [seriesList, today]);
  const period = readout?.period ?? newestPeriod;
  return (
    <View>
      <Text variant="figureLarge">{period ? formatPeriod(period) : "–"}</Text>
      <Text variant="caption" color="textMuted">
        {joinParts(
          getCommonValue(seriesList.map((series) => series.area?.name)),
          getCommonValue(seriesList.map((series) => series.baseUnit)),
          `${seriesList.length} series`,
        )}
      </Text>
    </View>
  );
}
