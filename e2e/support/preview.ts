import { existsSync } from "node:fs";
import path from "node:path";
import type { BrowserContext } from "@playwright/test";
import { buildExportCommand, PREVIEW_PROJECT } from "../../scripts/support/commands";
import { captureCommand } from "../../scripts/support/processes";

/** Nothing listens here: `servePreview` answers every request. Browsers treat localhost as a secure context. */
export const PREVIEW_URL = "http://localhost";

// A relative API address keeps the export, and so Metro's cache, independent of the server's port.
export const API_PATH = "/api";
export const API_URL_GLOB = `${PREVIEW_URL}${API_PATH}/**`;

export async function exportPreview(outputDirectory: string): Promise<void> {
  const args = ["--platform", "web", "--output-dir", outputDirectory, PREVIEW_PROJECT];
  await captureCommand(buildExportCommand(args, API_PATH));
}

/** Answers the browser with the exported files, and forwards its API requests to `serverUrl`. */
export async function servePreview(
  context: BrowserContext,
  previewDirectory: string,
  serverUrl: string,
): Promise<void> {
  await context.route("**/*", (route) => {
    const { pathname } = new URL(route.request().url());
    const filePath = path.join(previewDirectory, pathname === "/" ? "index.html" : decodeURIComponent(pathname));
    return route.fulfill(existsSync(filePath) ? { path: filePath } : { status: 404 });
  });
  await context.route(API_URL_GLOB, async (route) => {
    const url = route
      .request()
      .url()
      .replace(PREVIEW_URL + API_PATH, serverUrl);
    await route.fulfill({ response: await route.fetch({ url }) });
  });
}
