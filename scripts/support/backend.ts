import { buildPythonCommand } from "./commands";
import { getFreePort, LOOPBACK_ADDRESS } from "./ports";
import { captureCommand, startService, type Variables } from "./processes";

/** `sample` starts the fake ECB. `live` uses the service in ECB_API_URL, which defaults to the ECB's. */
export type DataSource = "sample" | "live";

interface BackendOptions {
  source: DataSource;
  databaseUrl: string;
  host: string;
  port: number;
  variables: Variables;
}

export async function manageDatabase(action: "create" | "recreate" | "drop", databaseUrl: string): Promise<void> {
  await captureCommand(buildPythonCommand("dev.database", [action], { DATABASE_URL: databaseUrl }));
}

/** Returns the variables that point the server at the fake ECB. */
async function startFakeEcb(): Promise<Variables> {
  const port = await getFreePort();
  const url = `http://${LOOPBACK_ADDRESS}:${port}`;
  await startService(buildPythonCommand("dev.fake_ecb", ["--port", String(port)]), `${url}/requests`);
  // The fake accepts bursts, so the search index can fill at once.
  return { ECB_API_URL: `${url}/service`, ECB_BACKGROUND_INTERVAL_SECONDS: "0" };
}

/** Starts the server on a migrated database and returns its loopback URL. */
export async function startBackend({ source, databaseUrl, host, port, variables }: BackendOptions): Promise<string> {
  const sourceVariables = source === "sample" ? await startFakeEcb() : {};
  const factory = source === "sample" ? "dev.main:create_sample_app" : "eurogauge.main:create_app";
  const args = ["--factory", factory, "--host", host, "--port", String(port), "--log-level", "warning"];
  const command = buildPythonCommand("uvicorn", args, { ...variables, ...sourceVariables, DATABASE_URL: databaseUrl });
  const url = `http://${LOOPBACK_ADDRESS}:${port}`;
  await startService(command, `${url}/health`);
  return url;
}
