import type { ReactElement } from "react";
import { Callout } from "../Callout";
import { useExplorerNavigation } from "./useExplorerNavigation";

/** Leads from a superseded dataset to its successor, `datasetId`. */
export function SuccessorCallout({ datasetId, query }: { datasetId: string; query?: string }): ReactElement {
  const { openDataset } = useExplorerNavigation();
  return (
    <Callout
      icon="archive-outline"
      title="No longer updated"
      message={`This dataset was replaced by ${datasetId}.`}
      action={{ label: `Open ${datasetId}`, onPress: () => openDataset({ datasetId, query }) }}
    />
  );
}
