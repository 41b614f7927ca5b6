import { useState, type ReactElement } from "react";
import { showToast } from "../../../components/Toast";
import { countValues, getExportTitle } from "../../../modules/export/captions";
import type { ExportFormat } from "../../../modules/export/exportFiles";
import type { ExportRequest } from "../../../modules/export/exportRequest";
import { exceedsWorkbookLimit } from "../../../modules/export/workbook";
import { useSettings } from "../../../store/hooks";
import { useSavedSelection } from "../../../store/user/hooks";
import { ActionButton } from "../components/ActionButton";
import type { SeriesViewProps } from "../types";
import { ExportImage } from "./ExportImage";
import { EMPTY_RANGE_MESSAGE, ShareSheet } from "./ShareSheet";
import { useExportJob } from "./useExportJob";

const ACTION_TOAST_DURATION_MS = 8_000;

const FORMAT_NAMES: Record<ExportFormat, string> = { csv: "CSV file", pdf: "PDF", png: "image", xlsx: "workbook" };

interface ExportActionsProps extends SeriesViewProps {
  savedSelectionId: string | undefined;
}

function showErrorToast(message: string, label: string, onPress: () => void): void {
  showToast({ icon: "alert-circle-outline", message, action: { label, onPress } }, ACTION_TOAST_DURATION_MS);
}

export function ExportActions({ viewState, savedSelectionId }: ExportActionsProps): ReactElement {
  const { selection, data, origin, pickedKeys, mapPeriod } = viewState;
  const { decimalSeparator } = useSettings();
  const savedSelection = useSavedSelection(savedSelectionId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const request: ExportRequest = { data, origin, pickedKeys, mapPeriod, view: selection.view, decimalSeparator };
  const closeSheet = (): void => setIsSheetOpen(false);
  const showsSavedFigures =
    savedSelection?.transformation === selection.transformation &&
    String(savedSelection.seriesKeys) === String(selection.seriesKeys);

  const { job, startJob, imageRef } = useExportJob({
    request,
    name: showsSavedFigures ? savedSelection.name : getExportTitle(data),
    onReady: closeSheet,
    onFailure: (format, retry) => showErrorToast(`The ${FORMAT_NAMES[format]} could not be exported.`, "Retry", retry),
  });

  function exportFile(format: ExportFormat): void {
    if (countValues(request.data) === 0) {
      showToast({ icon: "information-circle-outline", message: EMPTY_RANGE_MESSAGE });
    } else if (format === "xlsx" && exceedsWorkbookLimit(request.data)) {
      closeSheet();
      showErrorToast("Too many values for a workbook.", "Use CSV", () => startJob("csv"));
    } else {
      startJob(format);
    }
  }

  const preparingFormat = job?.state === "preparing" ? job.format : null;
  const isPreparingFromSheet = preparingFormat === "png" || preparingFormat === "xlsx";
  return (
    <>
      <ActionButton
        icon="grid-outline"
        label="Export CSV"
        isBusy={preparingFormat === "csv"}
        onPress={() => exportFile("csv")}
      />
      <ActionButton
        icon="document-text-outline"
        label="Export PDF"
        isBusy={preparingFormat === "pdf"}
        onPress={() => exportFile("pdf")}
      />
      <ActionButton
        icon="share-outline"
        label="Share"
        isBusy={isPreparingFromSheet}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ShareSheet selection={selection} request={request} job={job} onExport={exportFile} onClose={closeSheet} />
      )}
      {preparingFormat === "png" && <ExportImage ref={imageRef} request={request} />}
    </>
  );
}
