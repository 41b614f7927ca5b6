import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { buildExportCommand } from "./support/commands";
import { CACHE_DIRECTORY } from "./support/environment";
import { runCommand, runScript } from "./support/processes";

const PLATFORMS = ["ios", "android"] as const;
const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, "bundles");
const DEVELOPMENT_SOURCE = /^\/?(benchmarks|dev|e2e|scripts|tests)\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

async function exportBundles(): Promise<void> {
  const args = ["--source-maps", "--output-dir", OUTPUT_DIRECTORY];
  args.push(...PLATFORMS.flatMap((platform) => ["--platform", platform]));
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === "linux" && process.arch === "arm64") args.push("--no-bytecode");
  await runCommand(buildExportCommand(args, "https://api.invalid"));
}

async function readOutputJson<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, filePath), "utf8"));
}

async function formatTotalSize(filePaths: string[]): Promise<string> {
  const stats = await Promise.all(filePaths.map((filePath) => stat(path.join(OUTPUT_DIRECTORY, filePath))));
  const byteCount = stats.reduce((total, { size }) => total + size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

async function checkBundle(platform: Platform): Promise<void> {
  const { bundle, assets } = (await readOutputJson<ExportMetadata>("metadata.json")).fileMetadata[platform];
  const { sources } = await readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(", ")}`);
  }
  const codeSize = await formatTotalSize([bundle]);
  const assetSize = await formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: ${codeSize} of code in ${sources.length} modules, ${assetSize} of assets`);
}

runScript(async () => {
  await exportBundles();
  for (const platform of PLATFORMS) await checkBundle(platform);
});
