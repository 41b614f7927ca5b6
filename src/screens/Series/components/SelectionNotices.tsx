import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Notice } from "../../../components/Notice";
import type { Selection } from "../../../modules/selection/selection";
import { findEuCountry } from "../../../modules/series/countries";
import type { LoadedSelection } from "../useLoadedSelection";

interface SelectionNoticesProps {
  requestedSelection: Selection;
  loadedSelection: LoadedSelection;
  onChange: (changes: Partial<Selection>) => void;
}

/** Says where the screen differs from what was asked for, and whether a dataset has been replaced. */
export function SelectionNotices({
  requestedSelection,
  loadedSelection,
  onChange,
}: SelectionNoticesProps): ReactElement {
  const navigation = useNavigation();
  const { resources, missingKeys, mapUnavailableReason } = loadedSelection;
  const remainingKeys = requestedSelection.seriesKeys.filter((key) => !missingKeys.includes(key));
  const hasNoData = missingKeys.every((key) => resources.getFailure(key)?.reason === "no_data");
  const hasCountry = resources.items.some(({ area }) => area && findEuCountry(area.code));
  const successorId = resources.items.find((series) => series.successorDatasetId)?.successorDatasetId;
  return (
    <>
      {missingKeys.length > 0 && (
        <Notice
          icon="alert-circle-outline"
          message={hasNoData ? "No data for part of this selection" : "Part of this selection could not be loaded"}
          detail={missingKeys.join("\n")}
          action={{ label: "Remove", onPress: () => onChange({ seriesKeys: remainingKeys }) }}
        />
      )}
      {requestedSelection.view === "map" && mapUnavailableReason !== null && (
        <Notice
          icon="map-outline"
          message={hasCountry ? mapUnavailableReason : "No figures by country were found for this indicator."}
        />
      )}
      {successorId ? (
        <Notice
          icon="swap-horizontal-outline"
          message={`This dataset was replaced by ${successorId}.`}
          action={{
            label: `Open ${successorId}`,
            onPress: () => navigation.navigate("Dataset", { datasetId: successorId }),
          }}
        />
      ) : null}
    </>
  );
}
