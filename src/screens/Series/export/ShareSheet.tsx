import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { Icon, type IconName } from "../../../components/Icon";
import { IconTile } from "../../../components/IconTile";
import { OptionRow } from "../../../components/OptionRow";
import { Sheet } from "../../../components/Sheet";
import { useCopyText } from "../../../components/useCopyText";
import { countValues, describePeriods, getExportTitle } from "../../../modules/export/captions";
import type { ExportFormat } from "../../../modules/export/exportFiles";
import type { ExportRequest } from "../../../modules/export/exportRequest";
import { buildLatestText } from "../../../modules/export/latestText";
import { MAX_PDF_ROW_COUNT } from "../../../modules/export/pdf/observationTables";
import { exceedsWorkbookLimit } from "../../../modules/export/workbook";
import { formatCount } from "../../../modules/format/count";
import { joinParts } from "../../../modules/format/text";
import { buildLink } from "../../../modules/selection/link";
import type { Selection } from "../../../modules/selection/selection";
import { useTheme } from "../../../theme/ThemeContext";
import type { ExportJob } from "./useExportJob";

export const EMPTY_RANGE_MESSAGE = "This range has no figures to export. Choose another range.";

const JOB_DESCRIPTIONS = { preparing: "Preparing…", ready: "Ready", failed: "Export failed. Tap to try again." };

interface FileOption {
  format: ExportFormat;
  icon: IconName;
  label: string;
  description: string;
}

function listFileOptions({ data, view }: ExportRequest): FileOption[] {
  const isMap = view === "map";
  return [
    {
      format: "png",
      icon: "image-outline",
      label: isMap ? "Map image" : "Chart image",
      description: "PNG with title and source",
    },
    {
      format: "pdf",
      icon: "document-text-outline",
      label: "PDF report",
      description: `${isMap ? "Map, chart" : "Chart"} and up to ${MAX_PDF_ROW_COUNT} rows`,
    },
    { format: "csv", icon: "grid-outline", label: "CSV", description: "All rows, for any tool" },
    {
      format: "xlsx",
      icon: "apps-outline",
      label: "Excel workbook",
      description: exceedsWorkbookLimit(data) ? "Too large: use CSV or a shorter range" : "One column for each series",
    },
  ];
}

interface FileRowProps {
  option: FileOption;
  jobState: ExportJob["state"] | null;
  onPress: () => void;
}

function FileRow({ option: { icon, label, description }, jobState, onPress }: FileRowProps): ReactElement {
  const { colors } = useTheme();
  const indicator =
    jobState === "failed" ? (
      <Icon name="alert-circle" color="error" />
    ) : (
      <ActivityIndicator color={colors.accentText} />
    );
  return (
    <OptionRow
      label={label}
      description={jobState ? JOB_DESCRIPTIONS[jobState] : description}
      leading={<IconTile icon={icon} />}
      trailing={jobState && indicator}
      onPress={onPress}
    />
  );
}

interface ShareSheetProps {
  selection: Selection;
  request: ExportRequest;
  job: ExportJob | null;
  onExport: (format: ExportFormat) => void;
  onClose: () => void;
}

export function ShareSheet({ selection, request, job, onExport, onClose }: ShareSheetProps): ReactElement {
  const copyText = useCopyText();
  const { data, decimalSeparator } = request;
  const valueCount = countValues(data);
  const summary = joinParts(
    getExportTitle(data),
    describePeriods(data),
    formatCount(valueCount, "value", decimalSeparator),
  );

  function copyAndClose(text: string, subject: string): void {
    onClose();
    copyText(text, subject);
  }

  const figureNoun = data.seriesList.length > 1 ? "figures" : "figure";
  return (
    <Sheet isOpen onClose={onClose} title="Share" subtitle={valueCount > 0 ? summary : EMPTY_RANGE_MESSAGE}>
      {valueCount > 0 && (
        <>
          {listFileOptions(request).map((option) => (
            <FileRow
              key={option.format}
              option={option}
              jobState={job?.format === option.format ? job.state : null}
              onPress={() => onExport(option.format)}
            />
          ))}
          <OptionRow
            label={`Copy latest ${figureNoun}`}
            description="With period and source"
            leading={<IconTile icon="copy-outline" />}
            onPress={() => copyAndClose(buildLatestText(request), `Latest ${figureNoun}`)}
          />
        </>
      )}
      <OptionRow
        label="Copy link"
        description="Opens this view in Eurogauge"
        leading={<IconTile icon="link-outline" />}
        onPress={() => copyAndClose(buildLink(selection), "Link")}
      />
    </Sheet>
  );
}
