import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { manageDatabase, startBackend } from "./support/backend";
import { buildExpoCommand, PREVIEW_PROJECT } from "./support/commands";
import { getDatabaseUrl } from "./support/environment";
import { getFreePort, LOOPBACK_ADDRESS } from "./support/ports";
import { runCommand, runScript, startService } from "./support/processes";

// The app caches by API address, so separate ports keep sample and live figures apart on the device.
const LIVE_PORT_OFFSET = 3;

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === "IPv4" && !address.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME || (lanAddress?.address ?? LOOPBACK_ADDRESS);
}

async function startPreview(port: number, apiUrl: string): Promise<void> {
  const args = ["start", PREVIEW_PROJECT, "--localhost", "--port", String(port)];
  const command = buildExpoCommand(args, { EXPO_PUBLIC_API_URL: apiUrl, EXPO_UNSTABLE_HEADLESS: "1" });
  await startService(command, `http://localhost:${port}/status`);
}

async function runPhoneBundler(port: number, apiPort: number): Promise<void> {
  const host = getLanAddress();
  const variables = { EXPO_PUBLIC_API_URL: `http://${host}:${apiPort}`, REACT_NATIVE_PACKAGER_HOSTNAME: host };
  console.log(`Phone (Expo Go): exp://${host}:${port}\n`);
  await runCommand(buildExpoCommand(["start", "--port", String(port)], variables));
}

runScript(async () => {
  const { values: options } = parseArgs({
    options: { live: { type: "boolean" }, port: { type: "string", default: "8081" } },
  });
  const phonePort = await getFreePort(Number(options.port) + (options.live ? LIVE_PORT_OFFSET : 0));
  const previewPort = await getFreePort(phonePort + 1);
  const apiPort = await getFreePort(phonePort + 2);
  const previewUrl = `http://localhost:${previewPort}`;
  const source = options.live ? "live" : "sample";

  const databaseUrl = getDatabaseUrl(options.live ? "" : "_sample");
  await manageDatabase("create", databaseUrl);
  // The phone reaches the server over the LAN.
  const host = "0.0.0.0";
  const apiUrl = await startBackend({
    source,
    databaseUrl,
    host,
    port: apiPort,
    variables: { CORS_ORIGINS: previewUrl },
  });
  console.log(`API:             ${apiUrl}/docs (${source} data)`);
  await startPreview(previewPort, apiUrl);
  console.log(`Browser preview: ${previewUrl}`);
  await runPhoneBundler(phonePort, apiPort);
});
