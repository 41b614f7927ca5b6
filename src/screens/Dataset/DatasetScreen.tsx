import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ListSkeleton } from "../../components/ListSkeleton";
import { LoadStateView } from "../../components/LoadStateView";
import { Screen } from "../../components/Screen";
import { Skeleton } from "../../components/Skeleton";
import type { StackScreenProps } from "../../routes/types";
import { useDatasetList, useResources } from "../../store/resources/useResources";
import { SPACING } from "../../theme/metrics";
import { DatasetSearch } from "./components/DatasetSearch";

function DatasetSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.controls}>
        <Skeleton height={48} />
        <Skeleton width="27%" height={34} />
        <Skeleton width="28%" height={34} />
        <Skeleton width="36%" height={34} />
      </View>
      <ListSkeleton title="Series" />
    </>
  );
}

export function DatasetScreen({ route: { params } }: StackScreenProps<"Dataset">): ReactElement {
  const structure = useResources("dataset", [params.datasetId]);
  const [catalog] = useDatasetList().items;
  const [dataset] = structure.items;
  if (dataset) return <DatasetSearch key={dataset.id} dataset={dataset} initialCriteria={params} />;

  const title = catalog?.datasets.find(({ id }) => id === params.datasetId)?.name ?? params.datasetId;
  return (
    <Screen title={title} navigationButton="back">
      <LoadStateView state={structure}>
        <DatasetSkeleton />
      </LoadStateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 6,
    rowGap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.gap,
  },
});
