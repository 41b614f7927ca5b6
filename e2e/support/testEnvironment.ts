import { rm } from "node:fs/promises";
import path from "node:path";
import { expect } from "@playwright/test";
import { manageDatabase, startBackend, type DataSource } from "../../scripts/support/backend";
import { CACHE_DIRECTORY, getDatabaseUrl } from "../../scripts/support/environment";
import { getFreePort, LOOPBACK_ADDRESS } from "../../scripts/support/ports";
import { stopProcesses } from "../../scripts/support/processes";
import { exportPreview } from "./preview";

export type Teardown = () => Promise<void>;

interface TestEnvironment {
  serverUrl: string;
  previewDirectory: string;
}

async function waitForSearchIndex(serverUrl: string): Promise<void> {
  const fetchStatus = async () => (await (await fetch(`${serverUrl}/search?query=euro+dollar`)).json()).status;
  await expect.poll(fetchStatus, { timeout: 120_000 }).toBe("complete");
}

/** Starts the server on an empty database and exports the preview. */
export async function startTestEnvironment(source: DataSource): Promise<Teardown> {
  const databaseUrl = getDatabaseUrl("_test");
  const previewDirectory = path.join(CACHE_DIRECTORY, `preview-${process.pid}`);
  const tearDown: Teardown = async () => {
    await stopProcesses();
    await rm(previewDirectory, { recursive: true, force: true });
    await manageDatabase("drop", databaseUrl);
  };

  await manageDatabase("recreate", databaseUrl);
  try {
    // Every test is the same client to the rate limiter.
    const variables = { RATE_LIMIT_PER_MINUTE: "100000", SCHEDULER_ENABLED: "true" };
    const serverUrl = await startBackend({
      source,
      databaseUrl,
      host: LOOPBACK_ADDRESS,
      port: await getFreePort(),
      variables,
    });
    await exportPreview(previewDirectory);
    if (source === "sample") await waitForSearchIndex(serverUrl);
    // Playwright's workers inherit the environment of the global setup.
    process.env.E2E_ENVIRONMENT = JSON.stringify({ serverUrl, previewDirectory } satisfies TestEnvironment);
    return tearDown;
  } catch (error) {
    await tearDown();
    throw error;
  }
}

export function getTestEnvironment(): TestEnvironment {
  if (!process.env.E2E_ENVIRONMENT) throw new Error("E2E_ENVIRONMENT is not set: the global setup has not run");
  return JSON.parse(process.env.E2E_ENVIRONMENT);
}
