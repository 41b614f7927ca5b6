import { useNavigation } from "@react-navigation/native";
import { memo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RowGroup } from "../../../components/Card";
import { Chip } from "../../../components/Chip";
import { ChipRow } from "../../../components/ChipRow";
import { SectionTitle } from "../../../components/SectionTitle";
import { useCopyText } from "../../../components/useCopyText";
import type { Series } from "../../../modules/api/types";
import { formatTimestamp, FREQUENCY_LABELS } from "../../../modules/format/date";
import { formatPercentChange } from "../../../modules/format/figure";
import { computeChange } from "../../../modules/series/change";
import { findLatestPair } from "../../../modules/series/observations";
import type { IsoDate } from "../../../modules/series/period";
import { getDistinguishingLabels } from "../../../modules/series/titles";
import { useSettings, useToday } from "../../../store/hooks";
import { SPACING } from "../../../theme/metrics";
import { MetadataRow } from "./MetadataRow";

function getLatestPercentChange({ observations, decimals }: Series, today: IsoDate): number | null {
  const pair = findLatestPair(observations, today);
  if (!pair?.previous) return null;
  return computeChange({ latest: pair.latest.value, previous: pair.previous.value, decimals }).percent;
}

function SeriesDetails({ series }: { series: Series }): ReactElement {
  const navigation = useNavigation();
  const copyText = useCopyText();
  const today = useToday();
  const { decimalSeparator } = useSettings();
  // The headline gives the change of such a series in percentage points only.
  const percentChange = series.isPercentage ? getLatestPercentChange(series, today) : null;
  return (
    <RowGroup>
      <MetadataRow label="Unit" value={series.unit || "Not stated"} />
      <MetadataRow
        label="Source dataset"
        value={`${series.datasetName} (${series.datasetId})`}
        action={{
          icon: "chevron-forward",
          hint: "Opens the dataset",
          onPress: () => navigation.navigate("Dataset", { datasetId: series.datasetId }),
        }}
      />
      <MetadataRow
        label="Key"
        value={series.key}
        action={{ icon: "copy-outline", hint: "Copies the key", onPress: () => copyText(series.key, "Key") }}
      />
      <MetadataRow label="Last updated" value={series.updatedAt ? formatTimestamp(series.updatedAt) : "Not stated"} />
      <MetadataRow
        label="Frequency"
        value={series.isEventSeries ? "On each change" : FREQUENCY_LABELS[series.frequency]}
      />
      <MetadataRow label="Decimals" value={String(series.decimals)} />
      {percentChange !== null && (
        <MetadataRow
          label="Percent change"
          value={formatPercentChange(percentChange, series.decimals, decimalSeparator)}
        />
      )}
      <MetadataRow label="Full title" value={series.title} />
    </RowGroup>
  );
}

interface MetadataProps {
  sourceSeries: Series[];
  isTransformed: boolean;
}

/** Describes the published series, before any transformation. Memoised, because a read-out re-renders its parent. */
export const Metadata = memo(function Metadata({ sourceSeries, isTransformed }: MetadataProps): ReactElement | null {
  const [selectedKey, setSelectedKey] = useState<string>();
  const series = sourceSeries.find(({ key }) => key === selectedKey) ?? sourceSeries[0];
  if (!series) return null;
  const labels = getDistinguishingLabels(sourceSeries);
  const isSingle = sourceSeries.length === 1;
  const subject = isSingle ? "this series" : "these series";
  return (
    <>
      <SectionTitle title={`About ${isTransformed ? "the source series" : subject}`} />
      {!isSingle && (
        <ChipRow role="radiogroup" style={styles.picker}>
          {sourceSeries.map(({ key, title }, index) => (
            <Chip
              key={key}
              role="radio"
              aria-checked={key === series.key}
              label={labels[index] ?? title}
              isHighlighted={key === series.key}
              onPress={() => setSelectedKey(key)}
            />
          ))}
        </ChipRow>
      )}
      <SeriesDetails series={series} />
      <SectionTitle title="Dimensions" />
      <RowGroup>
        {series.dimensions
          .filter(({ id }) => id !== "FREQ")
          .map(({ id, name, label }) => (
            <MetadataRow key={id} label={name} value={label} />
          ))}
      </RowGroup>
    </>
  );
});

const styles = StyleSheet.create({
  picker: { marginHorizontal: -SPACING.screen },
});
