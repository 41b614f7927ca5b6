import { existsSync } from "node:fs";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, "node_modules/.cache/eurogauge");

const DEFAULT_DATABASE_URL = "postgresql://localhost/eurogauge";

/** Reads .env, if it exists. Variables that are already set keep their values. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(ROOT_DIRECTORY, ".env");
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}

/** Returns DATABASE_URL with `nameSuffix` appended to the database name. */
export function getDatabaseUrl(nameSuffix: "" | "_sample" | "_test"): string {
  const url = URL.parse(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (url?.protocol !== "postgresql:" || url.pathname.length <= 1) {
    throw new Error(`DATABASE_URL must be a postgresql:// URL with a database name, such as ${DEFAULT_DATABASE_URL}`);
  }
  url.pathname += nameSuffix;
  return url.href;
}
