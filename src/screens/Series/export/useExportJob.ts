import { useEffect, useEffectEvent, useRef, useState, type RefObject } from "react";
import type { View } from "react-native";
import { useAdapters } from "../../../adapters/AdaptersContext";
import type { ExportPath } from "../../../adapters/exportAdapter";
import { buildCsv } from "../../../modules/export/csv";
import {
  buildExportPath,
  deleteExpiredExports,
  MIME_TYPES,
  type ExportFormat,
} from "../../../modules/export/exportFiles";
import type { ExportRequest } from "../../../modules/export/exportRequest";
import { buildReportHtml } from "../../../modules/export/pdf/report";
import { buildWorkbook } from "../../../modules/export/workbook";

export interface ExportJob {
  format: ExportFormat;
  /** A job is `ready` while the system's share sheet is open, and ends when that closes. */
  state: "preparing" | "ready" | "failed";
}

interface ExportJobOptions {
  request: ExportRequest;
  /** The file's name, without date and extension. */
  name: string;
  onReady: () => void;
  onFailure: (format: ExportFormat, retry: () => void) => void;
}

interface ExportJobControls {
  job: ExportJob | null;
  /** Does nothing while another job is under way, so a double tap shares once. */
  startJob: (format: ExportFormat) => void;
  /** For the view to capture, which must be mounted while a PNG job is preparing. */
  imageRef: RefObject<View | null>;
}

function getActiveFormat(job: ExportJob | null): ExportFormat | null {
  return job && job.state !== "failed" ? job.format : null;
}

export function useExportJob({ request, name, onReady, onFailure }: ExportJobOptions): ExportJobControls {
  const { exports: adapter, getCurrentTime } = useAdapters();
  const [job, setJob] = useState<ExportJob | null>(null);
  const imageRef = useRef<View>(null);
  const reportFailure = useEffectEvent(onFailure);

  function startJob(format: ExportFormat): void {
    setJob((currentJob) => (getActiveFormat(currentJob) ? currentJob : { format, state: "preparing" }));
  }

  async function writeExport(format: ExportFormat, path: ExportPath): Promise<void> {
    switch (format) {
      case "csv":
        return adapter.writeFile(path, buildCsv(request.data.seriesList));
      case "xlsx":
        return adapter.writeFile(path, await buildWorkbook(request));
      case "pdf":
        return adapter.printPdf(path, buildReportHtml(request, await adapter.readFonts()));
      case "png":
        if (!imageRef.current) throw new Error("imageRef is not attached to a view");
        return adapter.capturePng(path, imageRef.current);
    }
  }

  const runJob = useEffectEvent(async (format: ExportFormat, signal: AbortSignal) => {
    try {
      deleteExpiredExports(adapter, getCurrentTime());
      const path = buildExportPath(name, format, getCurrentTime());
      await writeExport(format, path);
      if (signal.aborted) return;
      setJob({ format, state: "ready" });
      onReady();
      await adapter.shareFile(path, MIME_TYPES[format]);
      setJob(null);
    } catch {
      if (signal.aborted) return;
      setJob({ format, state: "failed" });
      reportFailure(format, () => startJob(format));
    }
  });

  const activeFormat = getActiveFormat(job);
  useEffect(() => {
    if (!activeFormat) return;
    const controller = new AbortController();
    // One frame lets the platform mount the spinner and the image before the work blocks the JavaScript thread.
    const frameId = requestAnimationFrame(() => void runJob(activeFormat, controller.signal));
    return () => {
      cancelAnimationFrame(frameId);
      controller.abort();
    };
  }, [activeFormat]);

  return { job, startJob, imageRef };
}
