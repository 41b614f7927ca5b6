import type { ReactElement } from "react";
import { Notice } from "../../../components/Notice";
import { SuccessorCallout } from "../../../components/search/SuccessorCallout";
import { findEuCountry } from "../../../modules/series/countries";
import type { SeriesViewProps } from "../types";

/** Says where the screen differs from what was asked for, and whether a dataset has been replaced. */
export function SelectionNotices({ viewState }: SeriesViewProps): ReactElement {
  const { selection, changeSelection, sourceSeries, missingKeys, hasLoadFailure, isMapFallback, mapUnavailableReason } =
    viewState;
  const remainingKeys = selection.seriesKeys.filter((key) => !missingKeys.includes(key));
  const hasCountry = sourceSeries.some(({ area }) => area && findEuCountry(area.code));
  const successorId = sourceSeries.find((series) => series.successorDatasetId)?.successorDatasetId;
  return (
    <>
      {missingKeys.length > 0 && (
        <Notice
          icon="alert-circle-outline"
          message={hasLoadFailure ? "Part of this selection could not be loaded" : "No data for part of this selection"}
          detail={missingKeys.join("\n")}
          action={{ label: "Remove", onPress: () => changeSelection({ seriesKeys: remainingKeys }) }}
        />
      )}
      {isMapFallback && mapUnavailableReason !== null && (
        <Notice
          icon="map-outline"
          message={hasCountry ? mapUnavailableReason : "No figures by country were found for this indicator."}
        />
      )}
      {successorId ? <SuccessorCallout datasetId={successorId} /> : null}
    </>
  );
}
